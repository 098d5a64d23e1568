import { workbook } from '../dev/sampleData/workbook';
import { expect, test } from './support/fixtures';

const fileOf = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});
const csv = (...lines) => fileOf('log.csv', lines.join('\n'));

async function openImport(app, file) {
  await app.goTo('Settings');
  await app.tap('Import spreadsheet');
  await app.pick('Choose file', file);
}

test('a messy log is matched, asked about, previewed and imported', async ({ app }) => {
  await app.start();
  await openImport(
    app,
    csv(
      'Pest log',
      'Date;Area;Target pest;Price;Invoice',
      '06/02/2025;Kitchen;Ants;23,07;A-17',
      '07/03/2025;Attic;Mice;included;A-18',
      'spring;Attic;Mice;5;A-19',
      'Total;;;28,07',
    ),
  );
  await app.tap('Preview');
  await expect(app.role('alert')).toContainText('needs a property');
  await app.tap(/^Property/);
  await app.choose('New property…');
  await app.fill({ Name: 'Sample cabin' });
  await app.tap('Use this name', 'Column Invoice: Not imported');
  await app.choose('Notes');
  await app.tap('Preview');

  await expect(app.text('Which date is 06/02/2025?')).toBeVisible();
  await expect(app.button(/^Import \d/)).toBeHidden();
  await app.choose('Feb 6, 2025');
  await expect(app.text(/^Price “included” cannot be read/)).toBeVisible();
  await app.field('Keep unreadable values in notes').click();
  await expect(app.text('Total cost: $23.07')).toBeVisible();
  await app.openTab('Left out (2)');
  await expect(app.text('Total · 28,07')).toBeVisible();
  await app.tap('Import 2 records');

  await expect(app.text('2 records imported')).toBeVisible();
  await expect(app.text('Line 5')).toBeVisible();
  await app.tap('See properties');
  await app.text('Sample cabin').click();
  await app.text('Mice').click();
  await expect(app.text(/Invoice: A-18\s+Price: included/)).toBeVisible();
});

test('a workbook past the free limits waits for the upgrade', async ({ app }) => {
  const sheet = [
    ['Date', 'Room', 'Pest'],
    [new Date('2025-02-06'), 'Kitchen', 'Ants'],
  ];
  await app.start();
  await openImport(app, fileOf('units.xlsx', workbook({ 'Unit 1': sheet, 'Unit 2': sheet })));
  for (const unit of ['Unit 1', 'Unit 2']) {
    await expect(app.button(`Table: ${unit}`)).toBeVisible();
    await app.tap(/^Property/);
    await app.choose(unit);
    await app.tap('Preview');
  }
  await expect(app.text('New properties: Unit 1; Unit 2')).toBeVisible();
  await app.tap('Import 2 records', 'Unlock Premium');
  await expect(app.sheet).toBeHidden();
  await app.tap('Import 2 records');
  await expect(app.text('2 records imported')).toBeVisible();
});

test('a file that cannot be read says why', async ({ app }) => {
  await app.start();
  await openImport(app, fileOf('log.xlsx', Buffer.from('d0cf11e0a1b11ae1', 'hex')));
  await expect(app.role('alert')).toContainText('Save it as .xlsx');
  await expect(app.button('Choose file')).toBeVisible();
});

test('a preview of thousands of problems draws only those in view', async ({ app }) => {
  await app.start();
  await openImport(
    app,
    csv('Date,Property,Room,Pest', ...Array(5000).fill('2/30/2025,A,Attic,Ants')),
  );
  await app.tap('Preview');
  await expect(app.role('tab', 'Problems (5,000)')).toBeVisible();
  await expect(app.text('Line 2')).toBeVisible();
  expect(await app.text(/^Line \d+$/).count()).toBeLessThan(50);
});

test('an export is saved, and importing it adds nothing', async ({ app }) => {
  await app.startWithSample();
  await app.goTo('Settings');
  await app.tap('Export CSV', 'Create CSV');
  const { name, buffer } = await app.receive('Save');
  expect(name).toBe('Treatments-2027-03-27.csv');
  await app.choose(/^Sightings/);
  await expect(app.button('Share')).toBeHidden();

  await openImport(app, fileOf(name, buffer));
  await app.tap('Preview');
  await expect(app.text('No new records')).toBeVisible();
  await expect(app.role('tab', 'Problems (0)')).toBeVisible();
});
