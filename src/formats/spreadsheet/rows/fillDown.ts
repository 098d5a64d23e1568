import { FILLED_DOWN_FIELDS } from '../../../domain/importing/choices';
import { isFilled, textOf, type Cell } from '../sheet';
import { isDitto } from '../values/text';
import type { Layout } from './layout';

/** Gives a function that completes each row's date, place and pest from the row above it. */
export function fillerDown(layout: Layout, fillsEmptyCells: boolean) {
  const sources = FILLED_DOWN_FIELDS.flatMap(field => layout.get(field)?.[0] ?? []);
  const propertyIndex = layout.get('property')?.[0]?.index ?? -1;
  return (cells: Cell[], above: Cell[]): Cell[] => {
    const filled = [...cells];
    for (const { index, field } of sources) {
      // An apartment belongs to its building, and does not carry on into the next one.
      const mayFill = fillsEmptyCells && !(field === 'apartment' && isFilled(cells[propertyIndex]));
      const repeats = isFilled(cells[index]) ? isDitto(textOf(cells[index])) : mayFill;
      if (repeats) filled[index] = above[index] ?? '';
    }
    return filled;
  };
}
