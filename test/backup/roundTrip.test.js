import fc from 'fast-check';
import { generateDataset } from '../../dev/sampleData/generate';
import { insertDataset } from '../../dev/sampleData/insertDataset';
import { deleteAllData } from '../../src/actions/allData';
import { stopReminder } from '../../src/actions/records';
import { saveRoom } from '../../src/actions/rooms';
import { changeSettings } from '../../src/actions/settings';
import { backUp, restore } from '../support/backups';
import { importFile } from '../support/spreadsheets';
import { startApp } from '../support/testApp';
import { furnish, wholeState } from '../support/wholeState';
import { anyLog } from './anyLog';

async function enter(app, { preferences, properties }) {
  await changeSettings(app, preferences);
  for (const { name, notes, room, entries } of properties) {
    const propertyId = await app.addProperty(name, { notes });
    await saveRoom(app, { id: app.device.newId(), propertyId, name: room });
    const latest = {};
    for (const { kind, images, follows, stopped } of entries) {
      const [type, fields] = kind;
      const photos = await app.pick(...images);
      const supersedes = follows && latest[type] ? [latest[type].id] : [];
      latest[type] = await app.add(type, { ...fields, photos }, { supersedes });
      if (stopped && latest[type].nextDueDate) await stopReminder(app, latest[type].id);
    }
  }
}

test('backup, wipe and restore give back the same records and photo bytes', () =>
  fc.assert(
    fc.asyncProperty(anyLog, async log => {
      const app = await startApp();
      await enter(app, log);
      const before = await wholeState(app);
      const zip = await backUp(app);
      await deleteAllData(app);
      expect([await app.records(), await app.photoFiles()]).toEqual([[], []]);

      expect(await restore(app, zip)).toEqual({ status: 'restored' });
      expect(await wholeState(await app.relaunch())).toEqual(before);
    }),
    { seed: 1, numRuns: 12 },
  ));

test('13 properties come back whole on a free, fresh install, which stays free', async () => {
  const old = await startApp();
  for (let unit = 1; unit <= 11; unit++) await furnish(old, `Sample unit ${unit}`);
  for (const name of ['Sample shed', 'Sample lot']) await old.addProperty(name);
  const fresh = await startApp({ premium: false });
  await restore(fresh, await backUp(old));

  const restored = await wholeState(fresh);
  expect(restored).toEqual(await wholeState(old));
  expect(restored.properties).toHaveLength(13);
  expect(restored.alerts).toHaveLength(44);
  expect(restored.records.filter(record => record.stoppedOn)).toHaveLength(11);
  expect(await fresh.settings()).toMatchObject({ isPremium: false });
});

test('a premium phone stays premium', async () => {
  const free = await startApp({ premium: false });
  await free.add('sighting');
  const app = await startApp();
  await restore(app, await backUp(free));
  expect(await app.records()).toHaveLength(1);
  expect(await app.settings()).toMatchObject({ isPremium: true });
});

test('a phone whose date is earlier and whose region differs takes it unchanged', async () => {
  const old = await startApp({ locale: { timeZone: 'Pacific/Kiritimati' } });
  await furnish(old);
  const locale = {
    timeZone: 'Europe/Berlin',
    country: 'DE',
    currency: 'EUR',
    decimalSeparator: ',',
  };
  const app = await startApp({ today: '2020-01-01', locale });
  await restore(app, await backUp(old));
  expect(await app.records()).toEqual(await old.records());
  expect(await app.settings()).toMatchObject({ currency: 'USD' });
});

test('a log that takes several parts keeps its order, and its links between parts', async () => {
  const old = await startApp();
  const size = { records: 1100, properties: 60, seed: 1, today: '2027-03-27' };
  await insertDataset(old, generateDataset(size));
  const app = await startApp();
  await restore(app, await backUp(old));
  const { alerts, ...expected } = await wholeState(old);
  expect(await wholeState(app)).toEqual({ ...expected, alerts: expect.any(Array) });
});

test('imported records come back too', async () => {
  const app = await startApp();
  const content = [
    'Date,Property,Room,Pest,Product,Quantity,Cost,Repeat',
    '2026-11-01,Sample barn,Loft,Mice,Sample Dust,1.5,$20,quarterly',
    '2027-02-01,Sample barn,Loft,Mice,,,"€23,07",quarterly',
  ].join('\n');
  await importFile(app, content);
  const before = await wholeState(app);
  expect(before.records).toHaveLength(2);
  await restore(app, await backUp(app));
  expect(await wholeState(app)).toEqual(before);
});
