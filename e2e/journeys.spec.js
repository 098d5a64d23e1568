import { readPdf } from '../test/support/readPdf';
import { expect, test } from './support/fixtures';
import { jpegFile } from './support/images';
import { settle } from './support/inspect';

/** One stage of a journey. It leaves a screenshot in test-results, to be looked at. */
const stage = (app, title, act) =>
  test.step(title, async () => {
    await act();
    await settle(app.page);
    await app.page.screenshot({ path: test.info().outputPath(`${title}.png`) });
  });

async function sharedReport(app) {
  await app.tap('Create PDF');
  return readPdf((await app.receive('Share')).buffer);
}

test("journey: a homeowner's year of visits, with a bond, its inspection and its renewal", async ({
  app,
}) => {
  await app.start();
  await app.addProperty();

  await stage(app, '1 first quarterly visit', async () => {
    const rooms = ['Kitchen', 'Bathroom', 'Basement', 'Garage', 'Exterior'];
    await app.fillRecord('Treatment', [...rooms, 'General pests', 'Quarterly'], {
      Product: 'Sample Barrier',
      Cost: '129',
    });
    await app.tap('Add another product');
    await app.fill({ 'Product 2': 'Sample Gel', Quantity: '1.5', Unit: 'oz' });
    await app.save();
    await app.tap(/^General pests/);
    await expect(app.text(rooms.join(', '))).toBeVisible();
    await expect(app.text('1.5 oz')).toBeVisible();
  });

  await stage(app, '2 bond and inspection', async () => {
    await app.tap('Back');
    await app.addRecord('Contract', ['Retreatment and repair'], {
      Company: 'Sample Termite Co.',
      'Start date': '2027-03-01',
      'Expiry date': '2028-02-29',
      Cost: '300',
    });
    await app.addRecord('Inspection', ['Whole property', 'Termites', 'Nothing found', 'Annual'], {
      Date: '2027-02-15',
    });
    await expect.poll(() => app.pendingAlerts()).toHaveLength(5);
  });

  await stage(app, '3 three more visits', async () => {
    await app.goTo('Dashboard');
    for (const today of ['2027-06-27', '2027-09-29', '2027-12-28']) {
      await app.setControls({ today });
      await app.tap(/^General pests.*(Due |overdue)/, 'Mark re-applied');
      await app.save();
      await app.tap('Back');
      await expect(app.button(/^General pests.*Scheduled/)).toBeVisible();
    }
    await app.setControls({ today: '2028-02-10' });
    await expect(app.button(/^General pests/)).toHaveText([/due Mar 28, 2028/]);
    await expect(app.button(/Termite bond.*19 days left/)).toBeVisible();
  });

  await stage(app, '4 yearly inspection', async () => {
    await app.tap(/Due in 5 days.*Inspection/, 'Mark inspected again');
    await app.choose('Old signs');
    await app.save();
    await expect(app.button(/Scheduled.*Old signs/)).toBeVisible();
  });

  await stage(app, '5 renewal', async () => {
    await app.tap('Back', /^Termite bond/, 'Renew');
    await expect(app.field('Expiry date')).toHaveValue('2029-02-28');
    await app.save();
    await expect(app.text('Renewed')).toBeVisible();
  });

  await stage(app, '6 what the year cost', async () => {
    await app.tap('Back');
    await expect(app.button('Expiring: 0')).toBeVisible();
    await app.tap('Trends');
    await expect(app.role('listitem').filter({ hasText: /^2027/ })).toContainText('$816.00');
  });
});

test("journey: a landlord imports five years of 12 units and reads last year's cost of each", async ({
  app,
}) => {
  const units = Array.from({ length: 12 }, (_, index) => index + 1);
  const rows = units.flatMap(unit =>
    [2022, 2023, 2024, 2025, 2026].flatMap(year =>
      [3, 6, 9, 12].map(
        month =>
          `${month}/${unit + 15}/${year},Unit ${unit},Kitchen,Cockroaches,$${year - 1966 + unit}.00,quarterly`,
      ),
    ),
  );
  const csv = ['Pest control, all units', 'Date,Property,Room,Pest,Cost,Repeat', ...rows].join(
    '\r\n',
  );
  await app.start({ premium: true });

  await stage(app, '1 columns', async () => {
    await app.goTo('Settings');
    await app.tap('Import spreadsheet');
    await app.pick('Choose file', {
      name: 'units.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(csv),
    });
    await expect(app.button('Preview')).toBeVisible();
  });

  await stage(app, '2 preview', async () => {
    await app.tap('Preview');
    await expect(app.role('tab', 'Problems (0)')).toBeVisible();
  });

  await stage(app, '3 one open reminder a unit', async () => {
    await app.tap('Import 240 records', 'See properties');
    await app.goTo('Dashboard');
    await expect(app.button('Overdue: 11')).toBeVisible();
    await expect(app.button('Due soon: 1')).toBeVisible();
  });

  await stage(app, '4 cost per unit', async () => {
    await app.tap('Trends', 'Year: All years');
    await app.choose('2026');
    const bars = app.role('listitem').filter({ hasText: /^Unit/ });
    await expect(bars).toHaveText(
      units.toReversed().map(unit => `Unit ${unit}$${4 * (60 + unit)}.00`),
    );
    await bars.nth(10).scrollIntoViewIfNeeded();
  });
});

test('journey: a renter goes from a first sighting to an evidence PDF', async ({ app, page }) => {
  await app.start();
  await app.addProperty('Sample apartment');

  await stage(app, '1 seen', async () => {
    await app.fillRecord('Sighting', ['Bedroom', 'Bed bugs', 'Live'], {
      Note: 'On the mattress seam',
    });
    await app.pick('Camera', await jpegFile(page));
    await app.save();
    await app.tap(/Bed bugs/);
    await expect(app.button('Evidence photo')).toBeVisible();
  });

  await stage(app, '2 reported', async () => {
    await app.setControls({ today: '2027-03-28' });
    await app.tap('Log a notice');
    await expect(app.chip('Bed bugs')).toBeChecked();
    await app.choose('E-mail');
    await app.fill({ 'Who was told': 'Landlord', 'What was said': 'Please send someone' });
    await app.save();
    await app.setControls({ today: '2027-04-06' });
    await app.tap('Back');
    await expect(app.text('9 days without reply')).toBeVisible();
  });

  await stage(app, '3 answered and treated', async () => {
    await app.tap(/^To Landlord/, 'Add reply');
    await app.fill({ Reply: 'Booked for Friday' });
    await app.save();
    await app.tap('Back');
    await app.setControls({ today: '2027-04-09' });
    await app.addRecord('Treatment', ['Bedroom', 'Bed bugs'], { Notes: 'Heat for six hours' });
    await expect(app.text('Answered')).toBeVisible();
  });

  await stage(app, '4 evidence PDF', async () => {
    await app.tap('More actions', 'Export PDF');
    for (const option of [/by date/i, 'Photo appendix']) await app.role('switch', option).click();
    await app.tap('Create PDF', 'Unlock Premium');
    const { text, pages } = await sharedReport(app);
    expect(text).toMatch(
      /On the mattress seam.*Please send someone.*Booked for Friday.*Apr 9, 2027/,
    );
    expect(pages.at(-1).images).toMatchObject([{ pixels: [800, 600] }]);
  });
});

test('journey: a seller exports a termite-only history without costs', async ({ app }) => {
  await app.startWithSample();
  await app.openProperty();

  await stage(app, '1 termite history', async () => {
    await app.tap('Pest: All pests');
    await app.choose('Termites');
    await expect(app.button(/^Termite/)).toHaveCount(4);
  });

  await stage(app, '2 options', async () => {
    await app.tap('More actions', 'Export PDF');
    await app.choose('Termites');
    await app.role('switch', 'Leave out costs').click();
    await expect(app.role('group', 'Sightings: 0')).toBeVisible();
  });

  await stage(app, '3 PDF', async () => {
    const { text } = await sharedReport(app);
    for (const fact of ['Only Termites', 'SAMPLE-2041', '00000-202', 'Nothing found'])
      expect(text).toContain(fact);
    expect(text).not.toMatch(/Ants|General pests|\$|1,?450|325/);
  });
});
