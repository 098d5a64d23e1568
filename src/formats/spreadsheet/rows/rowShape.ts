import { groupBy, maxBy } from '../../../domain/collections';
import type { Day } from '../../../domain/day';
import { hasDate, isSameHeader, type Table } from '../columns/findTables';
import { isFilled, textOf, type Row } from '../sheet';
import { dayReadings } from '../values/dates';
import { hasValue } from '../values/text';
import type { Layout } from './layout';

const TOTAL = /^\W*(grand |sub-? ?)?totals?\b|\b(sub)?totals?\W*$|^(sum|summe|gesamt|average)\b/i;
const LABEL = /:\s*$/;
const AMOUNT = /^\W*(\p{L}{3} ?)?\d[\d\s.,'’]*(\W*|\p{L}{3})$/u;

/** Tells a table's records from its other rows, and from rows whose cells have slipped. */
export function rowShapes({ header, rows, separator }: Table, layout: Layout, today: Day) {
  /** A note such as "Last updated 3/4/2025" has a date too, but is short and starts with words. */
  const isDated = (row: Row) => {
    const filled = row.cells.filter(isFilled).map(textOf);
    const isDay = (text: string) => Object.values(dayReadings(text, today)).some(Boolean);
    if (!hasDate(row) || (filled.length === 2 && LABEL.test(filled[0] ?? ''))) return false;
    return filled.length > 2 || /^\s*\d/.test(filled.join()) || filled.some(isDay);
  };
  const lastRecordLine = [...rows].reverse().find(isDated)?.line ?? Infinity;
  const lengths = [...groupBy(rows, row => row.cells.length)];
  const [usualLength = 0] = maxBy(lengths, ([, alike]) => alike.length) ?? [];
  const width = header?.cells.length ?? usualLength;
  const numberSources = [...(layout.get('cost') ?? []), ...(layout.get('quantity') ?? [])];
  const pestIndex = layout.get('pest')?.[0]?.index ?? -1;

  /** As `1,234.50` is when nobody put it in quotation marks. */
  const hasSplitNumber = ({ cells }: Row) =>
    numberSources.some(({ index }) =>
      /\d,\d+(\.\d+)?$/.test(`${textOf(cells[index])},${textOf(cells[index + 1])}`),
    );

  return {
    faultOf(row: Row): string | undefined {
      const isLong = row.cells.length > Math.max(width, usualLength);
      const overflows = row.cells.slice(width).some(isFilled) || (isLong && hasSplitNumber(row));
      if (row.fault || !overflows) return row.fault;
      const mark = separator === '\t' ? 'tab' : `“${separator}”`;
      return `It has more cells than the table has columns. Put quotation marks around any value with a ${mark} in it.`;
    },

    /** Why the row is no record, if it is none. */
    reasonToSkip(row: Row): string | undefined {
      if (row.fault || isDated(row)) return undefined;
      if (isSameHeader(row, header)) return 'The header again.';
      const texts = row.cells.filter(hasValue).map(cell => textOf(cell).trim());
      if (!texts.some(text => /[\p{L}\d]/u.test(text))) return 'Nothing but marks.';

      const words = texts.filter(text => !AMOUNT.test(text));
      const pest = row.cells[pestIndex];
      const namesPest = texts.length > 1 && hasValue(pest) && !TOTAL.test(textOf(pest));
      const isBelow = row.line > lastRecordLine;
      const isTotal =
        words.length > 0 ? words.length <= 2 && words.some(word => TOTAL.test(word)) : isBelow;
      if (isTotal && !namesPest)
        return words.length > 0 ? 'Totals.' : 'Only numbers, such as totals.';
      // A sentence with commas in it arrives as a few cells that start with spaces.
      const isProse = row.cells.slice(1).every(cell => /^( |$)/.test(textOf(cell)));
      const isLabeled = texts.length === 2 && LABEL.test(texts[0] ?? '');
      return isBelow && (texts.length === 1 || isProse || isLabeled)
        ? 'A note below the table.'
        : undefined;
    },
  };
}
