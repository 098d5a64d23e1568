import { groupBy, maxBy } from '../../../domain/collections';
import type { Table } from '../columns/findTables';
import { isFilled, textOf, type Cell, type Row } from '../sheet';
import { indexesOf, type Layout } from './layout';

const WORD_FIELDS = ['notes', 'pest', 'product', 'brand', 'unit', 'technician', 'company'] as const;

/** Gives a function that reports a row whose cells an unquoted separator has pushed along. */
export function slipFinder({ header, rows, separator }: Table, layout: Layout) {
  const lengths = [...groupBy(header ? [header, ...rows] : rows, row => row.cells.length)];
  const [usualLength = 0] = maxBy(lengths, ([, alike]) => alike.length) ?? [];
  const width = header?.cells.length ?? usualLength;
  const numberIndexes = indexesOf(layout, ['cost', 'quantity']);
  const wordIndexes = indexesOf(layout, WORD_FIELDS);

  /** Empty cells at a row's end can hide that `1,234.50` or `Oak St, Apt 2` has become two. */
  function hasSplitValue(cells: Cell[]): boolean {
    const isUnusuallyLong = cells.length > Math.max(width, usualLength);
    if (isUnusuallyLong && cells.some(cell => /^ \S/.test(textOf(cell)))) return true;
    return numberIndexes.some(index => {
      const rejoined = `${textOf(cells[index])},${textOf(cells[index + 1])}`;
      if (!/^\D*(\d+|\d{1,3}\.\d{3}),\d+(\.\d+)?$/.test(rejoined)) return false;
      const isSuspect = cells.length > width || /,\d{3}\.\d\d$/.test(rejoined);
      return isUnusuallyLong || (isSuspect && wordIndexes.includes(index + 1));
    });
  }

  return ({ cells }: Row): string | undefined => {
    const hasSlipped =
      cells.slice(width).some(isFilled) || (separator === ',' && hasSplitValue(cells));
    if (!hasSlipped) return undefined;
    const mark = separator === '\t' ? 'tab' : `“${separator}”`;
    return `It has more cells than it should. Put quotation marks around any value with a ${mark} in it.`;
  };
}
