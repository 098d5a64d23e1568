import { changeSettings } from '../../src/actions/settings';
import { countReminders, listReminders } from '../../src/db/reminders';
import { KINDS, RECORD_TYPES } from '../../src/domain/records';
import { every, startApp } from '../support/testApp';

let app;
beforeEach(async () => {
  app = await startApp({ today: '2027-12-15' });
});

const followUpForm = async record =>
  KINDS[record.type].reminder.followUpForm(record, await app.formDefaults());

test.each(RECORD_TYPES)('saving the form of a %s unchanged changes nothing', async type => {
  const record = await app.add(type, { photos: await app.pick('photo') });
  expect(await app.edit(record.id, {})).toEqual({ status: 'saved' });
  expect(await app.record(record.id)).toEqual(record);
});

test.each([
  ['contract', { company: ' ' }, 'company', 'Enter the company.'],
  ['contract', { expiryDate: '' }, 'expiryDate', 'Choose the expiry date.'],
  [
    'contract',
    { startDate: '2027-12-31' },
    'expiryDate',
    'The expiry date must be after the start date.',
  ],
  ['sighting', { note: 'x'.repeat(201) }, 'note', 'Note can have at most 200 characters.'],
  ['sighting', { count: '1.5' }, 'count', 'Enter a whole number from 1 to 1,000,000.'],
  [
    'sighting',
    { seenAt: { date: '2027-12-16', time: '' } },
    'seenAt.date',
    'This date cannot be in the future.',
  ],
  ['inspection', { finding: '' }, 'finding', 'Choose what was found.'],
  [
    'inspection',
    { stationsChecked: '4', stationsActive: '5' },
    'stationsActive',
    'This cannot be more than the stations checked.',
  ],
  ['notice', { reply: 'Next week' }, 'replyDate', 'Choose the date of the reply.'],
  ['notice', { replyDate: '2027-12-14' }, 'replyDate', 'The reply cannot come before the notice.'],
])('a %s with %j is refused', async (type, fields, name, message) => {
  expect((await app.save(type, fields)).errors).toEqual({ [name]: message });
});

test('a sighting is timed now, and its note counts an emoji as one character', async () => {
  const note = '🐜'.repeat(200);
  expect(await app.add('sighting', { note })).toMatchObject({ seenAt: '2027-12-15T08:00', note });
});

test('a listed pest typed under "Other" joins the listed one', async () => {
  expect(await app.add('sighting', { pestType: ' bed BUGS' })).toMatchObject({
    pestType: 'Bed bugs',
  });
});

test('a cost keeps its currency when the setting changes, through an edit too', async () => {
  const { id } = await app.add('treatment', { cost: '80' });
  await changeSettings(app, { currency: 'EUR' });
  await app.edit(id, { notes: 'Corrected' });
  expect((await app.record(id)).cost).toEqual({ cents: 8000, currency: 'USD' });
  expect((await app.add('contract', { cost: '80' })).cost).toEqual({
    cents: 8000,
    currency: 'EUR',
  });
});

describe('renewing', () => {
  test.each([
    ['2027-01-01', '2027-12-31', '2028-01-01', '2028-12-31'],
    ['2026-12-31', '2027-12-31', '2028-01-01', '2028-12-31'],
    ['', '2027-12-31', '2028-01-01', '2028-12-31'],
    ['2026-03-01', '2027-02-28', '2027-03-01', '2028-02-29'],
    ['2022-06-15', '2027-06-14', '2027-06-15', '2032-06-14'],
  ])('a term of %s to %s offers %s to %s', async (startDate, expiryDate, nextStart, nextExpiry) => {
    const bond = await app.add('contract', { startDate, expiryDate });
    expect(await followUpForm(bond)).toMatchObject({
      startDate: nextStart,
      expiryDate: nextExpiry,
    });
  });

  test('a further term added through "+" is offered as a renewal, and other cover is not', async () => {
    const { id } = await app.add('contract', { expiryDate: '2027-12-31' });
    const next = { expiryDate: '2028-12-31' };
    expect(await app.save('contract', next)).toMatchObject({
      status: 'askToSupersede',
      earlier: [{ id }],
    });
    expect(await app.save('contract', { ...next, kind: 'servicePlan' })).toMatchObject({
      status: 'saved',
    });
  });

  test('a renewal must outlast the old term', async () => {
    const { id: followsId } = await app.add('contract', { expiryDate: '2027-12-31' });
    const { errors } = await app.save('contract', { expiryDate: '2027-12-20' }, { followsId });
    expect(errors).toEqual({ expiryDate: 'The new term must end after the old one.' });
  });

  test('an expired bond stays on the Dashboard until then, and after it in the history', async () => {
    const old = await app.add('contract', { expiryDate: '2027-12-01' });
    const expiring = () => listReminders(app.storage.db, '2027-12-15', { group: 'expiring' });
    expect(await expiring()).toEqual([old]);
    await app.add('contract', await followUpForm(old), { supersedes: [old.id] });
    expect([await app.status(old.id), await expiring()]).toEqual(['renewed', []]);
    expect(await app.records({ type: 'contract' })).toHaveLength(2);
  });
});

test('an inspection is reminded like a treatment, and the next one starts with no finding', async () => {
  const inspection = await app.add('inspection', {
    date: '2027-01-05',
    interval: every('annual'),
    finding: 'damage',
    damageNotes: 'Sill plate',
    company: 'Sample Pest Co.',
  });
  expect(await countReminders(app.storage.db, '2027-12-15')).toEqual({
    overdue: 0,
    dueSoon: 1,
    expiring: 0,
  });
  expect(await app.pendingAlerts()).toMatchObject([{ title: 'Inspection due: Termites' }]);
  expect(await followUpForm(inspection)).toMatchObject({
    date: '2027-12-15',
    finding: '',
    damageNotes: '',
    company: 'Sample Pest Co.',
  });
});
