import type { Day } from '../../../domain/day';
import { isSameHeader, type Table } from '../columns/findTables';
import { isFilled, textOf, type Row } from '../sheet';
import { dayReadings, resemblesDate } from '../values/dates';
import { hasValue } from '../values/text';
import { indexesOf, type Layout } from './layout';

const TOTAL = /^\W*(grand |sub-? ?)?totals?\b|\b(sub)?totals?\W*$|^(sum|summe|gesamt|average)\b/i;
const LABEL = /:\s*$/;
const AMOUNT = /^\W*(\p{L}{3} ?)?\d[\d\s.,'’]*(\W*|\p{L}{3})$/u;

/** Gives a function that says why a row is no record, if it is none: a total, say, or a footnote. */
export function nonRecordFinder({ header, rows }: Table, layout: Layout, today: Day) {
  const numberIndexes = indexesOf(layout, ['cost', 'quantity']);
  // A total such as 25000 would pass for a date's serial number.
  const hasDate = ({ cells }: Row) =>
    cells.some((cell, index) => !numberIndexes.includes(index) && resemblesDate(cell));
  /** A note such as "Last updated 3/4/2025" has a date too, but is short and starts with words. */
  const isDated = (row: Row) => {
    const filled = row.cells.filter(isFilled).map(textOf);
    const isDay = (text: string) => Object.values(dayReadings(text, today)).some(Boolean);
    if (!hasDate(row) || (filled.length === 2 && LABEL.test(filled[0] ?? ''))) return false;
    return filled.length > 2 || /^\s*\d/.test(filled.join()) || filled.some(isDay);
  };
  const lastRecordLine = [...rows].reverse().find(isDated)?.line ?? Infinity;
  const [pestIndex = -1] = indexesOf(layout, ['pest']);

  return (row: Row): string | undefined => {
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
    const isProse =
      texts.length <= 3 && row.cells.slice(1).every(cell => /^( |$)/.test(textOf(cell)));
    const isLabeled = texts.length === 2 && LABEL.test(texts[0] ?? '');
    return isBelow && (texts.length === 1 || isProse || isLabeled)
      ? 'A note below the table.'
      : undefined;
  };
}
