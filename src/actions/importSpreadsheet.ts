import { insertProperties, listProperties } from '../db/properties';
import { forEachRecordBatch } from '../db/records';
import { insertRecords } from '../db/recordWrites';
import { insertRooms, listRooms } from '../db/rooms';
import { ROWS_PER_STATEMENT, type Db } from '../db/schema';
import { setSuccessors } from '../db/spreadsheets';
import { chunks } from '../domain/collections';
import type { ImportChoices } from '../domain/importing/choices';
import type { ImportedType } from '../domain/importing/fields';
import { byFileOrder, nameKey, type Incoming } from '../domain/importing/incoming';
import { planImport, type ImportPlan } from '../domain/importing/planImport';
import { pacer, partOf, type Job } from '../domain/progress';
import type { NamedRecord } from '../domain/records';
import type { Table } from '../formats/spreadsheet/columns/findTables';
import { IMPORT_LIMITS, MEGABYTE } from '../formats/spreadsheet/limits';
import type { Reading } from '../formats/spreadsheet/rows/readTables';
import type { Question } from '../formats/spreadsheet/rows/RowReader';
import { changeWithinLimits, type LimitReached, type Saved } from './changeData';
import type { Context } from './context';
import { currentDay, currentSettings, currentTime } from './current';

export interface Spreadsheet {
  name: string;
  tables: Table[];
}

export type Picked =
  | { status: 'cancelled' }
  | { status: 'unreadable'; message: string }
  | { status: 'opened'; file: Spreadsheet; choices: ImportChoices };

export interface ImportPreview extends ImportPlan, Omit<Reading, 'rows' | 'questions'> {
  questions: Question[];
}

/** Step 1. Asks for a file, and proposes how to read it. */
export async function pickSpreadsheet(context: Context, job: Job): Promise<Picked> {
  const { documents, files, device, storage } = context;
  const path = `cache/imports/${device.newId()}` as const;
  try {
    const name = await documents.pick('spreadsheet', path);
    if (name === null) return { status: 'cancelled' };
    if (((await files.size(path)) ?? 0) > IMPORT_LIMITS.megabytes * MEGABYTE) {
      const message = `This file is larger than ${IMPORT_LIMITS.megabytes} MB. Split it into smaller files.`;
      return { status: 'unreadable', message };
    }
    const { openSpreadsheet } = await import('../formats/spreadsheet');
    const opened = await openSpreadsheet(await files.readBytes(path), name, job);
    if (!opened.ok) return { status: 'unreadable', message: opened.message };

    const { tables, matches } = opened.value;
    const { currency } = await currentSettings(storage.db, device);
    const choices = { tables: matches, currency, answers: {}, keepsUnreadInNotes: false };
    return { status: 'opened', file: { name, tables }, choices };
  } finally {
    await files.remove(path);
  }
}

async function storedAround(db: Db, rows: Incoming[], job: Job) {
  const properties = await listProperties(db);
  const named = new Set([...new Set(rows.map(row => row.propertyName))].map(nameKey));
  const records: NamedRecord<ImportedType>[] = [];
  const pace = pacer(job);
  for (const { id: propertyId } of properties.filter(({ name }) => named.has(nameKey(name)))) {
    await forEachRecordBatch(db, { propertyId }, batch => {
      records.push(
        ...batch.filter(record => record.type === 'treatment' || record.type === 'sighting'),
      );
      return pace();
    });
  }
  return { properties, rooms: await listRooms(db), records };
}

/** Step 2. Works out all that the import would do, and writes nothing. */
export async function previewImport(
  { storage, device }: Context,
  file: Spreadsheet,
  { tables, ...choices }: ImportChoices,
  job: Job,
): Promise<ImportPreview> {
  const { readTables } = await import('../formats/spreadsheet');
  const phoneStyle = device.locale().decimalSeparator === '.' ? 'american' : 'european';
  const how = { ...choices, today: currentDay(device), phoneStyle } as const;
  const { rows, ...reading } = await readTables(file.tables, tables, how, partOf(job, 0, 0.8));

  const stored = await storedAround(storage.db, rows, job);
  const situation = { ...stored, now: currentTime(device), newId: () => device.newId() };
  const plan = await planImport(rows, situation, partOf(job, 0.8, 1));

  const inFileOrder = byFileOrder(file.tables);
  return {
    ...reading,
    ...plan,
    problems: [...reading.problems, ...plan.problems].sort(inFileOrder),
    changes: [...reading.changes, ...plan.changes].sort(inFileOrder),
    questions: [...reading.questions.values()],
  };
}

/** Step 3. Writes exactly what the preview showed, or nothing. */
export function commitImport(
  context: Context,
  plan: ImportPlan,
  job: Job,
): Promise<Saved | LimitReached> {
  return changeWithinLimits(context, async tx => {
    const pace = pacer(job);
    await insertProperties(tx, plan.properties);
    await insertRooms(tx, plan.rooms);
    const batches = chunks(plan.records, ROWS_PER_STATEMENT);
    for (const [index, batch] of batches.entries()) {
      await insertRecords(tx, batch);
      job.onProgress((index + 1) / batches.length);
      await pace();
    }
    await setSuccessors(tx, plan.relinked, currentTime(context.device));
  });
}
