import { defineConfig } from '@playwright/test';
import tests from '../playwright.config';

export default defineConfig({
  ...tests,
  testDir: '../e2e',
  projects: [{ ...tests.projects?.at(-1), testMatch: 'docPictures.js' }],
  webServer: [tests.webServer ?? []].flat().map(server => ({ ...server, cwd: '..' })),
});
