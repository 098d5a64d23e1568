import { stopReminder } from '../../../src/actions/records';
import { createFormatter } from '../../../src/domain/formatter';
import { KINDS, RECORD_TYPES } from '../../../src/domain/records';
import { printed } from '../../support/reports';
import { every, startApp } from '../../support/testApp';

const GEL = {
  product: 'Gel',
  brand: 'Sample Brand',
  registrationNo: '00000-1',
  quantity: '7.5',
  unit: 'oz',
};

const EVERY_FIELD = {
  treatment: {
    products: [GEL, { ...GEL, product: 'Dust', registrationNo: '00000-2', quantity: '31' }],
    interval: every(14, 'days'),
    company: 'Visit Co.',
    technician: 'Sample technician',
    licenseNo: 'LIC-77',
    notes: 'Behind the stove',
  },
  sighting: { count: '412', evidence: 'droppings', note: 'Under the sink' },
  contract: {
    kind: 'warranty',
    pestType: 'Bed bugs',
    startDate: '2027-01-02',
    contractNo: 'NO-88',
    phone: '555-0100',
    remedy: 'retreatment',
    transferable: 'yes',
    coverage: 'Main house',
  },
  inspection: {
    finding: 'oldSigns',
    stationsChecked: '914',
    stationsActive: '613',
    company: 'Inspect Co.',
    inspector: 'Sample inspector',
    interval: every('annual'),
    damageNotes: 'Sill replaced',
  },
  notice: {
    rooms: ['Attic'],
    pestType: 'Rats',
    date: '2027-03-01',
    message: 'Please come',
    reply: 'On Monday',
    replyDate: '2027-03-03',
  },
};

test.each(RECORD_TYPES)('every field that the app shows of a %s is printed', async type => {
  const app = await startApp();
  const record = await app.add(type, EVERY_FIELD[type]);
  const { text } = (await printed(app)).pages[1];
  const format = createFormatter('MMM d, yyyy', app.phone.locale);
  const groups = [
    KINDS[type].facts(record, format),
    ...(KINDS[type].factsOfParts?.(record, format) ?? []),
  ];
  const facts = groups.flat().map(([, value]) => value);
  for (const value of [...facts, record.pestType, ...record.roomNames]) {
    expect(text.replaceAll(',', '')).toContain(value.replaceAll(',', ''));
  }
});

test('a registration number is printed exactly as entered', async () => {
  const app = await startApp();
  await app.add('treatment', { products: [{ ...GEL, brand: '', registrationNo: '  1234-56 ' }] });
  expect((await printed(app)).pages[1].strings).toContain('EPA Reg. No.   1234-56 ');
});

test('a treatment of several rooms is under each, and its cost and quantity count once', async () => {
  const app = await startApp();
  await app.add('treatment', {
    rooms: ['Garage', 'Kitchen', 'Attic'],
    products: [GEL],
    cost: '129',
  });
  const { cover, pages } = await printed(app);
  expect(pages[1].text).toMatch(/Kitchen No\..* T1 .* Attic No\..* T1 .* Garage No\..* T1 /);
  expect(pages[1].text.match(/7\.5 oz|\$129\.00/g)).toEqual(['7.5 oz', '$129.00']);
  expect(cover).toContain('Total cost $129.00');
  expect(cover).toContain('1 treatment ');
});

test('contracts have their status, and an overdue treatment says so', async () => {
  const app = await startApp();
  await app.add('treatment', { date: '2027-01-27', interval: every('monthly') });
  await app.add('contract', { expiryDate: '2027-03-17' });
  await app.add('contract', { expiryDate: '2027-05-11' });
  await app.add('contract');
  await stopReminder(app, (await app.add('contract')).id);
  expect((await printed(app)).text).toMatch(
    /28 days overdue.*Expired 10 days ago.*Expiring, 45 days left.*Active.*Marked ended Mar 27, 2027/,
  );
});

test('a record says when it was entered only if that was another day', async () => {
  const app = await startApp();
  await app.add('treatment', { date: '2027-03-01' });
  await app.add('treatment');
  expect((await printed(app)).text.match(/\w+ \d+, 2027 Entered .{12}/g)).toEqual([
    'Mar 1, 2027 Entered Mar 27, 2027',
  ]);
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  '2 January stays 2 January in %s',
  async timeZone => {
    const app = await startApp({ locale: { timeZone } });
    await app.add('treatment', { date: '2027-01-02' });
    expect((await printed(app)).text).toContain('T1 Jan 2, 2027');
  },
);

test('the history by date tells what was seen, reported, answered and treated in order', async () => {
  const app = await startApp();
  await app.add('treatment', { date: '2027-03-10' });
  await app.add('notice', { date: '2027-03-01', reply: 'Next week', replyDate: '2027-03-04' });
  await app.add('notice', { date: '2027-03-20' });
  for (const [date, time] of [
    ['2027-03-02', ''],
    ['2027-03-01', '23:00'],
    ['2027-03-01', '06:00'],
  ]) {
    await app.add('sighting', { seenAt: { date, time } });
  }
  const [history] = (await printed(app, { byDate: true })).pages[1].text.split(
    'Treatments by room',
  );
  expect(history.match(/\d+:00 .M|Seen|Reported|Answered|Treated/g).join(', ')).toBe(
    '6:00 AM, Seen, 11:00 PM, Seen, Reported, Seen, Answered, Treated, Reported',
  );
  expect(history).toContain('Next week 3 days after the notice');
  expect(history).toContain('7 days without reply');
  expect((await printed(app)).text).not.toContain('History by date');
});
