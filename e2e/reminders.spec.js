import { expect, test } from './support/fixtures';

test('a treatment and its alert survive a reload, and the alert opens it', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await app.start();
  await app.addProperty();
  await app.addRecord('Treatment', ['Kitchen', 'Ants', 'Quarterly'], { Date: '2027-02-06' });
  await page.reload();
  await expect(app.button(/Ants.*Scheduled.*due May 6, 2027/)).toBeVisible();

  const panel = page.getByRole('complementary');
  await panel.getByRole('button', { name: /Treatment due: Ants.*May 6, 2027, 9:00/ }).click();
  await expect(app.text('Next due May 6, 2027')).toBeVisible();
});

test('an alert that launches the app opens its record, or says it is gone', async ({
  app,
  page,
}) => {
  await app.startWithSample();
  const [{ recordId }] = await app.pendingAlerts();
  // The tap arrives as soon as the platform exists, before the app has rendered.
  await page.addInitScript(id => {
    const set = dev => (window.tapAlert = dev.platform.notifications.tap)(id);
    Object.defineProperty(window, 'dev', { set });
  }, recordId);
  await page.reload();
  await expect(app.button('Mark re-applied')).toBeVisible();

  await page.evaluate(() => window.tapAlert('deleted-long-ago'));
  await expect(app.text('This record was deleted')).toBeVisible();
});

test('the filters narrow the Dashboard and the Reminders list', async ({ app }) => {
  await app.startWithSample();
  const rows = app.button(/ (due|until) /);
  await app.tap('Due soon: 1');
  await expect(rows).toHaveText([/General pests/]);
  await app.openTab('Contracts');
  await expect(rows).toHaveText([/Termite bond/]);
  await app.openTab('Treatments');
  await expect(rows).toHaveText([/Ants.*overdue/, /General pests/, /Termites/]);

  await app.goTo('Dashboard');
  await app.tap('Property: All properties');
  await app.choose('Sample apartment');
  await app.tap('Overdue: 0');
  await expect(app.text('No reminders here')).toBeVisible();
});

test('an expired bond stays on the Dashboard until it is marked ended', async ({ app }) => {
  await app.startWithSample();
  await app.setControls({ today: '2027-05-12' });
  await app.tap(/Termite bond.*Expired 2 days ago/, 'Mark ended');
  await expect(app.text('Ended')).toBeVisible();
  await app.tap('Back');
  await expect(app.button('Expiring: 0')).toBeVisible();
});

test('a new notification time and date format apply everywhere', async ({ app }) => {
  await app.startWithSample();
  await app.goTo('Settings');
  await app.tap(/^Notification time/);
  await app.choose('6:00 PM');
  await app.tap(/^Date format/);
  await app.choose('31.12.2027');
  await expect
    .poll(async () => (await app.pendingAlerts())[0].at)
    .toBe(Date.parse('2027-04-07T18:00-04:00'));
  await app.goTo('Dashboard');
  await expect(app.button(/due 07\.04\.2027/)).toBeVisible();
});

test('a treatment turns overdue at midnight without a restart', async ({ app, page }) => {
  await app.start();
  await app.addProperty();
  await app.addRecord('Treatment', ['Kitchen', 'Ants', 'Monthly'], { Date: '2027-02-27' });
  await app.goTo('Dashboard');
  await expect(app.text('Due today')).toBeVisible();
  await page.clock.fastForward('16:00:00');
  await expect(app.text('1 day overdue')).toBeVisible();
  await expect(app.button('Overdue: 1')).toBeVisible();
});

test('a treatment copied to another property opens there, with its own reminder', async ({
  app,
}) => {
  await app.startWithSample();
  await app.tap(/Ants.*overdue/, 'Copy to another property', 'Sample apartment');
  await expect(app.chip('Kitchen')).toBeChecked();
  await app.save();
  await expect(app.text('Sample apartment')).toBeVisible();
  await expect(app.text('00000-101')).toBeVisible();
  await app.goTo('Dashboard');
  await expect(app.button('Overdue: 2')).toBeVisible();
});
