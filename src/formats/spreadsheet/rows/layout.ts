import { groupBy } from '../../../domain/collections';
import type { Day } from '../../../domain/day';
import {
  importedFields,
  type Style,
  type TableChoices,
  type Topic,
} from '../../../domain/importing/choices';
import type { Field } from '../../../domain/importing/fields';
import { forEachPaced, type Job } from '../../../domain/progress';
import type { Column, Table } from '../columns/findTables';
import { readHeader } from '../columns/headers';
import { textOf, type Cell } from '../sheet';
import { splitAmount } from '../values/amounts';
import { dayReadings } from '../values/dates';
import { styleShownBy } from '../values/readings';

/** A column that is imported, with all that is needed to read its cells. */
export interface Source extends Column {
  field: Field;
  /** Which product it describes, from 1. */
  number: number;
  headerUnit: string;
  /** Whether its header is a usual name for its field. */
  isUsualName: boolean;
  /** How the file writes this column's dates or numbers. Absent where that is open. */
  style?: Style;
}

export type Layout = Map<Field, Source[]>;

export const indexesOf = (layout: Layout, fields: readonly Field[]) =>
  fields.flatMap(field => layout.get(field) ?? []).map(source => source.index);

export const TOPICS: Partial<Record<Field, Topic>> = {
  date: 'dates',
  nextDue: 'dates',
  stoppedOn: 'dates',
  cost: 'numbers',
  quantity: 'numbers',
};

function sourcesOf(table: Table, choices: TableChoices): Source[] {
  const fields = importedFields(choices);
  const sources: Source[] = [];
  for (const [position, column] of table.columns.entries()) {
    const field = fields[position];
    if (!field) continue;
    const header = readHeader(column.name);
    let number = header.number ?? 1;
    while (sources.some(other => other.field === field && other.number === number)) number++;
    sources.push({
      ...column,
      field,
      number,
      headerUnit: header.unit,
      isUsualName: header.field === field,
    });
  }
  return sources;
}

/** As in `Date (DD/MM/YYYY)`. */
function stylesNamedBy({ headerUnit }: Source): Style[] {
  if (/^dd?\Wmm?\Wy+$/i.test(headerUnit)) return ['european'];
  return /^mm?\Wdd?\Wy+$/i.test(headerUnit) ? ['american'] : [];
}

/**
 * A column has the style that its header or cells show. If none does, it has that of the table's
 * other dates or numbers. Cells that contradict one another settle nothing.
 */
export async function layOut(
  table: Table,
  choices: TableChoices,
  today: Day,
  job: Job,
): Promise<Layout> {
  const sources = sourcesOf(table, choices);
  const evidence = sources.flatMap(source => {
    const topic = TOPICS[source.field];
    return topic
      ? { source, topic, seen: new Set<Cell>(), styles: new Set(stylesNamedBy(source)) }
      : [];
  });
  await forEachPaced(table.rows, job, ({ cells, fault }) => {
    for (const { source, topic, seen, styles } of fault ? [] : evidence) {
      const cell = cells[source.index];
      if (!cell || seen.has(cell)) continue;
      seen.add(cell);
      const readings =
        topic === 'dates' ? dayReadings(textOf(cell), today) : splitAmount(cell).readings;
      const style = styleShownBy(readings);
      if (style) styles.add(style);
    }
  });
  for (const own of evidence) {
    const witnesses =
      own.styles.size > 0 ? [own] : evidence.filter(({ topic }) => topic === own.topic);
    const [style, contrary] = new Set(witnesses.flatMap(({ styles }) => [...styles]));
    if (!contrary) own.source.style = style;
  }
  return groupBy(sources, source => source.field);
}
