import { importedFields, type TableChoices, type Topic } from '../../../domain/importing/choices';
import type { Incoming, RowMessage } from '../../../domain/importing/incoming';
import { forEachPaced, partOf, type Job } from '../../../domain/progress';
import { counted } from '../../../domain/text';
import type { Table } from '../columns/findTables';
import { excerpt, isFilled, textOf, type Cell, type Row } from '../sheet';
import { hasTimeOfDay } from '../values/dates';
import { fillerDown } from './fillDown';
import { layOut } from './layout';
import { nonRecordFinder } from './nonRecords';
import { readRecord } from './readRecord';
import { RowReader, type Question, type ReadingContext } from './RowReader';
import { slipFinder } from './slippedCells';

/** Every row of the file that is not empty or a header is in `rows`, `problems` or `leftOut`. */
export interface Reading {
  rows: Incoming[];
  problems: RowMessage[];
  /** Columns, and rows that are no records. */
  leftOut: RowMessage[];
  /** The names of the columns and tables among those. */
  leftOutNames: string[];
  changes: RowMessage[];
  questions: Map<Topic, Question>;
  /** Whether `keepsUnreadInNotes` makes a difference. */
  hasUnread: boolean;
}

const summarize = (row: Row) => excerpt(row.cells.filter(isFilled).map(textOf).join(' · '));

function unusedColumns({ columns }: Table, choices: TableChoices) {
  const fields = importedFields(choices);
  return columns.filter((column, position) => column.hasValues && !fields[position]);
}

function describeSurroundings(table: Table, choices: TableChoices): RowMessage[] {
  const { name: sheet, header, above, rows } = table;
  const line = (header ?? rows[0])?.line ?? 1;
  if (!choices.included) {
    return [
      { sheet, line, message: `A table of ${counted(rows.length, 'row')} that is not imported.` },
    ];
  }

  return [
    ...above.map(row => ({
      sheet,
      line: row.line,
      message: 'Above the header.',
      text: summarize(row),
    })),
    ...unusedColumns(table, choices).map(({ name, example }) => ({
      sheet,
      line,
      message: `The column “${name}” is not imported.`,
      text: `Its first value is “${example}”.`,
    })),
  ];
}

async function readRows(
  table: Table,
  choices: TableChoices,
  context: ReadingContext,
  reading: Reading,
  job: Job,
) {
  const layout = await layOut(table, choices, context.today, partOf(job, 0, 0.1));
  const tableContext = {
    ...context,
    layout,
    separator: table.separator,
    questions: reading.questions,
  };
  const whyNoRecord = nonRecordFinder(table, layout, context.today);
  const slipIn = slipFinder(table, layout);
  const fillDown = fillerDown(layout, choices.fillsDown);
  let above: Cell[] = [];
  let hasToldOfTimes = false;

  await forEachPaced(table.rows, partOf(job, 0.1, 1), row => {
    const origin = { sheet: table.name, line: row.line };
    const tell = (list: RowMessage[], message: string) =>
      void list.push({ ...origin, message, text: summarize(row) });
    const reasonToSkip = whyNoRecord(row);
    if (reasonToSkip) return tell(reading.leftOut, reasonToSkip);
    const fault = row.fault ?? slipIn(row);
    const cells = fillDown(row.cells, above);
    // Nothing is carried past a row that cannot be trusted.
    above = fault ? [] : cells;
    if (fault) return tell(reading.problems, fault);

    const reader = new RowReader(cells, tableContext);
    const record = readRecord(reader, choices, origin);
    reading.hasUnread ||= reader.hasUnread;
    if (!record) return tell(reading.problems, reader.problems.join(' '));
    reading.rows.push(record);
    if (reader.changes.length > 0) tell(reading.changes, reader.changes.join(' '));
    if (!hasToldOfTimes && record.type === 'treatment' && hasTimeOfDay(reader.text('date'))) {
      hasToldOfTimes = true;
      tell(reading.leftOut, 'Times after dates, here and below. A treatment keeps only its day.');
    }
  });
}

export async function readTables(
  tables: Table[],
  choices: TableChoices[],
  context: ReadingContext,
  job: Job,
): Promise<Reading> {
  const reading: Reading = {
    rows: [],
    problems: [],
    leftOut: [],
    leftOutNames: [],
    changes: [],
    questions: new Map(),
    hasUnread: false,
  };
  const total = tables.reduce((sum, table) => sum + table.rows.length, 1);
  let done = 0;
  for (const [index, table] of tables.entries()) {
    const tableChoices = choices[index];
    if (!tableChoices) throw new Error('Every table needs its choices.');
    const share = partOf(job, done / total, (done + table.rows.length) / total);
    done += table.rows.length;
    reading.leftOut.push(...describeSurroundings(table, tableChoices));
    const unused = tableChoices.included ? unusedColumns(table, tableChoices) : [table];
    reading.leftOutNames.push(...unused.map(({ name }) => name || 'another table'));
    if (tableChoices.included) await readRows(table, tableChoices, context, reading, share);
  }
  return reading;
}
