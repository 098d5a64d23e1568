import { chunks } from '../domain/collections';
import type { LogRecord } from '../domain/records';
import { toEntryRow } from './recordRows';
import { ROWS_PER_STATEMENT, type Db } from './schema';

async function insertRoomsAndPhotos(db: Db, records: LogRecord[]): Promise<void> {
  const rooms = records.flatMap(({ id, roomIds }) =>
    roomIds.map((roomId, position) => ({ entryId: id, position, roomId })),
  );
  for (const chunk of chunks(rooms, ROWS_PER_STATEMENT)) {
    await db.insertInto('entryRoom').values(chunk).execute();
  }
  const photos = records.flatMap(record =>
    record.photos.map((photo, position) => ({ ...photo, entryId: record.id, position })),
  );
  for (const chunk of chunks(photos, ROWS_PER_STATEMENT)) {
    await db.insertInto('photo').values(chunk).execute();
  }
}

/** A record may name a successor that is inserted later in the same transaction. */
export async function insertRecords(db: Db, records: LogRecord[]): Promise<void> {
  for (const chunk of chunks(records, ROWS_PER_STATEMENT)) {
    await db.insertInto('entry').values(chunk.map(toEntryRow)).execute();
    await insertRoomsAndPhotos(db, chunk);
  }
}

export async function updateRecord(db: Db, record: LogRecord): Promise<void> {
  await db.updateTable('entry').set(toEntryRow(record)).where('id', '=', record.id).execute();
  await db.deleteFrom('entryRoom').where('entryId', '=', record.id).execute();
  await db.deleteFrom('photo').where('entryId', '=', record.id).execute();
  await insertRoomsAndPhotos(db, [record]);
}

/**
 * Makes `successor` follow the records it already follows, and those in `alsoIds` that nothing has
 * superseded. While it is only planned, their reminders stay open.
 */
export async function linkPredecessors(db: Db, successor: LogRecord, alsoIds: string[] = []) {
  const { id, planned } = successor;
  await db
    .updateTable('entry')
    .set({ supersededById: planned ? null : id, plannedSuccessorId: planned ? id : null })
    .where(eb =>
      eb.or([
        eb('supersededById', '=', id),
        eb('plannedSuccessorId', '=', id),
        ...alsoIds.map(other => eb('id', '=', other).and('supersededById', 'is', null)),
      ]),
    )
    .execute();
}

/** Whatever it superseded passes to its own successor, or reopens if it has none. */
export async function removeRecord(db: Db, record: LogRecord): Promise<void> {
  const { id, supersededById, plannedSuccessorId } = record;
  await db
    .updateTable('entry')
    .set({ supersededById, plannedSuccessorId })
    .where(eb => eb('supersededById', '=', id).or('plannedSuccessorId', '=', id))
    .execute();
  await db.deleteFrom('entry').where('id', '=', id).execute();
}
