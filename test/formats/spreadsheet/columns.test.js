import { withField, withType } from '../../../src/domain/importing/choices';
import { about, csvOf, pick, previewOf } from '../../support/spreadsheets';
import { startApp } from '../../support/testApp';

let app;
beforeAll(async () => {
  app = await startApp();
});

const matchOf = async (content, name) => (await pick(app, content, name)).choices.tables[0];

test.each([
  [
    'Date of Service,Address,Area Treated,Target Pest,Chemical,EPA Reg. #',
    '1/15/25,A,Attic,Mice,Gel,1-2',
    'date property room pest product registrationNo',
  ],
  [
    'treatment_date,propertyName,Room(s),PEST TYPE ,Price USD',
    '1/15/25,A,Attic,Mice,5',
    'date property room pest cost',
  ],
  ['Date,Unit,Qty,Unit', '1/15/25,2B,3,oz', 'date apartment quantity unit'],
  ['Date,Unit,Notes,Quantity', '1/15/25,tubes,,3', 'date unit notes quantity'],
  ['Date,Unit,Pest', '1/15/25,Garden,Mice', 'date apartment pest'],
  ['Date,Product,Unit', '1/15/25,Gel,syringe', 'date product unit'],
  ['Unit,Date,Product', 'grams,1/15/25,Gel', 'unit date product'],
  ['Date,Unit,Room', '1/15/25,Flat 2,Attic', 'date apartment room'],
  ['Date,Unit,Pest,Qty,Unit', '1/15/25,Rear,Mice,3,oz', 'date apartment pest quantity unit'],
  ['Date,Material Applied,Amt Applied', '1/15/25,Gel,2', 'date product quantity'],
  ['Date,Unit,Quantity', '1/15/25,m2,40', 'date unit quantity'],
  ['Date,Pest,Amount', '1/15/25,Mice,$85', 'date pest cost'],
  ['Date,Amount,Price', '1/15/25,2,85', 'date quantity cost'],
  ['Date,Location,Room', '1/15/25,Cabin,Attic', 'date property room'],
  ['Date,Property,Location', '1/15/25,Cabin,Shed', 'date property room'],
  ['Day,Date,Type,Status,Paid', 'Mon,1/15/25,Spray,Invoiced,Yes', '- date - - -'],
  ['Timestamp,Where did you see it?,What pest?', '1/15/25 9:00,Hall,Roach', 'date room pest'],
  ['45001,1/15/25,Kitchen,Ants', '45002,1/16/25,Attic,Mice', '- date room pest'],
])('matches %s', async (header, row, expected) => {
  const { fields } = await matchOf(`${header}\n${row}`);
  expect(fields.map(field => field ?? '-').join(' ')).toBe(expected);
});

test('each apartment becomes a property', async () => {
  const { records } = await previewOf(app, csvOf({ Unit: '2B' }, { Unit: 'Apt 3' }, { Unit: '' }));
  expect(records.map(record => record.propertyName)).toEqual([
    'Sample house, Unit 2B',
    'Sample house, Apt 3',
    'Sample house',
  ]);
});

test('an unknown column is listed as left out, and can be kept in the notes', async () => {
  const file = csvOf({ Invoice: 'A-17', Notes: 'Back door' });
  expect((await previewOf(app, file)).leftOut).toEqual([about(1, '“Invoice”')]);

  const table = withField(await matchOf(file), 4, 'notes');
  expect(await previewOf(app, file, { table })).toMatchObject({
    leftOut: [],
    records: [{ notes: 'Invoice: A-17\nBack door' }],
  });
});

test('matching a column takes its field from the column that had it', async () => {
  const match = await matchOf(csvOf({ Billed: '2025-02-01' }));
  expect(withField(match, 4, 'date').fields).toEqual([null, 'property', 'room', 'pest', 'date']);
});

test('given values stand in for missing columns and empty cells', async () => {
  const file = 'Date,Pest\n2025-01-15,Mice\n2025-01-16,';
  expect((await previewOf(app, file)).problems).toEqual([
    about(2, 'no property, no room'),
    about(3, 'no pest'),
  ]);

  const given = { property: 'Cabin', room: 'Exterior', pest: 'Ants' };
  expect((await previewOf(app, file, { table: { given } })).records).toMatchObject([
    { propertyName: 'Cabin', roomNames: ['Exterior'], pestType: 'Mice' },
    { propertyName: 'Cabin', pestType: 'Ants' },
  ]);
});

test('ditto marks repeat the cell above, and empty cells do if the user says so', async () => {
  const file = csvOf(
    { Property: 'Cabin' },
    { Property: '"', Pest: 'same' },
    { Date: '', Property: '' },
  );
  const cabin = { date: '2025-01-15', propertyName: 'Cabin', pestType: 'Ants' };
  expect((await previewOf(app, file)).records).toMatchObject([cabin, cabin]);
  expect((await previewOf(app, file, { table: { fillsDown: true } })).records).toMatchObject([
    cabin,
    cabin,
    cabin,
  ]);
});

test('rows under a second header are read by that header', async () => {
  const { records } = await previewOf(
    app,
    `${csvOf({})}\n\nPest,Room,Property,Date\nMice,Attic,Cabin,2026-01-15`,
  );
  expect(records[1]).toMatchObject({ pestType: 'Mice', propertyName: 'Cabin', date: '2026-01-15' });
});

describe('sightings', () => {
  test('are known by their columns or by the file’s name', async () => {
    expect((await matchOf(csvOf({ Evidence: 'droppings' }))).type).toBe('sighting');
    expect((await matchOf(csvOf({ Time: '11:30 pm' }))).type).toBe('sighting');
    expect((await matchOf(csvOf({}), 'Sightings 2025.csv')).type).toBe('sighting');
    expect((await matchOf(csvOf({ Cost: 5 }), 'Sightings and sprays.csv')).type).toBe('treatment');
  });

  test('take a quantity as their count, and leave out a treatment’s columns', async () => {
    const file = csvOf({ Qty: 3, Cost: 5 });
    const { records, leftOut } = await previewOf(app, file, {
      table: withType(await matchOf(file), 'sighting'),
    });
    expect(records).toMatchObject([{ type: 'sighting', count: 3 }]);
    expect(leftOut).toEqual([about(1, '“Cost”')]);
  });

  test('can share a table with treatments, and lose none of their cells', async () => {
    const file = csvOf(
      { Type: 'Treatment', Cost: 5 },
      { Type: 'sighting', Cost: 6 },
      { Type: 'Inspection' },
    );
    const { records, problems } = await previewOf(app, file);
    expect(records).toMatchObject([
      { cost: { cents: 500 } },
      { type: 'sighting', note: 'Cost: 6' },
    ]);
    expect(problems).toEqual([about(4, 'Only treatments and sightings')]);
  });

  test('obey their form’s rules', async () => {
    const file = csvOf({ Notes: 'x'.repeat(201) }, { Date: '2030-01-01' });
    const { problems } = await previewOf(app, file, { name: 'sightings.csv' });
    expect(problems).toEqual([about(2, '200 characters'), about(3, 'future')]);
  });
});
