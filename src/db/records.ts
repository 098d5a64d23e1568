import { chunks } from '../domain/collections';
import type { NamedRecord, RecordCounts, RecordType } from '../domain/records';
import { fold } from '../domain/text';
import { readRecords, type EntryQuery } from './recordRows';
import { ROWS_PER_STATEMENT, type Db } from './schema';

/** Each part that is present narrows the records. */
export interface RecordFilter {
  propertyId?: string;
  type?: RecordType;
  roomId?: string;
  pestType?: string;
}

export function matching(db: Db, { propertyId, type, roomId, pestType }: RecordFilter): EntryQuery {
  let query = db.selectFrom('entry');
  if (propertyId) query = query.where('propertyId', '=', propertyId);
  if (type) query = query.where('type', '=', type);
  if (pestType) query = query.where('pestType', '=', pestType);
  if (roomId) {
    query = query.where(eb =>
      eb.exists(
        eb
          .selectFrom('entryRoom')
          .select('roomId')
          .whereRef('entryId', '=', 'entry.id')
          .where('roomId', '=', roomId),
      ),
    );
  }
  return query;
}

export function findRecords(db: Db, ids: string[]): Promise<NamedRecord[]> {
  return readRecords(db.selectFrom('entry').where('id', 'in', ids));
}

export async function findRecord(db: Db, id: string): Promise<NamedRecord | undefined> {
  return (await findRecords(db, [id]))[0];
}

/** Newest first. */
export function listRecords(db: Db, filter: RecordFilter, limit: number): Promise<NamedRecord[]> {
  return readRecords(
    matching(db, filter).orderBy('date', 'desc').orderBy('seq', 'desc').limit(limit),
  );
}

type BatchVisitor = (records: NamedRecord[], progress: number) => Promise<void> | void;

/**
 * Hands every matching record to `visit`, oldest first, a batch at a time, so that an export never
 * holds them all. `progress` includes the batch at hand and runs from 0 to 1.
 */
export function forEachRecordBatch(db: Db, filter: RecordFilter, visit: BatchVisitor) {
  return forEachBatchOf(db, matching(db, filter), visit);
}

export async function forEachBatchOf(db: Db, entries: EntryQuery, visit: BatchVisitor) {
  const oldestFirst = (query: EntryQuery) => query.orderBy('date').orderBy('seq');
  const rows = await oldestFirst(entries).select('seq').execute();
  const batches = chunks(
    rows.map(row => row.seq),
    ROWS_PER_STATEMENT,
  );
  for (const [index, batch] of batches.entries()) {
    const records = await readRecords(
      oldestFirst(db.selectFrom('entry').where('seq', 'in', batch)),
    );
    await visit(records, (index + 1) / batches.length);
  }
}

export async function countRecords(db: Db, filter: RecordFilter): Promise<RecordCounts> {
  const rows = await matching(db, filter)
    .select(eb => ['type', eb.fn.countAll<number>().as('count')])
    .groupBy('type')
    .execute();
  return Object.fromEntries(rows.map(({ type, count }) => [type, count]));
}

/** The pests that records name, at one property or at all, in alphabetical order. */
export async function listPests(db: Db, propertyId?: string): Promise<string[]> {
  // An ORDER BY would make SQLite sort every record, not just the few names.
  const rows = await matching(db, { propertyId }).select('pestType').distinct().execute();
  return rows.flatMap(row => row.pestType ?? []).sort((a, b) => (fold(a) < fold(b) ? -1 : 1));
}

/** The records that `id` superseded. */
export function listPredecessors(db: Db, id: string): Promise<NamedRecord[]> {
  return readRecords(db.selectFrom('entry').where('supersededById', '=', id));
}

/** Oldest first, so that those whose day has passed lead. */
export function listPlanned(db: Db, propertyId: string | undefined, limit: number) {
  const planned = matching(db, { propertyId }).where(eb => eb('planned', '=', eb.lit(1)));
  return readRecords(planned.orderBy('date').limit(limit));
}
