import { RECORD_TOOL_NOTICE } from '../src/domain/disclaimers';
import { readPdf } from '../test/support/readPdf';
import { expect, test } from './support/fixtures';
import { phonePhotoFile } from './support/images';

const count = (app, text) => app.role('group', text);

test('acceptance 7: the shared PDF has all four records and the notice', async ({ app }) => {
  await app.start({ premium: true });
  await app.addProperty();
  await app.addRecord('Treatment', ['Kitchen', 'Ants'], { Notes: 'First visit' });
  await app.addRecord('Treatment', ['Attic', 'Mice'], { Notes: 'Second visit' });
  await app.addRecord('Treatment', ['Garage', 'Spiders'], { Notes: 'Third visit' });
  await app.addRecord('Sighting', ['Bathroom', 'Cockroaches'], { Note: 'Behind the mirror' });
  await app.tap('More actions', 'Export PDF', 'Create PDF');

  const { name, buffer } = await app.receive('Share');
  const { text, pages } = readPdf(buffer);
  expect(name).toBe('Sample-house-Pest-history-2027-03-27.pdf');
  expect(text).toMatch(
    /Kitchen .* Ants First visit Attic .* Mice Second visit Garage .* Spiders Third visit/,
  );
  expect(text).toContain('Cockroaches Bathroom Behind the mirror');
  for (const page of pages) expect(page.text).toContain(RECORD_TOOL_NOTICE);
});

test('a free user sees the preview, and gets the PDF by upgrading', async ({ app }) => {
  await app.start();
  await app.addProperty();
  await app.tap('More actions', 'Export PDF');
  await expect(count(app, 'Treatments: 0')).toBeVisible();
  await app.tap('Create PDF');
  await expect(app.text('The PDF report is part of Premium.')).toBeVisible();
  await app.tap('Unlock Premium', 'Create PDF');
  await expect(app.text('Your PDF is ready')).toBeVisible();
});

test('the preview follows the options, and so does the PDF', async ({ app }) => {
  await app.startWithSample();
  await app.openProperty();
  await app.tap('More actions', 'Export PDF');
  await expect(count(app, 'Treatments: 6')).toBeVisible();
  await app.choose('Termites');
  await expect(count(app, 'Treatments: 1')).toBeVisible();
  await expect(count(app, 'Sightings: 0')).toBeVisible();
  await app.role('switch', 'Leave out costs').click();
  await app.tap('Create PDF');
  const { text } = readPdf((await app.receive('Save')).buffer);
  expect(text).toContain('Only Termites');
  expect(text).not.toMatch(/Ants|\$/);

  await app.tap('Change options');
  await expect(app.chip('Termites')).toBeChecked();
  await app.fill({ To: '2027-01-31', From: '2027-02-01' });
  const error = app.text('The end of the period cannot come before its start.');
  await expect(error).toBeVisible();
  await app.fill({ From: '2027-01-01' });
  await expect(error).toBeHidden();
  await expect(count(app, 'Treatments: 0')).toBeVisible();
  await expect(count(app, 'Contracts: 1')).toBeVisible();
});

test('a phone photo and other scripts print, and what cannot is named first', async ({
  app,
  page,
}) => {
  await app.start({ premium: true });
  await app.addProperty();
  await app.fillRecord('Sighting', ['Kitchen', 'Ants'], {
    Note: 'Кухня 厨房 Nguyễn Termidor® ½ oz שלום',
  });
  await app.pick('Gallery', await phonePhotoFile(page));
  await expect.poll(() => app.photoFiles()).toHaveLength(2);
  await app.save();
  await app.tap('More actions', 'Export PDF');
  await app.role('switch', 'Photo appendix').click();
  await app.tap('Create PDF');
  await expect(app.text(/can only mark:\sשלום/)).toBeVisible();

  const { buffer } = await app.receive('Share');
  const { pages } = readPdf(buffer);
  expect(pages[1].strings.join('')).toContain('Кухня 厨房 Nguyễn Termidor® ½ oz ����');
  expect(pages.flatMap(({ images }) => images.map(image => image.pixels.join('x')))).toEqual([
    '300x400',
    '1200x1600',
  ]);
  expect(buffer.includes('GPS-MARK')).toBe(false);
});

test('a long report warns of the wait, shows its progress and can be cancelled', async ({
  app,
  page,
}) => {
  await page.goto('/?sample=501&properties=1&seed=1');
  await app.goTo('Settings');
  await app.tap('Export PDF');
  await expect(app.text(/may take a while/)).toBeVisible();

  // Holds the build at its fonts, so that it cannot finish before Cancel is pressed.
  const held = new Promise(resolve => page.route('**/*.ttf', resolve, { times: 1 }));
  await app.tap('Create PDF');
  const fontRequest = await held;
  await expect(app.role('progressbar', 'Creating the PDF')).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
  await app.tap('Cancel');
  await fontRequest.continue();
  await expect(app.button('Create PDF')).toBeVisible();
  expect(await page.evaluate(() => window.dev.platform.files.list('cache/exports'))).toEqual([]);
});
