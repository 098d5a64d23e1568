import { legacyHookDecode as decode } from '@exodus/bytes/encoding-lite.js';
import type { Job } from '../../../domain/progress';
import { IMPORT_LIMITS } from '../limits';
import { overLimit, UnreadableFile, type Sheet } from '../sheet';
import { readCsv } from './readCsv';
import { readXlsx } from './readXlsx';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_OR_LOCKED_WORKBOOK = [0xd0, 0xcf, 0x11, 0xe0];
const OTHER_DOCUMENT = /^(\s*(%PDF|<[!?a-z]|\{|\[\s*\{)|(.*\n)?.?\0|.*\0)/i;

async function readByContent(bytes: Uint8Array, job: Job): Promise<Sheet[]> {
  const startsWith = (mark: number[]) => mark.every((byte, index) => bytes[index] === byte);
  if (startsWith(ZIP)) return readXlsx(bytes, job);
  if (startsWith(OLD_OR_LOCKED_WORKBOOK)) {
    throw new UnreadableFile(
      'This is an older .xls workbook, or it has a password. Save it as .xlsx, with no password.',
    );
  }
  // The Encoding Standard's "decode": UTF-8, or the UTF-16 that a byte order mark announces.
  const text = decode(bytes);
  if (OTHER_DOCUMENT.test(text.slice(0, 1000))) {
    throw new UnreadableFile(
      'This is not a spreadsheet, or its text encoding is not UTF-8. Save it as “CSV UTF-8” or as .xlsx.',
    );
  }
  return [await readCsv(text, job)];
}

/** Goes by the bytes, because a file's name often says nothing or the wrong thing. */
export async function readSheets(bytes: Uint8Array, job: Job): Promise<Sheet[]> {
  const sheets = (await readByContent(bytes, job)).filter(sheet => sheet.rows.length > 0);
  const rows = sheets.flatMap(sheet => sheet.rows);
  if (rows.length === 0) throw new UnreadableFile('This file is empty. Choose another.');
  if (rows.length > IMPORT_LIMITS.rows) throw overLimit('rows');
  return sheets;
}
