import { expect, test } from './support/fixtures';

const AD = /^Ad /;

test.beforeEach(({ app }) => app.start());

test('a fourth reminder names its limit, keeps the form, and saves after buying', async ({
  app,
}) => {
  await expect(app.button(AD)).toBeVisible();
  await app.addProperty();
  for (const pest of ['Ants', 'Mice', 'Fleas'])
    await app.addRecord('Treatment', ['Kitchen', pest, 'Annual']);
  await app.fillRecord('Treatment', ['Attic', 'Wasps', 'Annual'], { Notes: 'Keep me' });
  await app.tap('Save');
  await expect(app.sheet).toContainText('The free version keeps 3 reminders active');

  await app.tap('Unlock Premium');
  await expect(app.field('Notes')).toHaveValue('Keep me');
  await app.save();
  await expect.poll(() => app.pendingAlerts()).toHaveLength(4);
  await app.goTo('Dashboard');
  await expect(app.button(AD)).toBeHidden();
});

test('a store that does not sell says why, and the free tier stays', async ({ app }) => {
  await app.tap(AD, 'Restore purchase');
  await expect(app.role('alert')).toHaveText('No earlier purchase was found.');
  const messages = {
    refuses: /declined/,
    'is cancelled': /Cancelled/,
    'is unavailable': 'Store unavailable, try later',
  };
  for (const [store, message] of Object.entries(messages)) {
    await app.setControls({ store });
    await app.tap('Unlock Premium');
    await expect(app.role('alert')).toHaveText(message);
  }
  await app.tap('Close');
  await expect(app.button(AD)).toBeVisible();
});

test('a slow store spins, times out, and still unlocks when it answers', async ({ app, page }) => {
  await app.setControls({ store: 'is slow' });
  await app.goTo('Settings');
  await app.tap('Unlock Premium');
  await expect(app.role('progressbar', 'Working')).toBeVisible();
  await page.clock.fastForward(20_000);
  await expect(app.role('alert')).toHaveText('Store unavailable, try later');
  await page.clock.fastForward(20_000);
  await expect(app.text('Premium is active')).toBeVisible();
});

test('a banner that fails collapses without a word', async ({ app }) => {
  app.expectedErrors = /made this banner fail/;
  await app.setControls({ adFails: true });
  await expect(app.button(AD)).toBeHidden();
  await expect(app.button('Add your first property')).toBeVisible();
});
