import { sql } from 'kysely';
import type { Inventory } from '../domain/inventory';
import { countRecords } from './records';
import type { Db } from './schema';

export async function takeInventory(db: Db): Promise<Inventory> {
  const counts = await db
    .selectNoFrom([
      sql<number>`(select count(*) from property)`.as('properties'),
      sql<number>`(select count(*) from photo)`.as('photos'),
    ])
    .executeTakeFirstOrThrow();
  return { ...counts, records: await countRecords(db, {}) };
}
