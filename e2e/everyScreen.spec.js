import { expect, test } from './support/fixtures';
import { axeViolations, layoutFaults, settle } from './support/inspect';
import { tour } from './support/tour';

test.use({ viewport: { width: 320, height: 568 } });

for (const colorScheme of ['light', 'dark']) {
  test(`every screen passes axe, fits 320 points and stays offline: ${colorScheme}`, async ({
    app,
    page,
    context,
    baseURL,
  }) => {
    test.slow();
    const origins = new Set();
    context.on('request', request => origins.add(new URL(request.url()).origin));
    await page.emulateMedia({ colorScheme });

    await tour(app, async name => {
      await settle(page);
      expect
        .soft([...(await axeViolations(page)), ...(await layoutFaults(page))], name)
        .toEqual([]);
    });
    expect([...origins]).toEqual([baseURL]);
  });
}

test('the longest names fit 320 points', async ({ app, page }) => {
  const long = start => start.padEnd(60, 'W');
  const expectToFit = async landmark => {
    await app.text(landmark).first().waitFor();
    expect.soft(await layoutFaults(page), String(landmark)).toEqual([]);
  };
  await app.startWithSample();
  await app.addProperty(long('House'));
  await app.fillRecord('Treatment', ['Monthly', 'Other'], {
    'Other pest': long('Pest'),
    Date: '2020-01-01',
    Product: long('Product'),
    Company: long('Company'),
    Cost: '1000000',
    Notes: long('Notes').repeat(5),
  });
  await app.tap('Add room');
  await app.fill({ 'Room name': long('Room') });
  await app.tap('Save');
  await expectToFit(/^RoomW/);
  await app.save();
  await expectToFit(/^PestW/);
  await app.tap(/^PestW/);
  await expectToFit(/^NotesW/);
  await app.tap('Back');
  await app.openTab('Rooms');
  await app.tap('More actions');
  await expectToFit('Trends');
  await app.tap('Trends');
  await expectToFit(/^PestW/);
  for (const tab of ['Dashboard', 'Properties', 'Reminders']) {
    await app.goTo(tab);
    await expectToFit(/HouseW/);
  }
});
