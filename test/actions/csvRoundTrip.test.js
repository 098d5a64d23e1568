import fc from 'fast-check';
import { stopReminder } from '../../src/actions/records';
import { saveRoom } from '../../src/actions/rooms';
import { listRooms } from '../../src/db/rooms';
import { addDays } from '../../src/domain/day';
import { formatDecimal } from '../../src/domain/decimal';
import { formatAmount } from '../../src/domain/money';
import { exported, importFile } from '../support/spreadsheets';
import { every, startApp } from '../support/testApp';

const AWKWARD = [
  ...['=1+1', '+1', '-', '@home', "'", "'=A1", '"', '="7"', 'N/A', 'none', 'same', 'Total', 'Date'],
  ...['10-12', '00123', '1,234', 'a, b', 'a; b', 'Attic and Garage', 'Crawlspace', 'Кухня 厨房 🐜'],
];
const piece = fc.constantFrom(...AWKWARD, ...' ,;"\'\t\n|x');
const name = fc
  .oneof(
    fc.constantFrom(...AWKWARD),
    fc.string({ unit: piece, maxLength: 3 }),
    fc.string({ unit: 'grapheme', maxLength: 5 }),
  )
  .filter(text => text.trim() !== '');
const text = fc.oneof(fc.constant(''), name);
const dayWithin = (min, max) => fc.integer({ min, max }).map(days => addDays('2027-03-27', days));
const shared = {
  rooms: fc.array(fc.nat(), { minLength: 1, maxLength: 3 }),
  pestType: fc.oneof(fc.constant('Ants'), name),
};

const treatment = fc.record({
  ...shared,
  date: dayWithin(-200, 60),
  interval: fc.constantFrom(
    every('none'),
    every('quarterly'),
    every(1, 'weeks'),
    every(1200, 'days'),
    every(240, 'months'),
  ),
  products: fc.array(
    fc.record({
      product: text,
      brand: text,
      registrationNo: text,
      unit: text,
      quantity: fc.option(fc.integer({ min: 1, max: 2_000_000 }).map(count => count / 1000)),
    }),
    { maxLength: 3 },
  ),
  cost: fc.option(
    fc.record({
      cents: fc.nat(1_000_000),
      currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'KES'),
    }),
  ),
  company: text,
  technician: text,
  licenseNo: text,
  notes: text,
  isStopped: fc.boolean(),
  followsPrevious: fc.boolean(),
});

const sighting = fc.record({
  ...shared,
  seenAt: fc.record({ date: dayWithin(-200, 0), time: fc.constantFrom('', '00:00', '21:04') }),
  count: fc.constantFrom('', '1', '1200'),
  evidence: fc.constantFrom('', 'live', 'droppings'),
  note: text,
});

const history = fc.record({
  marks: fc.tuple(fc.constantFrom('.', ','), fc.constantFrom('.', ',')),
  propertyName: name,
  roomNames: fc.array(name, { maxLength: 4 }),
  treatments: fc.array(treatment, { minLength: 1, maxLength: 5 }),
  sightings: fc.array(sighting, { minLength: 1, maxLength: 2 }),
});

async function logHistory(app, { propertyName, roomNames, treatments, sightings }) {
  const mark = app.phone.locale.decimalSeparator;
  const propertyId = await app.addProperty(propertyName);
  for (const each of roomNames)
    await saveRoom(app, { id: app.device.newId(), propertyId, name: each });
  const lastRooms = (await listRooms(app.storage.db, propertyId)).slice(-5);
  const roomsAt = picks => [...new Set(picks.map(index => lastRooms[index % 5].name))];

  let previous;
  for (const { rooms, cost, products, isStopped, followsPrevious, ...fields } of treatments) {
    const typed = {
      ...fields,
      ...(cost && { cost: formatAmount(cost, mark), currency: cost.currency }),
      rooms: roomsAt(rooms),
      products: products.map(each => ({
        ...each,
        quantity: each.quantity ? formatDecimal(each.quantity, mark) : '',
      })),
    };
    const supersedes = followsPrevious && previous ? [previous.id] : [];
    previous = await app.add('treatment', typed, { supersedes });
    if (isStopped && previous.nextDueDate) await stopReminder(app, previous.id);
  }
  for (const each of sightings) await app.add('sighting', { ...each, rooms: roomsAt(each.rooms) });
}

/** Without ids and times of entry. A link becomes the position of the record it leads to. */
async function contents(app, type) {
  const records = await app.records({ type });
  const positionOf = id => records.findIndex(record => record.id === id);
  return records.map(({ id, propertyId, roomIds, createdAt, updatedAt, ...record }) => ({
    ...record,
    supersededById: positionOf(record.supersededById),
    plannedSuccessorId: positionOf(record.plannedSuccessorId),
  }));
}

async function expectRoundTrip(source, target, type) {
  const file = (await exported(source, type)).text;
  expect(await importFile(target, file)).toMatchObject({
    problems: [],
    changes: [],
    leftOut: [],
    questions: [],
  });
  expect(await contents(target, type)).toEqual(await contents(source, type));
  expect((await importFile(source, file)).records).toEqual([]);
}

test('a padded registration number, a note of two lines and a formula come back as entered', async () => {
  const source = await startApp();
  const products = [
    { product: '', brand: '', registrationNo: '  1234-56 ', quantity: '', unit: '' },
  ];
  await source.add('treatment', { products, notes: 'Sink, stove\nand pantry' });
  await source.add('treatment', { notes: '=1+1' });
  await expectRoundTrip(source, await startApp(), 'treatment');
});

test('any export comes back the same, months later and in any locale', async () => {
  const comesBack = fc.asyncProperty(history, async ({ marks: [from, to], ...logged }) => {
    const source = await startApp({ locale: { decimalSeparator: from } });
    const target = await startApp({
      today: '2027-09-01',
      locale: { decimalSeparator: to, currency: 'CAD' },
    });
    await logHistory(source, logged);
    await expectRoundTrip(source, target, 'treatment');
    await expectRoundTrip(source, target, 'sighting');
  });
  await fc.assert(comesBack, { seed: 1, numRuns: 15 });
});
