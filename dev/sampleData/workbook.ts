import { strToU8, zipSync } from 'fflate';

/** `{ error: '#REF!' }` is a formula that failed. A date's UTC fields are what its cell shows. */
type Value = string | number | Date | { error: string } | null;

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const SERIAL_OF_1970 = 25_569;
const DAY_MS = 86_400_000;

const escaped = (text: string) => text.replace(/[&<>"]/g, mark => `&#${mark.charCodeAt(0)};`);

function cellXml(value: Value, address: string): string {
  if (value === null || value === '') return '';
  const cell = (attributes: string, content: string) =>
    `<c r="${address}"${attributes}>${content}</c>`;
  if (typeof value === 'number') return cell('', `<v>${value}</v>`);
  if (typeof value === 'string') {
    return cell(' t="inlineStr"', `<is><t xml:space="preserve">${escaped(value)}</t></is>`);
  }
  return value instanceof Date
    ? cell(' s="1"', `<v>${SERIAL_OF_1970 + value.getTime() / DAY_MS}</v>`)
    : cell(' t="e"', `<v>${value.error}</v>`);
}

function sheetXml(rows: Value[][]): string {
  const rowXml = (values: Value[], index: number) => {
    const cells = values.map((value, column) =>
      cellXml(value, `${String.fromCharCode(65 + column)}${index + 1}`),
    );
    return `<row r="${index + 1}">${cells.join('')}</row>`;
  };
  return `<worksheet ${MAIN}><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`;
}

/** The parts of an .xlsx file that hold its values, for sheets of up to 26 columns. */
export function workbook(sheets: Record<string, Value[][]>): Uint8Array {
  const names = Object.keys(sheets);
  const listed = names.map(
    (name, index) => `<sheet name="${escaped(name)}" sheetId="${index + 1}" r:id="r${index}"/>`,
  );
  const related = names.map(
    (_, index) =>
      `<Relationship Id="r${index}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const parts: [path: string, xml: string][] = [
    [
      'xl/workbook.xml',
      `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${listed.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${related.join('')}</Relationships>`],
    [
      'xl/styles.xml',
      `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>`,
    ],
  ];
  Object.values(sheets).forEach((rows, index) =>
    parts.push([`xl/worksheets/sheet${index}.xml`, sheetXml(rows)]),
  );
  return zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)])));
}
