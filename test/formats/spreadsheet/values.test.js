import { about, csvOf, firstRecord, previewOf } from '../../support/spreadsheets';
import { startApp } from '../../support/testApp';

let app;
beforeAll(async () => {
  app = await startApp();
});

describe('costs', () => {
  test.each([
    ['9,99', 999, 'USD'],
    ['19.99', 1999, 'USD'],
    ['1.234,56', 123_456, 'USD'],
    ['$1,234.56', 123_456, 'USD'],
    ['1,234', 123_400, 'USD'],
    [' $ 1,234.50 ', 123_450, 'USD'],
    [' $ -   ', 0, 'USD'],
    ['Free', 0, 'USD'],
    ['85 dollars', 8500, 'USD'],
    ['8.5E+01', 8500, 'USD'],
    ['€23,07', 2307, 'EUR'],
    ['1\u00a0234,5 €', 123_450, 'EUR'],
    ['85,- EUR', 8500, 'EUR'],
    ['$85 CAD', 8500, 'CAD'],
    ['1500 yen', 1500, 'JPY'],
  ])('%j is %d in %s', async (text, cents, currency) => {
    expect((await firstRecord(app, { Cost: text })).cost).toEqual({ cents, currency });
  });

  test('the currency can come from a column, the header or the user', async () => {
    expect((await firstRecord(app, { Cost: '$5', Currency: 'cad' })).cost.currency).toBe('CAD');
    expect((await firstRecord(app, { 'Cost (£)': '5' })).cost.currency).toBe('GBP');
    const { records } = await previewOf(app, csvOf({ Cost: '5' }), { currency: 'CHF' });
    expect(records[0].cost.currency).toBe('CHF');
  });

  test.each([
    ['€23,07', '$1,200'],
    ['$12.50', '€1.200'],
  ])('%s in one row does not turn %s into 1.20', async (other, text) => {
    const { problems } = await previewOf(app, csvOf({ Cost: other }, { Cost: text }));
    expect(problems).toEqual([about(3, text)]);
  });

  test('the user can say that a third decimal of 0 is padding', async () => {
    const answers = { numbers: 'american' };
    const { records } = await previewOf(app, csvOf({ Cost: '19.990' }), { answers });
    expect(records[0].cost.cents).toBe(1999);
  });

  test('1.234 is a thousand and more on a German phone, and a question on an American one', async () => {
    const german = await startApp({ locale: { decimalSeparator: ',', currency: 'EUR' } });
    const file = csvOf({ Cost: '1.234' });
    expect((await previewOf(german, file)).records[0].cost).toEqual({
      cents: 123_400,
      currency: 'EUR',
    });
    expect(await previewOf(app, file)).toMatchObject({
      records: [],
      questions: [{ topic: 'numbers' }],
    });
  });
});

describe('products', () => {
  test.each([
    [{ Quantity: '2 oz' }, 2, 'oz'],
    [{ Quantity: '0,5L' }, 0.5, 'L'],
    [{ Quantity: '1 1/2 fl. oz.' }, 1.5, 'fl. oz.'],
    [{ Quantity: '1½ gal' }, 1.5, 'gal'],
    [{ Quantity: '1/3 cup' }, 0.333333, 'cup'],
    [{ Quantity: '1,500 ml', Date: '3/14/2025' }, 1500, 'ml'],
    [{ Quantity: '1.125' }, 1.125, null],
    [{ 'Qty (ml)': '30' }, 30, 'ml'],
    [{ Quantity: '2 lbs', Unit: 'lb' }, 2, 'lb'],
  ])('%j', async (cells, quantity, unit) => {
    expect((await firstRecord(app, cells)).products).toMatchObject([{ quantity, unit }]);
  });

  test('a quantity of 1,250 is asked about, and is never put in the notes instead', async () => {
    const file = csvOf({ Quantity: '1,250' });
    const asked = await previewOf(app, file, { keepsUnreadInNotes: true });
    expect(asked).toMatchObject({ records: [], questions: [{ topic: 'numbers' }] });
    const { records } = await previewOf(app, file, { answers: { numbers: 'european' } });
    expect(records[0].products[0].quantity).toBe(1.25);
  });

  test.each(['  1234-56 ', '00123', '10-12', 'N/A'])(
    'the registration number %j is kept as it is',
    async text => {
      expect((await firstRecord(app, { 'EPA Reg No': text })).products[0].registrationNo).toBe(
        text,
      );
    },
  );

  test('numbered columns make several products', async () => {
    const { products } = await firstRecord(app, {
      'Product 1': 'Gel',
      'Product 2': 'Dust',
      'EPA # 2': '="0012"',
    });
    expect(products).toMatchObject([
      { product: 'Gel', registrationNo: null },
      { product: 'Dust', registrationNo: '0012' },
    ]);
  });
});

describe('repeats', () => {
  test.each([
    ['quarterly', 3, 'months'],
    ['Yearly', 12, 'months'],
    ['semi-annual', 6, 'months'],
    ['18 months', 18, 'months'],
    ['every 3 months', 3, 'months'],
    ['Every six weeks', 6, 'weeks'],
    ['every other month', 2, 'months'],
    ['5 years', 60, 'months'],
    ['1.5 yrs', 18, 'months'],
    ['twice a year', 6, 'months'],
    ['4x/year', 3, 'months'],
    ['once a month', 1, 'months'],
    ['14 days', 14, 'days'],
    ['90-day', 90, 'days'],
  ])('%s', async (text, count, unit) => {
    expect((await firstRecord(app, { Repeat: text })).interval).toEqual({ count, unit });
  });

  test('a header can give the unit', async () => {
    expect((await firstRecord(app, { 'Interval (weeks)': '2' })).nextDueDate).toBe('2025-01-29');
  });

  test('a due date alone becomes an interval', async () => {
    expect((await firstRecord(app, { 'Next due': '2025-04-15' })).interval).toEqual({
      count: 3,
      unit: 'months',
    });
    expect((await firstRecord(app, { 'Next due': '2025-01-25' })).interval).toEqual({
      count: 10,
      unit: 'days',
    });
  });

  test('a due date that contradicts the interval is kept in the notes, and reported', async () => {
    const { records, changes } = await previewOf(
      app,
      csvOf({ Repeat: 'monthly', Due: '2025-02-20' }),
    );
    expect(records).toMatchObject([{ nextDueDate: '2025-02-15', notes: 'Due: 2025-02-20' }]);
    expect(changes).toEqual([about(2, 'kept in the notes')]);
  });
});

test.each([
  ['Kitchen, Bathroom', ['Kitchen', 'Bathroom']],
  ['KITCHEN; attic;', ['Kitchen', 'Attic']],
  ['Kitchen & crawlspace', ['Kitchen', 'Crawl space']],
  ['Attic, Shed, and Garage', ['Attic', 'Shed', 'Garage']],
  ['Bedroom (north, upstairs), Attic', ['Bedroom (north, upstairs)', 'Attic']],
  ['Washer/dryer closet', ['Washer/dryer closet']],
  ['"Shed, north"; shed; Shed', ['Shed, north', 'Shed']],
])('the rooms %j', async (text, names) => {
  expect((await firstRecord(app, { Room: text })).roomNames).toEqual(names);
});

test.each([
  ['termite', 'Termites'],
  ['BEDBUGS', 'Bed bugs'],
  ['Mouse', 'Mice'],
  ['Silverfish', 'Silverfish'],
])('the pest %j is %s', async (text, pestType) => {
  expect((await firstRecord(app, { Pest: text })).pestType).toBe(pestType);
});

test.each(['N/A', 'n/a', '-', '—', ' '])('%j stands for no value', async text => {
  const record = await firstRecord(app, {
    Product: text,
    Quantity: text,
    Cost: text,
    Repeat: text,
    Notes: text,
  });
  expect(record).toMatchObject({ products: [], cost: null, interval: null, notes: null });
});

test.each([
  ['Date', '2/30/2025'],
  ['Date', 'March 2025'],
  ['Date', '14-Mar'],
  ['Date', '2025'],
  ['Date', '3/14/2025?'],
  ['Date', '3/14/2025 - 3/16/2025'],
  ['Cost', '(45.00)'],
  ['Cost', '-$45'],
  ['Cost', '45.00-'],
  ['Cost', '80-100'],
  ['Cost', '2k'],
  ['Cost', '0.125'],
  ['Cost', '#REF!'],
  ['Cost', '2000000'],
  ['Quantity', '0'],
  ['Quantity', '2-3 oz'],
  ['Quantity', 'about 2'],
  ['Quantity', '2 x 30 g'],
  ['Repeat', 'bimonthly'],
  ['Repeat', '3'],
  ['Repeat', '1.5 months'],
  ['Repeat', '21 years'],
  ['Repeat', 'spring'],
])('%s %j is a problem that quotes it', async (header, text) => {
  const { records, problems } = await previewOf(app, csvOf({}, { [header]: text }));
  expect(records).toHaveLength(1);
  expect(problems).toEqual([about(3, `${header} “${text}”`)]);
});

test('unreadable optional values can be kept in the notes instead', async () => {
  const file = csvOf({ Cost: 'included', Repeat: 'spring', Notes: 'Back door' }, { Date: 'May' });
  const { records, problems, changes } = await previewOf(app, file, { keepsUnreadInNotes: true });
  expect(records).toMatchObject([
    { cost: null, notes: 'Back door\nCost: included\nRepeat: spring' },
  ]);
  expect(changes).toEqual([about(2, 'Cost “included”')]);
  expect(problems).toEqual([about(3, 'Date “May”')]);
});

test('a column of cents is not read as dollars', async () => {
  const { records, problems } = await previewOf(app, csvOf({ 'Cost (cents)': '1999' }));
  expect([records, problems]).toEqual([[], [about(2, 'Its column is in cents')]]);
});
