import { test as base, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

export { expect };

export const test = base.extend({
  /** Where the page's clock starts: 08:00 on March 27, 2027 in New York, unless a test says else. */
  now: ['2027-03-27T08:00:00-04:00', { option: true }],

  /** Every test also fails on an error in the console that it did not expect. */
  async app({ page, now }, use) {
    const app = new AppDriver(page);
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') problems.push(message.text());
    });
    await page.clock.install({ time: now });
    await use(app);
    expect(problems.filter(text => !app.expectedErrors?.test(text))).toEqual([]);
  },
});
