import { jsonArrayFrom } from 'kysely/helpers/sqlite';
import { chunks } from '../domain/collections';
import type { Property } from '../domain/property';
import { fold, joined, naturalSortKey } from '../domain/text';
import { ROWS_PER_STATEMENT, type Db } from './schema';

export const selectProperties = (db: Db) =>
  db
    .selectFrom('property')
    .select(['id', 'name', 'type', 'addressText', 'notes', 'createdAt', 'updatedAt'])
    .orderBy('sortKey');

const toRow = (property: Property) => ({
  ...property,
  sortKey: naturalSortKey(property.name),
  searchText: fold(joined([property.name, property.addressText, property.notes], '\n')),
});

/** By name, with "Unit 2" before "Unit 10". */
export async function listProperties(db: Db): Promise<Property[]> {
  // Launch waits for this, and one JSON value crosses from the driver far faster than 200 rows.
  const { json } = await db
    .selectNoFrom(jsonArrayFrom(selectProperties(db)).$castTo<string>().as('json'))
    .executeTakeFirstOrThrow();
  return JSON.parse(json) as Property[];
}

export function findProperty(db: Db, id: string): Promise<Property | undefined> {
  return selectProperties(db).where('id', '=', id).executeTakeFirst();
}

export async function insertProperties(db: Db, properties: Property[]): Promise<void> {
  for (const chunk of chunks(properties, ROWS_PER_STATEMENT)) {
    await db.insertInto('property').values(chunk.map(toRow)).execute();
  }
}

export async function updateProperty(db: Db, property: Property): Promise<void> {
  await db.updateTable('property').set(toRow(property)).where('id', '=', property.id).execute();
}

/** Its rooms, records and photo rows go with it. */
export async function removeProperty(db: Db, id: string): Promise<void> {
  await db.deleteFrom('property').where('id', '=', id).execute();
}
