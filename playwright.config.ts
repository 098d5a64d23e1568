import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/node/chromium';

const port = Number(process.env.E2E_PORT ?? 5198);
const devPort = port + 1;
const TOUR = 'everyScreen.spec.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
  },
  // The tour of every screen runs on the dev server, where React's warnings show. The other tests
  // run on a build of the same entry, which loads several times faster.
  projects: [
    { name: 'dev', testMatch: TOUR, use: { baseURL: `http://localhost:${devPort}` } },
    { name: 'built', testIgnore: TOUR, use: { baseURL: `http://localhost:${port}` } },
  ],
  webServer: [
    { command: `npm run dev -- --mode test --port ${devPort}`, port: devPort },
    { command: `npx vite build && npx vite preview --port ${port}`, port, timeout: 300_000 },
  ],
});
