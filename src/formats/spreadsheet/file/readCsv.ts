import Papa from 'papaparse';
import { pacer, type Job } from '../../../domain/progress';
import { IMPORT_LIMITS } from '../limits';
import { isFilled, overLimit, type Row, type Sheet } from '../sheet';
import { findDialect } from './dialect';

const STRAY_QUOTE =
  'A quotation mark (") opens a cell and does not close it. Remove it, or add its partner.';
const NOT_UTF8 =
  'A character cannot be read, because the file’s text encoding is not UTF-8. Save the file as “CSV UTF-8” or as .xlsx.';

// papaparse takes quadratic time over quoted text, so it gets a few lines at a time.
const STRETCH = 4096;

// Empty cells count toward no limit, as long as a spreadsheet could have written them.
const LARGEST_SHEET = { rows: 1_048_576, columns: 16_384 };

const STARTS_WITH_DATE = /^\W*\d+[-/.]\d+[-/.]\d/;

interface RawRow {
  cells: string[];
  /** The text that it was read from, with its line end. */
  source: string;
  quotes: 'paired' | 'open' | 'stray';
}

/** Two stray quotation marks can pair up, and make one cell of all the rows between them. */
function swallowsRows({ cells, source }: Omit<RawRow, 'quotes'>, separator: string): boolean {
  const lines = source.split('\n').filter(Boolean);
  if (lines.length < 2) return false;
  const rows = lines.map(line => line.split(separator));
  const dateIndex = rows[0]?.findIndex(cell => STARTS_WITH_DATE.test(cell)) ?? -1;
  return rows.every(
    row => row.length >= cells.length && STARTS_WITH_DATE.test(row[dateIndex] ?? ''),
  );
}

/** As in `"Big" hole`, from a program that never puts quotation marks around its cells. */
const quotesAreText = (cell: string) =>
  !cell.startsWith('"') || /^"[^"]+"[^"]*[^"\s]\s*$/.test(cell);

/** Stops after the first row whose quotation marks do not pair. */
function parseStretch(text: string, separator: string): RawRow[] {
  const rows: RawRow[] = [];
  let start = 0;
  Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: '\n',
    step({ data: cells, errors, meta }, parser) {
      const source = text.slice(start, meta.cursor);
      start = meta.cursor;
      const isStray =
        errors.some(error => error.code === 'InvalidQuotes') ||
        swallowsRows({ cells, source }, separator);
      const quotes = isStray ? 'stray' : errors.length > 0 ? 'open' : 'paired';
      rows.push({ cells, source, quotes });
      if (quotes !== 'paired') parser.abort();
    },
  });
  return rows;
}

export async function readCsv(fileText: string, job: Job): Promise<Sheet> {
  const { text, separator } = findDialect(fileText);
  const endOfLine = (from: number) => text.indexOf('\n', from) + 1 || text.length;
  const pace = pacer(job);
  const rows: Row[] = [];
  let offset = 0;
  let line = 1;
  let stretch = STRETCH;

  const take = (cells: string[], source: string, fault?: string) => {
    if (cells.length > LARGEST_SHEET.columns) throw overLimit('columns');
    if (cells.some(isFilled)) {
      rows.push({ line, cells, fault: source.includes('\ufffd') ? NOT_UTF8 : fault });
    }
    offset += source.length;
    line += source.split('\n').length - 1;
    stretch = STRETCH;
  };

  while (offset < text.length) {
    const end = endOfLine(offset + stretch);
    for (const { cells, source, quotes } of parseStretch(text.slice(offset, end), separator)) {
      if (quotes === 'paired') {
        take(cells, source);
      } else if (quotes === 'open' && end < text.length) {
        stretch *= 2;
      } else {
        // The line is taken alone, so that it takes no others with it.
        const firstLine = text.slice(offset, endOfLine(offset));
        const plainCells = firstLine.replace('\n', '').split(separator);
        take(plainCells, firstLine, plainCells.every(quotesAreText) ? undefined : STRAY_QUOTE);
      }
    }
    if (rows.length > IMPORT_LIMITS.rows || line > 2 * LARGEST_SHEET.rows) throw overLimit('rows');
    job.onProgress(offset / text.length);
    await pace();
  }
  return { name: '', separator, rows };
}
