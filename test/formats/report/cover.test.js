import { changeSettings } from '../../../src/actions/settings';
import { NON_GOVERNMENT_NOTICE } from '../../../src/domain/disclaimers';
import { printed } from '../../support/reports';
import { startApp } from '../../support/testApp';

let app;
beforeEach(async () => {
  app = await startApp();
  await app.addProperty('Sample house', {
    addressText: '1 Example Street',
    notes: 'Gate code 4711',
  });
});

const bond = (startDate, expiryDate, fields) =>
  app.add('contract', { startDate, expiryDate, ...fields });

test('an empty report is one page that says what it is', async () => {
  const { pages, cover } = await printed(app);
  expect(pages).toHaveLength(1);
  expect(cover).toContain('Pest history Sample house House · 1 Example Street');
  expect(cover).toContain('Generated Mar 27, 2027, 8:00 AM');
  expect(cover).toContain('own record, not an inspection report');
  expect(cover).toContain(NON_GOVERNMENT_NOTICE);
  expect(cover).toContain('Termite cover now None recorded');
  expect(cover).not.toMatch(/partial|4711/i);
});

test('dates in figures come with their order', async () => {
  await changeSettings(app, { dateFormat: 'dd/MM/yyyy' });
  expect((await printed(app)).cover).toMatch(/27\/03\/2027.*Dates are written as DD\/MM\/YYYY/);
});

test('a filtered report says so on every page', async () => {
  await app.add('treatment', { pestType: 'Termites', date: '2027-01-01' });
  await app.add('treatment', { pestType: 'Termites', date: '2026-12-31', notes: 'Too early' });
  await app.add('sighting');
  await app.add('notice', { message: 'Names no pest' });
  const { pages, cover, text } = await printed(app, { pests: ['Termites'], from: '2027-01-01' });
  expect(cover).toContain('holds 2 of the 4 records');
  expect(cover).toContain('Period From Jan 1, 2027');
  expect(cover).toContain('Only Termites Contracts and notices that name no pest are included');
  for (const page of pages) expect(page.text).toContain('Partial pest history');
  expect(text).toContain('Names no pest');
  expect(text).not.toMatch(/Ants|Too early/);
});

test('a contract is in a period that any of its term falls in', async () => {
  await bond('2024-01-01', '2024-12-31', { company: 'Before' });
  await bond('2024-01-02', '2025-01-01', { company: 'LastDay' });
  await bond('2020-01-01', '2026-06-30', { company: 'Around' });
  await bond('', '2026-06-30', { company: 'NoStart' });
  await bond('2026-01-01', '2026-12-31', { company: 'After' });
  const { text } = await printed(app, { from: '2025-01-01', to: '2025-12-31' });
  expect(text.match(/Before|LastDay|Around|NoStart|After/g)).toEqual([
    'Around',
    'LastDay',
    'NoStart',
  ]);
});

test('termite cover and its gaps do not depend on the period', async () => {
  await bond('2024-01-01', '2024-12-31');
  await bond('2025-01-01', '2025-12-31');
  await bond('2026-04-01', '2027-03-31', { company: 'Current Co.' });
  const { cover } = await printed(app, { to: '2024-06-30' });
  expect(cover).toContain('Termite bond with Current Co., through Mar 31, 2027');
  expect(cover).toContain('Gaps in termite cover Jan 1, 2026 to Mar 31, 2026 (90 days) From all');
});

test('a future term is not cover now, and is not called active', async () => {
  await bond('2027-06-01', '2028-05-31');
  const { cover, text } = await printed(app);
  expect(cover).toContain('None in force The next term starts on Jun 1, 2027.');
  expect(text).toContain('Not started');
  expect(text).not.toContain('Active');
});

test('a report on other pests says nothing of termites', async () => {
  await bond('2027-01-01', '2027-12-31');
  await app.add('sighting');
  expect((await printed(app, { pests: ['Ants'] })).text).not.toMatch(/termite/i);
});

test('a planned treatment is marked, and is neither the last treatment nor spending', async () => {
  await app.add('treatment', { date: '2027-01-05', cost: '10' });
  await app.add('treatment', { date: '2027-02-05', cost: '20' });
  await app.add('treatment', { date: '2027-04-05', cost: '400' });
  app.phone.setClock('2027-05-01');
  const { cover, text } = await printed(app);
  expect(cover).toContain('Ants Feb 5, 2027');
  expect(cover).toContain('Total cost $30.00');
  expect(text).toContain('Apr 5, 2027 Planned only');
});

test('within a period, a last treatment is not passed off as the last of all', async () => {
  await app.add('sighting', { seenAt: { date: '2026-02-01', time: '' } });
  await app.add('treatment');
  const { cover } = await printed(app, { to: '2026-12-31' });
  expect(cover).toContain('By pest, in this period');
  expect(cover).toContain('Ants None in this period');
});

test('totals keep currencies apart', async () => {
  for (const cost of ['80', '€23,07', '20']) await app.add('treatment', { cost });
  expect((await printed(app)).cover).toContain('Total cost $100.00 €23.07');
});

test('leaving out costs leaves out those of every kind', async () => {
  for (const type of ['treatment', 'contract', 'inspection'])
    await app.add(type, { cost: '987.65' });
  const { text, cover } = await printed(app, { withoutCosts: true, byDate: true });
  expect(text).not.toMatch(/987|\$|Total cost|\bCost\b/);
  expect(cover).toContain('Costs Left out of this report');
});
