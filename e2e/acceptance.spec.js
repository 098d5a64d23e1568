import { expect, test } from './support/fixtures';
import { jpegFile } from './support/images';

const RED = 'rgb(179, 38, 30)';

async function addOverdueTreatment(app) {
  await app.start();
  await app.addProperty();
  await app.addRecord('Treatment', ['Kitchen', 'Ants', 'Monthly'], { Date: '2027-01-27' });
}

test('acceptance 1: a fresh install shows the empty state and zero counts', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await expect(app.text(/has no government affiliation/)).toBeVisible();
  await expect(app.text(/follow product labels and consult a licensed professional/)).toBeVisible();
  await app.tap('Continue');
  for (const name of ['Overdue: 0', 'Due soon: 0', 'Expiring: 0', 'Add your first property']) {
    await expect(app.button(name)).toBeVisible();
  }
  await page.reload();
  await expect(app.button('Add your first property')).toBeVisible();
});

test('acceptance 2: a monthly treatment from two months ago is red and overdue', async ({
  app,
}) => {
  await addOverdueTreatment(app);
  await expect(app.text('Ants')).toHaveCSS('color', RED);
  await expect(app.text('28 days overdue').locator('..')).toHaveCSS('background-color', RED);
  await app.goTo('Dashboard');
  await app.tap('Overdue: 1');
  await expect(app.button('Remove filter: Overdue only')).toBeVisible();
  await expect(app.button(/Ants.*28 days overdue.*Kitchen/)).toBeVisible();
});

test('acceptance 3: January 31 repeats on January 31, or at the end of February', async ({
  app,
}) => {
  await app.start();
  await app.addProperty();
  await app.addRecord('Treatment', ['Attic', 'Termites', 'Annual'], { Date: '2027-01-31' });
  await app.addRecord('Treatment', ['Kitchen', 'Ants', 'Monthly'], { Date: '2027-01-31' });
  await app.tap(/^Termites/);
  await expect(app.text('Next due Jan 31, 2028')).toBeVisible();
  await app.tap('Back', /^Ants/);
  await expect(app.text('Next due Feb 28, 2027')).toBeVisible();
});

test('acceptance 4: a contract with 45 days left gets the 30-day and 7-day alerts', async ({
  app,
}) => {
  await app.start();
  await app.addProperty();
  await app.addRecord('Contract', [], { Company: 'Sample Pest Co.', 'Expiry date': '2027-05-11' });
  await expect
    .poll(() => app.pendingAlerts())
    .toMatchObject([
      { title: 'Termite bond expires in 30 days', at: Date.parse('2027-04-11T09:00-04:00') },
      { title: 'Termite bond expires in 7 days', at: Date.parse('2027-05-04T09:00-04:00') },
    ]);
  await app.goTo('Dashboard');
  await expect(app.button(/Termite bond.*45 days left/)).toBeVisible();
});

test('acceptance 5: a registration number comes back exactly as typed', async ({ app, page }) => {
  await app.start();
  await app.addProperty();
  await app.addRecord('Treatment', ['Kitchen', 'Ants'], {
    'EPA registration number': '  1234-56 ',
  });
  await page.reload();
  await app.openProperty();
  await app.tap(/^Ants/);
  expect(await app.text('1234-56').innerText()).toBe('  1234-56 ');
  await app.tap('Edit');
  await expect(app.field('EPA registration number')).toHaveValue('  1234-56 ');
});

test('acceptance 6: a second property opens the upgrade sheet for a free user', async ({ app }) => {
  await app.start();
  await app.addProperty();
  await app.goTo('Properties');
  await app.tap('Add property');
  await app.fill({ Name: 'Sample cabin' });
  await app.tap('Save');
  await expect(app.sheet).toContainText('The free version holds 1 property');
  await app.tap('Close');
  await expect(app.field('Name')).toHaveValue('Sample cabin');
  await app.tap('Back', 'Discard');
  await expect(app.button(/^Sample/)).toHaveText([/Sample house/]);
});

test('acceptance 8: a sighting with a photo saves while offline', async ({
  app,
  page,
  context,
}) => {
  await app.start();
  await app.addProperty();
  await context.setOffline(true);
  await app.fillRecord('Sighting', ['Basement', 'Mice']);
  await app.pick('Camera', await jpegFile(page));
  await expect(app.button('Evidence photo')).toBeVisible();
  await app.save();
  await app.openTab('Sightings');
  await expect(app.button(/Evidence photo.*Mice.*Basement/)).toBeVisible();
});

test('acceptance 9: with notifications denied, it saves and the Dashboard says so', async ({
  app,
}) => {
  await app.start();
  await app.setControls({ allowsNotifications: false });
  await app.addProperty();
  await app.goTo('Dashboard');
  await expect(app.text('Notifications are off')).toBeHidden();
  await app.tap('Log treatment');
  await app.choose('Kitchen', 'Ants', 'Quarterly');
  await app.save();
  await expect(app.button(/Ants.*due Jun 27, 2027/)).toBeVisible();
  await expect(app.text('Notifications are off')).toBeVisible();
  await app.tap('Open system settings');
  await expect(app.text('Notifications are off')).toBeHidden();
});

test('acceptance 10: re-applying supersedes the overdue treatment', async ({ app }) => {
  await addOverdueTreatment(app);
  await app.tap(/^Ants/, 'Mark re-applied');
  await expect(app.field('Date')).toHaveValue('2027-03-27');
  await app.save();
  await expect(app.text('Superseded')).toBeVisible();
  await app.goTo('Dashboard');
  await expect(app.button('Overdue: 0')).toBeVisible();
  await expect(app.button(/^Ants/)).toHaveText([/Scheduled.*due Apr 27, 2027/]);
  await expect
    .poll(() => app.pendingAlerts())
    .toMatchObject([{ at: Date.parse('2027-04-27T09:00-04:00') }]);
});

test('acceptance 11: deleting a property removes its records, photos and alerts', async ({
  app,
  page,
}) => {
  await app.start();
  await app.addProperty();
  await app.addRecord('Contract', [], { Company: 'Sample Pest Co.', 'Expiry date': '2027-12-31' });
  await app.fillRecord('Treatment', ['Kitchen', 'Ants', 'Monthly']);
  await app.pick('Gallery', await jpegFile(page));
  await app.save();
  await expect.poll(() => app.pendingAlerts()).toHaveLength(4);
  expect(await app.photoFiles()).toHaveLength(2);

  await app.tap('More actions', 'Delete');
  await expect(app.sheet).toContainText('2 records (1 treatment, 1 contract) and 1 photo');
  await app.tap('Delete');
  await expect(app.text('No properties yet')).toBeVisible();
  await expect.poll(() => app.pendingAlerts()).toEqual([]);
  await expect.poll(() => app.photoFiles()).toEqual([]);
  await app.goTo('Reminders');
  await expect(app.text('No reminders here')).toBeVisible();
});
