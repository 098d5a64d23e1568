import { about, exported, previewOf } from '../support/spreadsheets';
import { every, startApp } from '../support/testApp';

const product = fields => ({
  product: 'Gel',
  brand: '',
  registrationNo: '',
  quantity: '',
  unit: '',
  ...fields,
});

test('a visit of several rooms and products is one row, so that costs sum rightly', async () => {
  const app = await startApp({ premium: false });
  await app.add('treatment', {
    rooms: ['Kitchen', 'Attic'],
    date: '2027-01-02',
    interval: every('monthly'),
    products: [product({ quantity: '1.5' }), product({ product: 'Dust' })],
    cost: '1,234.50',
  });
  const { text, rows } = await exported(app, 'treatment');
  expect(text).toMatch(/^\ufeffDate,Property,Room,Pest,.*\r\n.*\r\n$/);
  expect(rows).toMatchObject([
    {
      Room: 'Kitchen; Attic',
      Quantity: '1.5',
      'Product 2': 'Dust',
      Cost: '1234.50',
      Currency: 'USD',
      'Next due': '2027-02-02',
      Status: 'overdue',
      Planned: 'No',
    },
  ]);
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'January 2 stays January 2 in %s',
  async timeZone => {
    const app = await startApp({ locale: { timeZone } });
    await app.add('treatment', { date: '2027-01-02' });
    expect((await exported(app, 'treatment')).rows[0].Date).toBe('2027-01-02');
  },
);

test('a phone with decimal commas writes them, with semicolons between cells', async () => {
  const app = await startApp({ locale: { decimalSeparator: ',', currency: 'EUR' } });
  await app.add('treatment', { cost: '23,07' });
  expect((await exported(app, 'treatment')).text).toContain(';"23,07";EUR;');
});

test('one property’s file has its name, and only its records', async () => {
  const app = await startApp();
  await app.add('sighting');
  const propertyId = await app.addProperty('Unit 2/B');
  await app.add('sighting', { count: '3' });
  const { path, rows } = await exported(app, 'sighting', propertyId);
  expect(path).toMatch(/\/Sightings-Unit-2-B-2027-03-27\.csv$/);
  expect(rows).toMatchObject([{ Property: 'Unit 2/B', Time: '08:00', 'How many': '3' }]);
});

test('text that a spreadsheet would run or rewrite gets an apostrophe, and other text does not', async () => {
  const guarded = [
    '=1+1',
    '+1',
    '-A1',
    '@SUM(A1)',
    ' =1',
    '\tx',
    "'=1",
    '10-12',
    '2724-11',
    '00123',
    '1E5',
    '1234567890123456',
  ];
  const plain = ['100-1498', '  1234-56 ', '12455', "'tis", 'a;=1+1'];
  const app = await startApp();
  for (const registrationNo of [...guarded, ...plain]) {
    await app.add('treatment', { products: [product({ registrationNo })] });
  }
  const { text, rows } = await exported(app, 'treatment');
  expect(rows.map(row => row['EPA Reg No'])).toEqual([
    ...guarded.map(each => `'${each}`),
    ...plain,
  ]);
  expect(text).toContain('"a;=1+1"');
});

test.each([
  [
    'contract',
    { cost: '300', phone: '+1 555 0100' },
    {
      'Expiry date': '2027-12-31',
      Cost: '300.00',
      Status: 'active',
      'Company phone': "'+1 555 0100",
    },
  ],
  [
    'inspection',
    { interval: every('annual'), stationsChecked: '0' },
    { Finding: 'Nothing found', 'Bait stations checked': '0', Status: 'scheduled' },
  ],
  [
    'notice',
    { message: '=HYPERLINK("x")' },
    { How: 'E-mail', 'What was said': `'=HYPERLINK("x")`, Status: 'unanswered' },
  ],
])('each %s is exported, and never comes back as a treatment', async (type, fields, cells) => {
  const app = await startApp();
  await app.add(type, fields);
  const { text, rows } = await exported(app, type);
  expect(rows).toMatchObject([cells]);
  expect((await previewOf(app, text)).problems).toEqual([
    about(2, 'Only treatments and sightings'),
  ]);
});
