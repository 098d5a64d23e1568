import { test } from './support/fixtures';
import { settle } from './support/inspect';
import { tour } from './support/tour';

const PICTURES = {
  light: [
    'dashboard',
    'timeline',
    'treatment-form',
    'contract',
    'notice',
    'trends',
    'report',
    'restore',
    'import-preview',
  ],
  dark: ['treatment', 'reminders'],
};

test.use({ deviceScaleFactor: 1.5 });

for (const [colorScheme, names] of Object.entries(PICTURES)) {
  test(`takes the ${colorScheme} pictures for the docs`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await tour(app, async name => {
      if (!names.includes(name)) return;
      await page.getByRole('status').locator('*').first().waitFor({ state: 'hidden' });
      await settle(page);
      await page.screenshot({ path: `docs/images/${name}.png` });
    });
  });
}
