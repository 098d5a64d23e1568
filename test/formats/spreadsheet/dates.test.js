import { about, csvOf, firstRecord, previewOf } from '../../support/spreadsheets';
import { startApp } from '../../support/testApp';

let app;
beforeAll(async () => {
  app = await startApp();
});

test.each([
  '2025-03-14',
  '2025/3/14',
  '2025.03.14',
  '20250314',
  '3/14/2025',
  '3-14-25',
  '14/03/2025',
  '14.3.25',
  '14-Mar-25',
  '14MAR2025',
  'March 14, 2025',
  "Mar. 14th '25",
  'Friday, March 14, 2025',
  '14th of March 2025',
  '2025年3月14日',
  '２０２５-０３-１４',
  '45730',
  '45730.75',
  '3/14/2025 2:30 PM',
  '3/14/25 0:00',
  '2025-03-14T23:30:00-08:00',
])('%s is March 14', async text => {
  expect((await firstRecord(app, { Date: text })).date).toBe('2025-03-14');
});

test('a two-digit year long ahead is in the last century', async () => {
  expect((await firstRecord(app, { Date: '3/14/98' })).date).toBe('1998-03-14');
});

test('a later row settles the order of day and month, and the decimal mark', async () => {
  const file =
    'Date;Cost;Property;Room;Pest\n06/02/2025;23,07;A;Attic;Ants\n25/02/2025;1.200;A;Attic;Ants';
  expect((await previewOf(app, file)).records).toMatchObject([
    { date: '2025-02-06', cost: { cents: 2307 } },
    { date: '2025-02-25', cost: { cents: 120_000 } },
  ]);
});

test('so does another column of dates', async () => {
  expect((await firstRecord(app, { Date: '06/02/2025', 'Next due': '20/02/2025' })).date).toBe(
    '2025-02-06',
  );
});

test.each([
  ['Date (DD/MM/YYYY)', '2025-02-06'],
  ['Date (m/d/yy)', '2025-06-02'],
])('so does the header %s', async (header, date) => {
  const file = `${header},Property,Room,Pest\n06/02/2025,A,Attic,Ants`;
  expect((await previewOf(app, file)).records).toMatchObject([{ date }]);
});

test.each([
  ['no date shows the order', ['06/02/2025', '01/03/2025']],
  ['dates contradict one another', ['06/02/2025', '25/02/2025', '02/26/2025']],
])('asks when %s', async (_, dates) => {
  const file = csvOf(...dates.map(date => ({ Date: date })));
  const asked = await previewOf(app, file);
  expect(asked.questions).toEqual([
    {
      topic: 'dates',
      text: '06/02/2025',
      readings: { american: '2025-06-02', european: '2025-02-06' },
    },
  ]);
  expect(asked.problems[0]).toEqual(about(2, 'ambiguous'));

  const answered = await previewOf(app, file, { answers: { dates: 'european' } });
  expect(answered.problems).toEqual([]);
  expect(answered.records[0].date).toBe('2025-02-06');
});

test('says that a treatment does not keep its time', async () => {
  const { leftOut } = await previewOf(
    app,
    csvOf({ Date: '3/14/2025 0:00' }, { Date: '3/15/2025 9:30' }),
  );
  expect(leftOut).toEqual([about(3, 'keeps only its day')]);
});

test.each([
  [{ Date: '3/14/2025 9:04 pm' }, '2025-03-14T21:04'],
  [{ Date: '45730.5' }, '2025-03-14T12:00'],
  [{ Time: '12:15 AM' }, '2025-01-15T00:15'],
  [{ Time: '7pm' }, '2025-01-15T19:00'],
  [{}, '2025-01-15'],
])('a sighting with %j is seen at %s', async (cells, seenAt) => {
  expect(await firstRecord(app, { ...cells, 'How many': '1,200' })).toMatchObject({
    seenAt,
    count: 1200,
  });
});
