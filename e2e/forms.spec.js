import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.addProperty();
});

test('a sighting takes four taps from the Dashboard', async ({ app }) => {
  await app.goTo('Dashboard');
  await app.tap('Log sighting');
  await app.choose('Attic', 'Mice');
  await app.save();
  await app.expectToast('Sighting saved');
  await app.openProperty();
  await expect(app.button(/Mice.*Attic.*Mar 27, 2027/)).toBeVisible();
});

test('bad input is marked when left, Save goes to the first error, and text stays', async ({
  app,
}) => {
  await app.fillRecord('Treatment', ['Ants'], { Quantity: '0', Cost: '1.234', Notes: 'Keep me' });
  await expect(app.role('alert')).toHaveText([
    'Quantity must be greater than 0.',
    'A cost in USD can have at most 2 decimals.',
  ]);

  await app.tap('Save');
  await expect(app.text('Choose a room.')).toBeInViewport();
  await app.choose('Kitchen');
  await app.tap('Save');
  await expect(app.field('Quantity')).toBeFocused();

  await app.fill({ Quantity: '2', Cost: '9,99' });
  await app.save();
  await app.tap(/^Ants/);
  await expect(app.text('$9.99')).toBeVisible();
  await expect(app.text('Keep me')).toBeVisible();
});

test('leaving asks only once something has changed', async ({ app }) => {
  await app.tap('Add record', 'Sighting', 'Back');
  await app.fillRecord('Sighting', ['Other'], { 'Other pest': 'Silverfish' });
  await app.tap('Back', 'Keep editing');
  await expect(app.field('Other pest')).toHaveValue('Silverfish');
  await app.tap('Back', 'Discard');
  await expect(app.text('No records yet')).toBeVisible();
});

test('an earlier product brings its brand and number, and names are offered', async ({ app }) => {
  const product = {
    Product: 'Sample Gel',
    Brand: 'Sample Brand',
    'EPA registration number': ' 1-2',
  };
  await app.addRecord('Treatment', ['Kitchen', 'Ants'], { ...product, Company: 'Sample Pest Co.' });
  await app.fillRecord('Treatment', [], { Product: 'gel', Company: 'pest' });
  await app.tap('Use Sample Pest Co.', 'Use Sample Gel');
  for (const [label, value] of Object.entries({ ...product, Company: 'Sample Pest Co.' })) {
    await expect(app.field(label)).toHaveValue(value);
  }
});

test('a custom interval can be in days, and its reminder stopped and resumed', async ({ app }) => {
  await app.addRecord('Treatment', ['Bedroom', 'Bed bugs', 'Custom', 'Days'], {
    'Repeat every': '14',
  });
  await app.tap(/^Bed bugs/);
  await expect(app.text('Next due Apr 10, 2027')).toBeVisible();
  await app.tap('Stop reminding');
  await expect(app.text('Reminder stopped')).toBeVisible();
  await expect.poll(() => app.pendingAlerts()).toEqual([]);
  await app.tap('Resume reminding');
  await expect(app.text('Due in 14 days')).toBeVisible();
});

test('repeating an overdue treatment offers to close it, and deleting reopens it', async ({
  app,
}) => {
  await app.addRecord('Treatment', ['Kitchen', 'Ants', 'Monthly'], { Date: '2027-01-05' });
  await app.fillRecord('Treatment', ['Kitchen', 'Ants', 'Monthly']);
  await app.save('Close the old reminder');
  await expect(app.button(/Superseded.*Jan 5, 2027/)).toBeVisible();

  await app.tap(/Scheduled/, 'Delete');
  await expect(app.sheet).toContainText('The reminder before it will open again.');
  await app.tap('Delete');
  await expect(app.button(/^Ants/)).toHaveText([/overdue/]);
});

test('a future treatment is planned until the Dashboard asks and it is confirmed', async ({
  app,
}) => {
  await app.fillRecord('Treatment', ['Attic', 'Wasps'], { Date: '2027-04-02' });
  await app.tap('Save', 'Change the date');
  await app.save('Save as planned');
  await expect(app.button(/Wasps.*Planned/)).toBeVisible();

  await app.goTo('Dashboard');
  await expect(app.text('Planned visits')).toBeVisible();
  await app.setControls({ today: '2027-04-03' });
  await expect(app.text('Was this done?')).toBeVisible();
  await app.tap(/^Wasps/, 'Mark done');
  await expect(app.text('Planned')).toBeHidden();
  await app.tap('Back');
  await expect(app.text('Was this done?')).toBeHidden();
});

test('rooms are added, renamed and deleted, unless they have records', async ({ app }) => {
  await app.fillRecord('Sighting', ['Rats']);
  await app.tap('Add room');
  await app.fill({ 'Room name': 'kitchen' });
  await app.tap('Save');
  await expect(app.role('alert')).toHaveText('This property already has a room of that name.');
  await app.fill({ 'Room name': 'Shed' });
  await app.tap('Save');
  await expect(app.chip('Shed')).toBeChecked();
  await app.save();

  await app.openTab('Rooms');
  await app.tap(/^Shed/, 'Rename');
  await app.fill({ 'Room name': 'Barn' });
  await app.save();
  await app.tap(/^Barn/, 'Delete');
  await expect(app.sheet).toContainText('Barn cannot be deleted');
  await app.tap('OK', 'Attic', 'Delete', 'Delete');
  await app.expectToast('Room deleted');
  await expect(app.button('Attic')).toBeHidden();
});

test('swiping a property asks before deleting it', async ({ app, page }) => {
  await app.addRecord('Sighting', ['Attic', 'Mice']);
  await app.goTo('Properties');
  const { y } = await app.text('Sample house').boundingBox();
  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(100, y, { steps: 10 });
  await page.mouse.up();
  await expect(app.sheet).toContainText('This removes 1 record (1 sighting).');
  await app.tap('Delete');
  await expect(app.text('No properties yet')).toBeVisible();
});
