import Papa from 'papaparse';
import type { Day } from '../../../domain/day';
import { formatDecimal, type DecimalSeparator } from '../../../domain/decimal';
import { formatAmount } from '../../../domain/money';
import type { NamedRecord, RecordType } from '../../../domain/records';
import { guardText } from '../values/text';
import { exportColumns, type ExportColumn, type ExportedValue } from './columns';

interface Options {
  type: RecordType;
  /** The most that any of the treatments has. */
  products: number;
  today: Day;
  decimalSeparator: DecimalSeparator;
}

/** `1.125` could be read as a thousand and more, and `1.1250` cannot. */
const unambiguous = (digits: string) => digits.replace(/^[1-9]\d{0,2}[.,]\d{3}$/, '$&0');

function writeValue(value: ExportedValue, mark: DecimalSeparator): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'string') return guardText(value);
  if (typeof value === 'number') return unambiguous(formatDecimal(value, mark));
  return 'moment' in value ? (value.moment ?? '') : unambiguous(formatAmount(value, mark));
}

/** Writes a file piece by piece: its start, then any number of batches of rows. */
export function csvWriter({ type, products, today, decimalSeparator }: Options) {
  const columns = exportColumns(products)[type] as ExportColumn[];
  const lines = (rows: string[][]) =>
    `${Papa.unparse(rows, {
      // What spreadsheets expect wherever the decimal mark is a comma.
      delimiter: decimalSeparator === ',' ? ';' : ',',
      // Opened with another separator, a bare `a;=1+1` would split, and leave a formula.
      quotes: (cell: string) => /[,;\t]/.test(cell),
    })}\r\n`;
  return {
    // Without a byte order mark, Excel does not take the file for UTF-8.
    start: new TextEncoder().encode(`\ufeff${lines([columns.map(([header]) => header)])}`),
    rows: (records: NamedRecord[]) =>
      lines(
        records.map(record =>
          columns.map(([, valueOf]) => writeValue(valueOf(record, today), decimalSeparator)),
        ),
      ),
  };
}
