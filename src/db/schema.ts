import type { Generated, GeneratedAlways, Kysely } from 'kysely';
import type { Timestamp } from '../domain/clock';
import type { Day } from '../domain/day';
import type { Photo } from '../domain/photo';
import type { Property } from '../domain/property';
import type { RecordType } from '../domain/records';
import type { Room } from '../domain/room';

/** The row's text without case or accents. */
interface Searchable {
  searchText: string;
}

/** One row per record, of any kind. */
export interface EntryTable extends Searchable {
  /** The order of entry, which breaks ties between records of one day. */
  seq: Generated<number>;
  id: string;
  type: RecordType;
  propertyId: string;
  date: Day;
  pestType: string | null;
  costCents: number | null;
  currency: string | null;
  nextDueDate: Day | null;
  supersededById: string | null;
  plannedSuccessorId: string | null;
  stoppedOn: Day | null;
  planned: number;
  /** `nextDueDate` while the reminder is open. */
  openDueDate: GeneratedAlways<Day | null>;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** JSON of the fields that only this kind has. No index covers them. */
  details: string;
}

export interface Tables {
  property: Property & { sortKey: string } & Searchable;
  room: Omit<Room, 'isDefault'> & { isDefault: number } & Searchable;
  entry: EntryTable;
  entryRoom: { entryId: string; position: number; roomId: string };
  photo: Photo & { entryId: string; position: number };
  /** `value` is JSON. */
  settings: { key: string; value: string };
  draft: { id: string; json: string };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

/** Keeps the widest statement well under SQLite's 32,766 parameters. */
export const ROWS_PER_STATEMENT = 500;

/** As the value of a LIMIT clause. */
export const NO_LIMIT = -1;
