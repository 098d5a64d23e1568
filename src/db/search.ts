import { sql } from 'kysely';
import type { Property } from '../domain/property';
import type { NamedRecord } from '../domain/records';
import { fold } from '../domain/text';
import { selectProperties } from './properties';
import { readRecords } from './recordRows';
import type { Db } from './schema';

export interface FoundRoom {
  id: string;
  name: string;
  propertyId: string;
  propertyName: string;
}

export type SearchHit =
  | { id: string; property: Property }
  | { id: string; room: FoundRoom }
  | { id: string; record: NamedRecord };

// Places lead the results, so a long run of them would bury the records.
const MAX_PLACES = 5;

// `instr` has no wildcards, so `%` and `_` are plain characters.
const contains = (table: 'property' | 'room' | 'entry', term: string) =>
  sql<boolean>`instr(${sql.table(table)}.searchText, ${term})`;

function findProperties(db: Db, terms: string[]) {
  return selectProperties(db)
    .where(eb => eb.and(terms.map(term => contains('property', term))))
    .limit(MAX_PLACES)
    .execute();
}

function findRooms(db: Db, terms: string[]): Promise<FoundRoom[]> {
  return db
    .selectFrom('room')
    .innerJoin('property', 'property.id', 'room.propertyId')
    .select(['room.id', 'room.name', 'room.propertyId', 'property.name as propertyName'])
    .where(eb => eb.or(terms.map(term => contains('room', term))))
    .where(eb =>
      eb.and(terms.map(term => eb.or([contains('room', term), contains('property', term)]))),
    )
    .orderBy('property.sortKey')
    .limit(MAX_PLACES)
    .execute();
}

function findRecords(db: Db, terms: string[], limit: number) {
  let matches = db.selectFrom('entry').select('seq');
  for (const term of terms) {
    const properties = db.selectFrom('property').select('id').where(contains('property', term));
    const rooms = db.selectFrom('room').select('id').where(contains('room', term));
    const inRooms = db.selectFrom('entryRoom').select('entryId').where('roomId', 'in', rooms);
    matches = matches.where(eb =>
      eb.or([contains('entry', term), eb('propertyId', 'in', properties), eb('id', 'in', inRooms)]),
    );
  }
  const newest = matches.orderBy('date', 'desc').orderBy('seq', 'desc').limit(limit);
  return readRecords(
    db
      .selectFrom('entry')
      .where('seq', 'in', newest)
      .orderBy('date', 'desc')
      .orderBy('seq', 'desc'),
  );
}

/**
 * Finds what has every word of `text`, blind to case and accents. A record also has the words of
 * its rooms and its property.
 */
export async function search(db: Db, text: string, limit: number): Promise<SearchHit[]> {
  const terms = [...new Set(fold(text).split(/\s+/).filter(Boolean))];
  if (terms.length === 0) return [];
  const places = [
    ...(await findProperties(db, terms)).map(property => ({ id: property.id, property })),
    ...(await findRooms(db, terms)).map(room => ({ id: room.id, room })),
  ];
  const records = await findRecords(db, terms, limit - places.length);
  return [...places, ...records.map(record => ({ id: record.id, record }))];
}
