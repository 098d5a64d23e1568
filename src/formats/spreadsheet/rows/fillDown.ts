import { GIVEN_FIELDS } from '../../../domain/importing/choices';
import { isFilled, textOf, type Cell } from '../sheet';
import { isDitto } from '../values/text';
import type { Layout } from './layout';

/**
 * Gives a function that completes each row's date, place and pest from the row before it. Called
 * without cells, it forgets that row.
 */
export function fillerDown(layout: Layout, fillsEmptyCells: boolean): (cells?: Cell[]) => Cell[] {
  const sources = (['date', 'apartment', ...GIVEN_FIELDS] as const).flatMap(
    field => layout.get(field)?.[0] ?? [],
  );
  const propertyIndex = layout.get('property')?.[0]?.index ?? -1;
  let above: Cell[] = [];
  return cells => {
    if (!cells) return (above = []);
    const filled = [...cells];
    for (const { index, field } of sources) {
      // An apartment belongs to its building, and does not carry on into the next one.
      const mayFill = fillsEmptyCells && !(field === 'apartment' && isFilled(cells[propertyIndex]));
      const repeats = isFilled(cells[index]) ? isDitto(textOf(cells[index])) : mayFill;
      if (repeats) filled[index] = above[index] ?? '';
    }
    return (above = filled);
  };
}
