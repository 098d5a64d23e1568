import { maxBy } from '../../../domain/collections';
import { IMPORT_LIMITS } from '../limits';
import { excerpt, isFilled, overLimit, textOf, UnreadableFile } from '../sheet';
import type { Row, Sheet } from '../sheet';
import { resemblesDate } from '../values/dates';
import { hasValue } from '../values/text';
import { wordKey } from '../values/words';
import { countKnownHeaders, readHeader } from './headers';

export interface Column {
  /** Its place in a row's cells. */
  index: number;
  /** Its header, or else its letter. */
  name: string;
  example: string;
  hasValues: boolean;
  /** Whether some row with a date has nothing here. */
  hasGaps: boolean;
}

/** A header and the rows under it. A sheet has several where its header changes on the way down. */
export interface Table extends Sheet {
  header?: Row;
  /** Titles and the like. */
  above: Row[];
  columns: Column[];
}

const ROWS_TO_FIND_HEADER_IN = 50;

export const hasDate = (row: Row) => row.cells.some(resemblesDate);

const knownNames = (row: Row) => (hasDate(row) ? 0 : countKnownHeaders(row.cells));

export function isSameHeader(row: Row, header: Row | undefined): boolean {
  const spell = ({ cells }: Row) =>
    cells
      .map(cell => wordKey(textOf(cell)))
      .join(' ')
      .trimEnd();
  return header !== undefined && spell(row) === spell(header);
}

const width = (row: Row) => row.cells.filter(isFilled).length;

const isPlainlyHeader = (row: Row) =>
  !hasDate(row) &&
  knownNames(row) >= Math.max(3, width(row) / 2) &&
  row.cells.some(cell => readHeader(textOf(cell)).field === 'date');

/** Where no names are known, it is the fullest row above the first record, if there is one. */
function findHeader(rows: Row[]): Row | undefined {
  const top = rows.slice(0, ROWS_TO_FIND_HEADER_IN);
  const named = top.find(isPlainlyHeader) ?? maxBy(top, knownNames);
  if (named && knownNames(named) > 1) {
    // A row of group names, such as When, Where and Product, may sit just above the real ones.
    return maxBy(top.slice(top.indexOf(named)).slice(0, 2), knownNames);
  }
  const firstRecord = top.findIndex(row => hasDate(row) && width(row) > 2);
  const fullest = maxBy(firstRecord < 0 ? top : top.slice(0, firstRecord), width);
  return fullest && width(fullest) > 1 && !hasDate(fullest) ? fullest : undefined;
}

function columnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetters(Math.floor(index / 26) - 1) + letter;
}

function describeColumns(header: Row | undefined, rows: Row[]): Column[] {
  const used = new Set<number>();
  for (const { cells } of header ? [header, ...rows] : rows) {
    cells.forEach((cell, index) => !used.has(index) && isFilled(cell) && used.add(index));
  }
  // Cells past the header's end are a fault of their row, not a column.
  const indexes = [...used].filter(index => !header || index < header.cells.length);
  if (indexes.length > IMPORT_LIMITS.columns) throw overLimit('columns');
  const sound = rows.filter(row => !row.fault);
  return indexes
    .sort((a, b) => a - b)
    .map(index => {
      const first = sound.find(row => hasValue(row.cells[index]));
      return {
        index,
        name: excerpt(textOf(header?.cells[index])) || `Column ${columnLetters(index)}`,
        example: excerpt(textOf(first?.cells[index])),
        hasValues: first !== undefined,
        hasGaps: sound.some(row => !hasValue(row.cells[index]) && hasDate(row)),
      };
    });
}

export function findTables(sheet: Sheet): Table[] {
  const header = findHeader(sheet.rows);
  const start = header ? sheet.rows.indexOf(header) : 0;
  let current = { header, above: sheet.rows.slice(0, start), rows: [] as Row[] };
  const parts = [current];
  for (const row of sheet.rows.slice(header ? start + 1 : 0)) {
    if (isPlainlyHeader(row) && !isSameHeader(row, current.header)) {
      current = { header: row, above: [], rows: [] };
      parts.push(current);
    } else {
      current.rows.push(row);
    }
  }
  return parts.map(part => {
    if (part.header?.fault)
      throw new UnreadableFile(`Line ${part.header.line}: ${part.header.fault}`);
    return { ...sheet, ...part, columns: describeColumns(part.header, part.rows) };
  });
}
