import { commitImport, pickSpreadsheet } from '../../src/actions/importSpreadsheet';
import { saveRoom } from '../../src/actions/rooms';
import { listProperties } from '../../src/db/properties';
import { addMonths } from '../../src/domain/day';
import { createFormatter } from '../../src/domain/formatter';
import { describePlan } from '../../src/domain/importing/describePlan';
import { about, csvOf, importFile, job, linesOf, previewOf } from '../support/spreadsheets';
import { every, startApp } from '../support/testApp';

let app;
beforeEach(async () => {
  app = await startApp();
});

const quarterly = (date, cells) => ({ Date: date, Repeat: 'quarterly', ...cells });

async function statusesAfter(...rows) {
  const { records } = await importFile(app, csvOf(...rows));
  return Promise.all(records.map(record => app.status(record.id)));
}

test('cancelling the picker, or only previewing, changes nothing', async () => {
  expect(await pickSpreadsheet(app, job)).toEqual({ status: 'cancelled' });
  await previewOf(app, csvOf({}));
  expect(await listProperties(app.storage.db)).toEqual([]);
});

describe('properties and rooms', () => {
  test('are found in any letter case, and created once where they are new', async () => {
    const propertyId = await app.addProperty('Casa Peña');
    await saveRoom(app, { id: 'shed', propertyId, name: 'Shed, north' });
    const file = csvOf(
      { Property: 'CASA  PENA', Room: 'shed, north', Pest: 'bed BUGS' },
      { Property: 'Cabin', Room: 'Loft' },
      { Property: 'cabin', Room: 'LOFT, kitchen' },
    );
    const { properties, rooms } = await importFile(app, file);
    expect(properties).toMatchObject([{ name: 'Cabin' }]);
    expect(rooms.filter(room => !room.isDefault)).toMatchObject([{ name: 'Loft', sortOrder: 10 }]);
    expect((await app.records()).reverse()).toMatchObject([
      { propertyId, roomIds: ['shed'], pestType: 'Bed bugs' },
      { propertyName: 'Cabin', roomNames: ['Loft'] },
      { propertyName: 'Cabin', roomNames: ['Loft', 'Kitchen'] },
    ]);
  });

  test('are not created for rows that fail', async () => {
    const long = 'x'.repeat(61);
    const preview = await previewOf(app, csvOf({ Room: long }, { Property: long }, { Cost: '-1' }));
    expect(preview).toMatchObject({ properties: [], rooms: [], records: [] });
    expect(linesOf(preview.problems)).toEqual([2, 3, 4]);
  });

  test('a name that two properties share is not guessed at', async () => {
    await app.addProperty();
    await app.addProperty();
    expect((await previewOf(app, csvOf({}))).problems).toEqual([about(2, 'Rename one')]);
  });
});

describe('importing again', () => {
  test('adds nothing, though two identical rows are two records', async () => {
    await importFile(app, csvOf({}, {}));
    expect(linesOf((await importFile(app, csvOf({}, {}))).duplicates)).toEqual([2, 3]);
    expect(await app.records()).toHaveLength(2);
  });

  test('adds a third copy, and a row that differs in one value', async () => {
    await importFile(app, csvOf({}, {}));
    await importFile(app, csvOf({}, {}, {}, { Technician: 'Sample technician' }));
    expect(await app.records()).toHaveLength(4);
  });
});

describe('reminders', () => {
  test('five years of one quarterly service, newest first, leave one open', async () => {
    const rows = Array.from({ length: 20 }, (_, index) =>
      quarterly(addMonths('2027-02-10', -3 * index)),
    );
    expect(await statusesAfter(...rows)).toEqual(['scheduled', ...Array(19).fill('superseded')]);
    expect(await app.pendingAlerts()).toHaveLength(1);
  });

  test('a visit stays open until a later one for its pest covers all its rooms', async () => {
    const statuses = await statusesAfter(
      quarterly('2025-01-01'),
      quarterly('2025-02-01', { Room: 'Attic, Kitchen' }),
      quarterly('2025-03-01'),
      quarterly('2025-04-01', { Room: 'Attic, Kitchen', Pest: 'Mice' }),
    );
    expect(statuses).toEqual(['superseded', 'overdue', 'overdue', 'overdue']);
  });

  test('a second row for the same visit does not end its reminder', async () => {
    expect(await statusesAfter(quarterly('2027-03-01'), { Date: '2027-03-01' })).toEqual([
      'scheduled',
      'none',
    ]);
  });

  test('a future visit is planned, and does not supersede yet', async () => {
    const { records } = await importFile(
      app,
      csvOf(quarterly('2027-01-01'), quarterly('2027-04-01')),
    );
    expect(await app.records()).toMatchObject([
      { planned: true },
      { supersededById: null, plannedSuccessorId: records[1].id },
    ]);
  });

  test('a series runs through stored treatments and imported ones alike', async () => {
    const stored = await app.add('treatment', { date: '2026-06-01', interval: every('quarterly') });
    expect(await statusesAfter(quarterly('2026-03-01'), quarterly('2027-03-01'))).toEqual([
      'superseded',
      'scheduled',
    ]);
    expect(await app.status(stored.id)).toBe('superseded');
  });

  test('two stored reminders that the user kept open stay so', async () => {
    const earlier = await app.add('treatment', { date: '2026-06-01', interval: every('annual') });
    await app.add('treatment', { date: '2026-07-01', interval: every('annual') });
    await importFile(app, csvOf(quarterly('2025-01-01')));
    expect(await app.status(earlier.id)).toBe('scheduled');
  });

  test('a status column is obeyed, unless it only says that the visit was done', async () => {
    const statuses = await statusesAfter(
      quarterly('2025-01-01', { Status: 'Overdue' }),
      quarterly('2025-02-01', { Status: 'stopped' }),
      quarterly('2025-03-01', { Status: 'superseded', Room: 'Attic' }),
      quarterly('2025-04-01', { Status: 'Completed' }),
      quarterly('2025-05-01', { Status: 'Completed' }),
    );
    expect(statuses).toEqual(['overdue', 'stopped', 'superseded', 'superseded', 'overdue']);
  });

  test('a superseded row that nothing follows is stopped, and the preview says so', async () => {
    const { records, changes } = await importFile(
      app,
      csvOf(quarterly('2025-01-01', { Status: 'superseded' })),
    );
    expect(await app.status(records[0].id)).toBe('stopped');
    expect(changes).toEqual([about(2, 'stopped instead')]);
  });
});

test.each([
  ['properties', [{}, { Property: 'Cabin' }]],
  ['treatments', Array(26).fill({})],
  ['reminders', ['Ants', 'Mice', 'Rats', 'Fleas'].map(Pest => quarterly('2027-01-01', { Pest }))],
])('past the free limit of %s, nothing is written', async (limit, rows) => {
  const free = await startApp({ premium: false });
  const preview = await previewOf(free, csvOf(...rows));
  expect(await commitImport(free, preview, job)).toEqual({ status: 'limitReached', limit });
  expect(await listProperties(free.storage.db)).toEqual([]);
});

test('an import cancelled midway writes nothing, and can be run again', async () => {
  const preview = await previewOf(app, csvOf(...Array(600).fill({})));
  const controller = new AbortController();
  const cancelling = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(commitImport(app, preview, cancelling)).rejects.toThrow('Cancelled');
  expect(await listProperties(app.storage.db)).toEqual([]);

  const onProgress = jest.fn();
  await commitImport(app, preview, { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0.5, 1]);
  expect(await app.records()).toHaveLength(600);
});

test('the summary gives figures to check against the spreadsheet', async () => {
  const file = csvOf(
    quarterly('2025-01-15', { Cost: 80 }),
    quarterly('2027-05-01', { Cost: '€5', Room: 'Loft' }),
    { Cost: 20 },
  );
  expect(
    describePlan(await previewOf(app, file), createFormatter('MMM d, yyyy', app.phone.locale)),
  ).toEqual({
    headline: '3 treatments',
    details: [
      'Jan 15, 2025 to May 1, 2027',
      'Total cost: $100.00; €5.00',
      'New properties: Sample house',
      'New rooms: Loft',
      '2 reminders will be open',
      '1 treatment will be marked as planned',
    ],
  });
});
