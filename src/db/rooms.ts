import { chunks } from '../domain/collections';
import type { Room } from '../domain/room';
import { fold } from '../domain/text';
import { ROWS_PER_STATEMENT, type Db } from './schema';

/** Of one property, or of all. */
export async function listRooms(db: Db, propertyId?: string): Promise<Room[]> {
  let query = db.selectFrom('room').select(['id', 'propertyId', 'name', 'isDefault', 'sortOrder']);
  if (propertyId !== undefined) query = query.where('propertyId', '=', propertyId);
  const rows = await query.orderBy('propertyId').orderBy('sortOrder').execute();
  return rows.map(row => ({ ...row, isDefault: row.isDefault === 1 }));
}

/** By room id. Rooms without records are absent. */
export async function countRecordsByRoom(db: Db, propertyId: string): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('room')
    .innerJoin('entryRoom', 'entryRoom.roomId', 'room.id')
    .select(eb => ['room.id', eb.fn.countAll<number>().as('count')])
    .where('room.propertyId', '=', propertyId)
    .groupBy('room.id')
    .execute();
  return new Map(rows.map(({ id, count }) => [id, count]));
}

export async function insertRooms(db: Db, rooms: Room[]): Promise<void> {
  const rows = rooms.map(room => ({
    ...room,
    isDefault: Number(room.isDefault),
    searchText: fold(room.name),
  }));
  for (const chunk of chunks(rows, ROWS_PER_STATEMENT)) {
    await db.insertInto('room').values(chunk).execute();
  }
}

export async function renameRoom(db: Db, id: string, name: string): Promise<void> {
  await db
    .updateTable('room')
    .set({ name, searchText: fold(name) })
    .where('id', '=', id)
    .execute();
}

export async function removeRoom(db: Db, id: string): Promise<void> {
  await db.deleteFrom('room').where('id', '=', id).execute();
}
