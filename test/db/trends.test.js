import { activityByMonth, sightingsByRoom, spendingBy } from '../../src/db/trends';
import { startApp } from '../support/testApp';

let app, db, house, cabin;
beforeAll(async () => {
  app = await startApp({ today: '2027-03-27' });
  db = app.storage.db;
  const see = (date, fields) => app.add('sighting', { seenAt: { date, time: '23:59' }, ...fields });
  house = await app.addProperty();
  await see('2026-03-31');
  await see('2026-04-01');
  await see('2027-01-31', { rooms: ['Attic'], pestType: 'Mice' });
  await app.add('treatment', {
    date: '2026-12-31',
    cost: '100',
    rooms: ['Kitchen', 'Attic', 'Garage'],
  });
  await app.add('treatment', { date: '2027-01-01', cost: '€23,07' });
  await app.add('treatment', { date: '2027-03-30', cost: '999' });
  cabin = await app.addProperty('Sample cabin');
  await see('2027-01-10');
  await app.add('contract', { startDate: '2026-06-01', cost: '300' });
  await app.add('inspection', { date: '2027-02-01', cost: '75.50' });
});

test('twelve months are counted, empty ones too, without planned treatments', async () => {
  const months = await activityByMonth(db, {}, '2026-04-01');
  expect(months.map(month => month.sightings)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 2, 0, 0]);
  expect(months.map(month => month.treatments)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 1, 1, 0, 0]);
});

test('sightings are counted by room, for all properties or one pest', async () => {
  expect(await sightingsByRoom(db, {}, '2026-04-01')).toEqual([
    { name: 'Kitchen', count: 2 },
    { name: 'Attic', count: 1 },
  ]);
  expect(await sightingsByRoom(db, { propertyId: house, pestType: 'Ants' }, '2026-04-01')).toEqual([
    { name: 'Kitchen', count: 1 },
  ]);
});

test('spending counts a visit once, leaves out what is planned and keeps currencies apart', async () => {
  expect(await spendingBy(db, 'year', { propertyId: house })).toEqual([
    { key: '2027', currency: 'EUR', cents: 2307 },
    { key: '2026', currency: 'USD', cents: 10000 },
  ]);
  expect(await spendingBy(db, 'property', { year: '2026' })).toEqual([
    { key: cabin, currency: 'USD', cents: 30000 },
    { key: house, currency: 'USD', cents: 10000 },
  ]);
  expect(await spendingBy(db, 'pest', {})).toEqual([
    { key: 'Termites', currency: 'USD', cents: 37550 },
    { key: 'Ants', currency: 'USD', cents: 10000 },
    { key: 'Ants', currency: 'EUR', cents: 2307 },
  ]);
});

test('the timeline runs newest first and narrows by kind, room and pest', async () => {
  const dates = async filter =>
    (await app.records({ propertyId: house, ...filter })).map(record => record.date);
  const [{ roomIds }] = await app.records({ pestType: 'Mice' });
  expect(await dates({ type: 'sighting' })).toEqual(['2027-01-31', '2026-04-01', '2026-03-31']);
  expect(await dates({ roomId: roomIds[0] })).toEqual(['2027-01-31', '2026-12-31']);
  expect(await dates({ roomId: roomIds[0], pestType: 'Ants' })).toEqual(['2026-12-31']);
});
