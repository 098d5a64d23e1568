import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import { KINDS, type LogRecord, type NamedRecord } from '../domain/records';
import { fold, joined } from '../domain/text';
import type { EntryTable, Tables } from './schema';

/** Also takes a record as it was read back; its names are not stored. */
export function toEntryRow(record: LogRecord & Partial<RecordNames>): Insertable<EntryTable> {
  const kind = KINDS[record.type];
  const { id, type, propertyId, date, pestType, cost, nextDueDate, ...rest } = record;
  const { supersededById, plannedSuccessorId, stoppedOn, planned, createdAt, ...others } = rest;
  const { updatedAt, roomIds, photos, propertyName, roomNames, ...details } = others;
  const texts = [kind.label, kind.title(record), pestType, ...kind.searchTexts(record)];
  return {
    id,
    type,
    propertyId,
    date,
    pestType,
    costCents: cost?.cents ?? null,
    currency: cost?.currency ?? null,
    nextDueDate,
    supersededById,
    plannedSuccessorId,
    stoppedOn,
    planned: Number(planned),
    createdAt,
    updatedAt,
    searchText: fold(joined([...texts, ...photos.map(photo => photo.caption)], '\n')),
    details: JSON.stringify(details),
  };
}

type RecordNames = Pick<NamedRecord, 'propertyName' | 'roomNames'>;

// SQLite assembles each record as JSON. Two values a row cross from the driver several times
// faster than twenty, and rooms and photos need no further queries.
const sharedFieldsJson = sql<string>`json_object(
  'id', entry.id,
  'type', entry.type,
  'propertyId', entry.propertyId,
  'propertyName', (select name from property where property.id = entry.propertyId),
  'date', entry.date,
  'pestType', entry.pestType,
  'cost', iif(costCents is null, null, json_object('cents', costCents, 'currency', currency)),
  'nextDueDate', nextDueDate,
  'supersededById', supersededById,
  'plannedSuccessorId', plannedSuccessorId,
  'stoppedOn', stoppedOn,
  'planned', json(iif(planned, 'true', 'false')),
  'createdAt', entry.createdAt,
  'updatedAt', entry.updatedAt,
  'roomIds', json((
    select json_group_array(roomId order by position) from entryRoom where entryId = entry.id
  )),
  'roomNames', json((
    select json_group_array(room.name order by position)
    from entryRoom join room on room.id = roomId where entryId = entry.id
  )),
  'photos', json((
    select json_group_array(json_object(
      'id', photo.id, 'tag', tag, 'caption', caption, 'source', source,
      'takenAt', takenAt, 'width', width, 'height', height
    ) order by position) from photo where entryId = entry.id
  ))
)`;

export type EntryQuery = SelectQueryBuilder<Tables, 'entry', object>;

/** Runs a query that has chosen and ordered entries, and gives them as whole records. */
export async function readRecords(query: EntryQuery): Promise<NamedRecord[]> {
  const rows = await query.select([sharedFieldsJson.as('shared'), 'details']).execute();
  return rows.map(
    ({ shared, details }) => Object.assign(JSON.parse(details), JSON.parse(shared)) as NamedRecord,
  );
}
