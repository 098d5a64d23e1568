import { confirmDone, deleteRecord, resumeReminder, stopReminder } from '../../src/actions/records';
import { listPlanned } from '../../src/db/records';
import { countReminders } from '../../src/db/reminders';
import { BLANK_PRODUCT } from '../../src/domain/records/product';
import { every, startApp } from '../support/testApp';

const TODAY = '2027-03-27';
const OVERDUE = { date: '2027-01-27', interval: every('monthly') };

let app;
beforeEach(async () => {
  app = await startApp({ today: TODAY });
});

const counts = () => countReminders(app.storage.db, TODAY);

describe('saving', () => {
  test.each([
    ['2027-02-06', every('quarterly'), '2027-05-06'],
    ['2027-03-01', every(14, 'days'), '2027-03-15'],
    ['2027-03-01', every(6, 'weeks'), '2027-04-12'],
    ['2027-01-31', every('monthly'), '2027-02-28'],
    ['2027-01-31', every(240, 'months'), '2047-01-31'],
    ['2027-01-31', every('none'), null],
  ])(
    'counts the due date from the treatment on %s, not from today',
    async (date, interval, due) => {
      expect(await app.add('treatment', { date, interval })).toMatchObject({ nextDueDate: due });
    },
  );

  test('keeps several rooms and products, and the registration number verbatim', async () => {
    const treatment = await app.add('treatment', {
      rooms: ['Garage', 'Kitchen'],
      cost: '80',
      products: [
        { ...BLANK_PRODUCT, product: ' Gel ', registrationNo: '  1234-56 ', quantity: '1,5' },
        BLANK_PRODUCT,
        { ...BLANK_PRODUCT, product: `Dust'); drop table entry; --` },
      ],
    });
    app = await app.relaunch();
    expect(await app.record(treatment.id)).toMatchObject({
      roomNames: ['Garage', 'Kitchen'],
      cost: { cents: 8000, currency: 'USD' },
      products: [
        { product: 'Gel', registrationNo: '  1234-56 ', quantity: 1.5, brand: null },
        { product: `Dust'); drop table entry; --` },
      ],
    });
  });

  test('names every bad field and saves nothing', async () => {
    const outcome = await app.save('treatment', {
      rooms: [],
      pestType: ' ',
      date: '2027-02-30',
      cost: '1000000.01',
      interval: every(241, 'months'),
      products: [{ ...BLANK_PRODUCT, quantity: '0' }],
      notes: 'a\0b',
    });
    expect(outcome.errors).toEqual({
      roomIds: 'Choose a room.',
      pestType: 'Choose a pest type.',
      date: 'Choose a real date between 1900 and 2199.',
      cost: 'Cost can be at most 1,000,000.',
      'interval.count': 'Enter a whole number from 1 to 240.',
      'products.0.quantity': 'Quantity must be greater than 0.',
      notes: 'Notes contains a NUL character.',
    });
    expect(await app.records()).toEqual([]);
  });

  test("refuses another property's room", async () => {
    const { roomIds } = await app.add('treatment');
    await app.addProperty('Sample cabin');
    expect(await app.save('treatment', { roomIds })).toMatchObject({ status: 'invalid' });
  });

  test('a double tap makes one record', async () => {
    await app.addProperty();
    const tap = () => app.save('treatment', OVERDUE, { id: 'one-form' });
    const outcomes = await Promise.all([tap(), tap()]);
    expect(outcomes.map(outcome => outcome.status)).toEqual(['saved', 'saved']);
    expect(await app.records()).toHaveLength(1);
  });

  test('an edit keeps the time of entry and the place in its chain', async () => {
    const first = await app.add('treatment', OVERDUE);
    const second = await app.add('treatment', {}, { supersedes: [first.id] });
    app.phone.setClock('2027-04-01');
    await app.edit(first.id, { notes: 'Corrected' });
    expect(await app.record(first.id)).toMatchObject({
      notes: 'Corrected',
      supersededById: second.id,
      createdAt: '2027-03-27T08:00:00-04:00',
      updatedAt: '2027-04-01T08:00:00-04:00',
    });
  });
});

describe('a series', () => {
  test('repeating an open treatment offers to close its reminder', async () => {
    const old = await app.add('treatment', OVERDUE);
    const question = await app.save('treatment', { rooms: ['Kitchen', 'Attic'] });
    expect(question).toMatchObject({ status: 'askToSupersede', earlier: [{ id: old.id }] });
    expect(await app.records()).toHaveLength(1);

    await app.add('treatment', {}, { supersedes: [old.id] });
    expect(await app.status(old.id)).toBe('superseded');
    expect(await counts()).toMatchObject({ overdue: 0 });
  });

  test.each([
    ['one room of five', { rooms: ['Kitchen'] }],
    ['another pest', { pestType: 'Mice' }],
    ['an earlier day', { date: '2026-12-01' }],
  ])('treating %s leaves the reminder open', async (_, fields) => {
    const rooms = ['Kitchen', 'Bathroom', 'Attic', 'Garage', 'Exterior'];
    const visit = await app.add('treatment', { ...OVERDUE, rooms });
    expect(await app.save('treatment', { rooms, ...fields })).toMatchObject({ status: 'saved' });
    expect(await app.status(visit.id)).toBe('overdue');
  });

  test('history entered newest first is offered a place before the newer visit', async () => {
    const newest = await app.add('treatment', { interval: every('monthly') });
    expect(await app.save('treatment', OVERDUE)).toMatchObject({
      status: 'askToSupersede',
      later: { id: newest.id },
    });
    const old = await app.add('treatment', OVERDUE, { supersededById: newest.id });
    expect([await app.status(old.id), await app.status(newest.id)]).toEqual([
      'superseded',
      'scheduled',
    ]);
  });

  test.each([
    [{}, { status: 'saved' }, 'superseded'],
    [{ rooms: ['Kitchen'] }, { status: 'askToSupersede', differs: true }, 'overdue'],
    [{ pestType: 'Mice' }, { status: 'askToSupersede', differs: true }, 'overdue'],
    [{ date: '2027-01-26' }, { errors: { date: expect.stringMatching(/earlier/) } }, 'overdue'],
  ])('a re-application changed by %j gives %j', async (changes, outcome, oldStatus) => {
    const rooms = ['Kitchen', 'Attic'];
    const { id: followsId } = await app.add('treatment', { ...OVERDUE, rooms });
    expect(await app.save('treatment', { rooms, ...changes }, { followsId })).toMatchObject(
      outcome,
    );
    expect(await app.status(followsId)).toBe(oldStatus);
  });

  test('deleting the middle links its neighbors, and deleting the newest reopens', async () => {
    const a = await app.add('treatment', OVERDUE);
    const b = await app.add('treatment', OVERDUE, { supersedes: [a.id] });
    const c = await app.add('treatment', OVERDUE, { supersedes: [b.id] });
    await deleteRecord(app, b.id);
    expect(await app.record(a.id)).toMatchObject({ supersededById: c.id });
    await deleteRecord(app, c.id);
    expect(await app.status(a.id)).toBe('overdue');
  });

  test('a stopped reminder keeps its record and can be resumed', async () => {
    const { id } = await app.add('treatment', OVERDUE);
    await stopReminder(app, id);
    expect([await app.status(id), (await counts()).overdue]).toEqual(['stopped', 0]);
    await resumeReminder(app, id);
    expect([await app.status(id), (await counts()).overdue]).toEqual(['overdue', 1]);
  });
});

describe('a planned treatment', () => {
  const PLANNED = { date: '2027-04-10', interval: every('monthly') };

  test('needs confirming once, not on each edit', async () => {
    expect(await app.save('treatment', PLANNED)).toMatchObject({ status: 'askIfPlanned' });
    const { id, planned } = await app.add('treatment', PLANNED);
    expect(planned).toBe(true);
    expect(await app.edit(id, { date: '2027-04-11' })).toEqual({ status: 'saved' });
  });

  test('stays planned after its day, when the Dashboard asks about it', async () => {
    const { id } = await app.add('treatment', PLANNED);
    app.phone.setClock('2027-04-11');
    await app.edit(id, { notes: 'Corrected' });
    expect(await listPlanned(app.storage.db, undefined, 5)).toMatchObject([{ id, planned: true }]);
  });

  test('supersedes only once it is confirmed done', async () => {
    const old = await app.add('treatment', OVERDUE);
    const next = await app.add('treatment', PLANNED, { supersedes: [old.id] });
    expect(await app.status(old.id)).toBe('overdue');
    app.phone.setClock('2027-04-12');
    await confirmDone(app, next.id);
    expect(await app.status(old.id)).toBe('superseded');
    expect(await app.record(next.id)).toMatchObject({ planned: false, date: '2027-04-10' });
  });

  test('confirmed early, it was done today', async () => {
    const { id } = await app.add('treatment', PLANNED);
    await confirmDone(app, id);
    expect(await app.record(id)).toMatchObject({ date: TODAY, nextDueDate: '2027-04-27' });
  });
});
