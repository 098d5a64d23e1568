import type { TableChoices } from '../../domain/importing/choices';
import { parsed, refused, type Parsed } from '../../domain/parsed';
import type { Job } from '../../domain/progress';
import { findTables, type Table } from './columns/findTables';
import { matchColumns } from './columns/matchColumns';
import { readSheets } from './file/readSheets';
import { UnreadableFile } from './sheet';

/** As opposed to a cover sheet, a summary, a list of contacts or records of another kind. */
function isLog({ name }: Table, { fields }: TableChoices): boolean {
  const saysWhatHappened = (['pest', 'room', 'product'] as const).some(field =>
    fields.includes(field),
  );
  return (
    fields.includes('date') && saysWhatHappened && !/^(inspection|contract|notice)s?$/i.test(name)
  );
}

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

    const proposed = tables.map(table => {
      const match = matchColumns(table, tables.length === 1 ? fileName : '');
      return { ...match, included: isLog(table, match) };
    });
    const hasLog = proposed.some(match => match.included);
    const matches = hasLog ? proposed : proposed.map(match => ({ ...match, included: true }));
    const named = sheets.length > 1 ? tables : tables.map(table => ({ ...table, name: '' }));
    return parsed({ tables: named, matches });
  } catch (error) {
    if (error instanceof UnreadableFile) return refused(error.message);
    throw error;
  }
}
