import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { workbook } from '../../../dev/sampleData/workbook';
import { IMPORT_LIMITS, MEGABYTE } from '../../../src/formats/spreadsheet/limits';
import { about, csvOf, linesOf, pick, previewOf } from '../../support/spreadsheets';
import { startApp } from '../../support/testApp';

let app;
beforeAll(async () => {
  app = await startApp();
});

const HEADER = ['Date', 'Property', 'Room', 'Pest', 'Cost', 'Notes'];
const ROWS = [
  HEADER,
  ['2025-01-15', 'Sample house', 'Baño', 'Ants', '85.50', 'Sink, 6" gap'],
  ['2025-02-20', 'Sample house', 'Attic', 'Mice', '120', 'Кухня 厨房'],
];
const written = options => Papa.unparse(ROWS, { newline: '\n', ...options });
const CLEAN = written();
const [HEAD, FIRST, SECOND] = CLEAN.split('\n');
const lines = (...texts) => texts.join('\n');

test.each([
  ['a byte order mark', `\ufeff${CLEAN}`],
  ['Unicode text', Buffer.from(`\ufeff${written({ delimiter: '\t' })}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16()],
  ['semicolons', written({ delimiter: ';' })],
  ['bars', written({ delimiter: '|' })],
  ['a sep= line', `sep=;\r\n${written({ delimiter: ';', newline: '\r\n' })}`],
  ['a space after each comma', written({ delimiter: ', ' })],
  ['every cell quoted', written({ quotes: true })],
  ['mixed line ends', `${HEAD}\r${FIRST}\r\n${SECOND}\n\n`],
  ['empty columns and rows', lines(`,${HEAD},,`, `,${FIRST},,`, ',,,', '  ', `,${SECOND},,,,`)],
  ['headers in capitals', lines(HEAD.toUpperCase(), FIRST, SECOND)],
  ['group names above the header', lines('When,Where,,Problem,Price,', CLEAN)],
  ['a workbook', workbook({ Log: ROWS })],
])('reads %s as it reads a clean file', async (_, content) => {
  const { records, problems } = await previewOf(app, content);
  expect(problems).toEqual([]);
  expect(records).toMatchObject([
    { date: '2025-01-15', roomNames: ['Baño'], cost: { cents: 8550 }, notes: 'Sink, 6" gap' },
    { date: '2025-02-20', pestType: 'Mice', cost: { cents: 12_000 }, notes: 'Кухня 厨房' },
  ]);
});

test('lists titles, repeated headers, totals and footnotes as left out', async () => {
  const file = lines(
    'Pest log; 2025; all units',
    '',
    HEAD,
    FIRST,
    'January total,,,,85.50',
    HEAD,
    SECOND,
    ',,,,$205.50',
    'Call first, the gate sticks',
    'Last updated 3/14/2025',
    'Printed:,3/15/2025',
  );
  const { records, problems, leftOut } = await previewOf(app, file);
  expect([records.length, problems]).toEqual([2, []]);
  expect(linesOf(leftOut)).toEqual([1, 5, 6, 8, 9, 10, 11]);
});

test('a total of five digits is not taken for a date', async () => {
  expect(await previewOf(app, lines(CLEAN, 'Total,,,,25310.50,'))).toMatchObject({
    problems: [],
    leftOut: [about(4, 'Totals')],
  });
});

test('a last row with spaces after its commas and a bad date is no footnote', async () => {
  const { problems } = await previewOf(app, lines(CLEAN, 'last week, Cabin, Attic, Rats'));
  expect(problems).toEqual([about(4, 'last week')]);
});

test('a row without a date is a problem, even if it mentions a total', async () => {
  const { problems } = await previewOf(
    app,
    lines(HEAD, 'Back building', FIRST, ',,,Fleas,20,Total release fogger'),
  );
  expect(problems).toEqual([about(2, 'no property'), about(4, 'no date')]);
});

test('line numbers are the file’s own, after a sep= line and cells of many lines', async () => {
  const long = 'A line of a long note.\n'.repeat(400).trim();
  const { records, problems } = await previewOf(
    app,
    `sep=,\n${csvOf({ Notes: long }, { Date: 'soon' })}`,
  );
  expect(records[0].notes).toBe(long);
  expect(linesOf(problems)).toEqual([403]);
});

test.each([
  ['never closes', [SECOND, SECOND]],
  ['meets a quoted cell', [SECOND, FIRST]],
  ['pairs up with an inch mark', [SECOND, '2025-03-01,Sample house,Attic,Mice,5,Gap of 2"']],
])('a quotation mark that %s costs only its own row', async (_, later) => {
  const file = lines(HEAD, '2025-01-01,Sample house,Attic,Mice,5,"Big hole', ...later);
  const { records, problems } = await previewOf(app, file);
  expect(records).toHaveLength(2);
  expect(problems).toEqual([about(2, 'quotation mark')]);
});

test('a note of two lines with a date and commas is not taken for two rows', async () => {
  const notes = 'Sprayed.\nOn 3/18/2025 saw ants in sink, tub, hall, den, and porch';
  expect((await previewOf(app, csvOf({ Notes: notes }))).records).toMatchObject([{ notes }]);
});

test('a cell may start with a quoted word', async () => {
  const file = lines(HEAD, '2025-01-01,Sample house,Attic,Mice,5,"Big" hole', SECOND);
  expect((await previewOf(app, file.replaceAll(',', '\t'))).records).toMatchObject([
    { notes: '"Big" hole' },
    { notes: 'Кухня 厨房' },
  ]);
});

test('short rows are read, and rows whose cells have slipped are not', async () => {
  const start = '2025-01-01,Sample house,Attic,Mice';
  const file = lines(CLEAN, start, `${start},5,Vent, north side`, `${start},1,234.50,`, SECOND);
  const { records, problems } = await previewOf(app, file);
  expect(records).toHaveLength(4);
  expect(problems).toEqual([about(5, 'more cells'), about(6, 'more cells')]);
});

test.each([
  '2025-01-01,Sample house,Attic,Mice,$1,200.00,',
  '2025-01-01,Sample house,Attic,Mice,$1,200.00',
  '2025-01-01,Sample house,Attic,Mice,23,07,',
  '2025-01-01,Sample house,Attic, north,Mice,,',
])('empty cells at the end do not hide the slip in %s', async row => {
  expect((await previewOf(app, lines(HEAD, row))).problems).toEqual([about(2, 'more cells')]);
});

test('a comma after every row is no slip', async () => {
  const row = '2025-01-01,Sample house,Attic,Mice,2,120.00,';
  const { records } = await previewOf(app, lines('Date,Property,Room,Pest,Qty,Cost', row, row));
  expect(records.map(record => record.cost.cents)).toEqual([12_000, 12_000]);
});

test('a row in another encoding is reported with the fix, and never garbled', async () => {
  const { records, problems } = await previewOf(
    app,
    Buffer.from(csvOf({ Room: 'Baño' }, {}), 'latin1'),
  );
  expect(records).toMatchObject([{ roomNames: ['Kitchen'] }]);
  expect(problems).toEqual([about(2, 'Save the file as “CSV UTF-8”')]);
});

describe('workbooks', () => {
  const place = ['Sample house', 101, 'Ants'];
  const day = new Date('2025-02-06');

  test('date and number cells need no question', async () => {
    const file = workbook({
      Log: [
        [],
        [...HEADER, 'Qty', 'EPA Reg No'],
        [day, ...place, 0.1 + 0.2, null, 1.234, '  1234-56 '],
        [45_730, ...place],
      ],
    });
    const { records, questions } = await previewOf(app, file);
    expect(questions).toEqual([]);
    expect(records).toMatchObject([
      {
        date: '2025-02-06',
        roomNames: ['101'],
        cost: { cents: 30 },
        products: [{ quantity: 1.234, registrationNo: '  1234-56 ' }],
      },
      { date: '2025-03-14' },
    ]);
  });

  test('a computed cost is rounded as the cell shows it, and the preview says so', async () => {
    const file = workbook({ Log: [HEADER, [day, ...place, 100 / 3], [day, ...place, 1.234]] });
    expect(await previewOf(app, file)).toMatchObject({
      records: [{ cost: { cents: 3333 } }],
      changes: [about(2, 'rounded to 33.33')],
      problems: [about(3, '2 decimals')],
    });
  });

  test('failed formulas, negative costs and registration numbers that became dates are problems', async () => {
    const file = workbook({
      Log: [
        [...HEADER, 'EPA Reg No'],
        [day, ...place, { error: '#REF!' }],
        [],
        [day, ...place, 5, null, new Date('2025-10-12')],
        [day, ...place, -5],
      ],
    });
    expect((await previewOf(app, file)).problems).toEqual([
      about(2, '#REF!'),
      about(4, 'turned it into a date'),
      about(5, '0 or more'),
    ]);
  });

  test('every sheet that is a log is read, and the others are listed', async () => {
    const file = workbook({
      Contacts: [
        ['Company', 'Customer since'],
        ['Sample Pest Co.', day],
      ],
      Visits: ROWS,
      Sightings: [
        ['Date', 'Property', 'Room', 'Pest', 'Time'],
        [day, ...place, new Date('1899-12-30T08:20Z')],
        ['never', ...place],
      ],
    });
    const { records, problems, leftOut } = await previewOf(app, file);
    expect(records).toMatchObject([
      { type: 'treatment' },
      { type: 'treatment' },
      { seenAt: '2025-02-06T08:20' },
    ]);
    expect(problems).toMatchObject([{ sheet: 'Sightings', line: 3 }]);
    expect(leftOut).toMatchObject([{ sheet: 'Contacts' }]);
  });
});

function claimingHugeSheet() {
  const bytes = Buffer.from(zipSync({ 'xl/sharedStrings.xml': strToU8('<sst/>') }, { level: 0 }));
  const unpackedSizeAt = bytes.lastIndexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(IMPORT_LIMITS.unpackedMegabytes * MEGABYTE + 1, unpackedSizeAt);
  return bytes;
}

test.each([
  ['an empty file', () => '\n\n', 'empty'],
  ['a header alone', () => HEAD, 'no rows'],
  ['a PDF', () => '%PDF-1.7\n1 0 obj', 'not a spreadsheet'],
  ['UTF-16 without its mark', () => Buffer.from(CLEAN, 'utf16le'), 'CSV UTF-8'],
  ['an .xls file', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'Save it as .xlsx'],
  ['another kind of zip', () => zipSync({ 'content.xml': strToU8('<a/>') }), 'not an .xlsx'],
  ['a workbook cut short', () => workbook({ Log: ROWS }).slice(0, 400), 'damaged'],
  ['a workbook too large to unpack', claimingHugeSheet, 'once unpacked'],
  [
    'too many bytes',
    () => Buffer.alloc(IMPORT_LIMITS.megabytes * MEGABYTE + 1),
    'larger than 30 MB',
  ],
  ['too many rows', () => 'a,b\n'.repeat(IMPORT_LIMITS.rows + 1), '60,000 rows'],
  [
    'a workbook with too many rows',
    () => workbook({ Log: Array(IMPORT_LIMITS.rows).concat([[1]]) }),
    '60,000 rows',
  ],
  ['too many columns', () => lines('a,'.repeat(201), 'b,'.repeat(201)), '200 columns'],
])('refuses %s, and names the cause', async (_, content, cause) => {
  expect(await pick(app, content())).toEqual({
    status: 'unreadable',
    message: expect.stringContaining(cause),
  });
  expect(await app.files.list('cache/imports')).toEqual([]);
});
