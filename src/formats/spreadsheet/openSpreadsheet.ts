import type { TableChoices } from '../../domain/importing/choices';
import { parsed, refused, type Parsed } from '../../domain/parsed';
import type { Job } from '../../domain/progress';
import { findTables, hasDate, type Table } from './columns/findTables';
import { matchColumns } from './columns/matchColumns';
import { readSheets } from './file/readSheets';
import { UnreadableFile } from './sheet';

/** Finds a file's tables and matches their columns, or says why the file cannot be read. */
export async function openSpreadsheet(
  bytes: Uint8Array,
  fileName: string,
  job: Job,
): Promise<Parsed<{ tables: Table[]; matches: TableChoices[] }>> {
  try {
    const sheets = await readSheets(bytes, job);
    const tables = sheets.flatMap(findTables).filter(table => table.rows.length > 0);
    if (tables.length === 0) return refused('This file has a header but no rows under it.');

    // Beside a log, a table without dates is a summary or a list of contacts.
    const logs = tables.filter(table => table.rows.some(hasDate));
    const matches = tables.map(table => ({
      ...matchColumns(table, tables.length === 1 ? fileName : ''),
      included: logs.length === 0 || logs.includes(table),
    }));
    const named = sheets.length > 1 ? tables : tables.map(table => ({ ...table, name: '' }));
    return parsed({ tables: named, matches });
  } catch (error) {
    if (error instanceof UnreadableFile) return refused(error.message);
    throw error;
  }
}
