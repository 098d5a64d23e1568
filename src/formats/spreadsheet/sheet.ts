import { formatCount } from '../../domain/text';
import { IMPORT_LIMITS } from './limits';

/** Only a workbook has numbers and dates. A date's UTC fields are what the cell shows. */
export type Cell = string | number | Date;

export interface Row {
  /** The file's own line or row number, from 1. */
  line: number;
  cells: Cell[];
  /** Why its cells cannot be trusted. */
  fault?: string;
}

export interface Sheet {
  /** Empty unless the file has sheets. */
  name: string;
  /** Absent in a workbook. */
  separator?: string;
  /** Without the empty ones. */
  rows: Row[];
}

/** The message names the cause and the fix. */
export class UnreadableFile extends Error {}

export function overLimit(limit: 'rows' | 'columns'): UnreadableFile {
  const fix = limit === 'rows' ? 'Split it into smaller files' : 'Delete those you do not need';
  return new UnreadableFile(
    `This file has more than ${formatCount(IMPORT_LIMITS[limit])} ${limit}. ${fix}.`,
  );
}

export const isFilled = (cell: Cell | undefined): cell is Cell =>
  typeof cell === 'string' ? cell.trim() !== '' : cell !== undefined;

const SECOND_MS = 1000;

/** A date becomes `2027-01-09`, `2027-01-09 21:04` or, in a cell with only a time, `21:04`. */
export function textOf(cell: Cell = ''): string {
  if (typeof cell === 'string') return cell;
  // Spreadsheets keep 15 digits. The rest is noise from binary fractions.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  const rounded = new Date(Math.round(cell.getTime() / SECOND_MS) * SECOND_MS);
  if (Number.isNaN(rounded.getTime())) return '#NUM!';
  const moment = rounded.toISOString().slice(0, 16).replace('T', ' ');
  return rounded.getUTCFullYear() < 1900 ? moment.slice(11) : moment.replace(' 00:00', '');
}

const EXCERPT_LENGTH = 80;

/** Short enough to quote in a message. */
export function excerpt(text: string): string {
  const start = [
    ...text
      .trim()
      .slice(0, 2 * EXCERPT_LENGTH + 1)
      .replace(/\s+/g, ' '),
  ];
  return start.slice(0, EXCERPT_LENGTH).join('') + (start.length > EXCERPT_LENGTH ? '…' : '');
}
