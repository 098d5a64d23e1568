import { dayOf, type Timestamp } from '../clock';
import { forEachPaced, partOf, type Job } from '../progress';
import type { Property } from '../property';
import type { LogRecord, NamedRecord } from '../records';
import { buildRecord } from '../records/build';
import type { Room } from '../room';
import { hasOpenReminder } from '../status';
import type { ImportedType } from './fields';
import { fingerprint, type Incoming, type RowMessage } from './incoming';
import { linkSeries } from './linkSeries';
import { Places, type Place } from './Places';

export type Successors = Pick<LogRecord, 'id' | 'supersededById' | 'plannedSuccessorId'>;

/** All that an import will write, and what became of the rows that it will not. */
export interface ImportPlan {
  properties: Property[];
  rooms: Room[];
  /** In file order. */
  records: NamedRecord[];
  /** Of stored treatments that new ones follow. */
  relinked: Successors[];
  problems: RowMessage[];
  duplicates: RowMessage[];
  /** Rows that are imported, but not quite as written. */
  changes: RowMessage[];
}

interface Situation {
  properties: Property[];
  rooms: Room[];
  /** At least those of every property that the rows name. */
  records: NamedRecord<ImportedType>[];
  now: Timestamp;
  newId: () => string;
}

const about = ({ sheet, line }: Incoming, message: string): RowMessage => ({
  sheet,
  line,
  message,
});

function recordFrom(row: Incoming, place: Place, { now, newId }: Situation): NamedRecord {
  const record = buildRecord({ id: newId(), type: row.type, content: row.content, now });
  const stoppedOn = row.stoppedOn ?? (row.reminder === 'stopped' ? dayOf(now) : null);
  return Object.assign(record, place, {
    planned: row.planned ?? record.planned,
    stoppedOn: record.nextDueDate && stoppedOn,
  });
}

export async function planImport(
  rows: Incoming[],
  situation: Situation,
  job: Job,
): Promise<ImportPlan> {
  // Each stored record stands for one row, so that two identical rows are still two records.
  const unmatched = new Map<string, number>();
  await forEachPaced(situation.records, partOf(job, 0, 0.2), record => {
    const key = fingerprint({ ...record, content: record });
    unmatched.set(key, (unmatched.get(key) ?? 0) + 1);
  });
  const isStored = (row: Incoming) => {
    if (unmatched.size === 0) return false;
    const key = fingerprint(row);
    const copies = unmatched.get(key) ?? 0;
    if (copies > 0) unmatched.set(key, copies - 1);
    return copies > 0;
  };

  const places = new Places(situation, situation.now, situation.newId);
  const arrivals: (Incoming & { record: NamedRecord })[] = [];
  const problems: RowMessage[] = [];
  const duplicates: RowMessage[] = [];
  await forEachPaced(rows, partOf(job, 0.2, 1), row => {
    if (isStored(row)) return void duplicates.push(about(row, 'Already in the app.'));
    const place = places.find(row.propertyName, row.roomNames);
    if (place.ok) arrivals.push({ ...row, record: recordFrom(row, place.value, situation) });
    else problems.push(about(row, place.message));
  });

  const stored = situation.records.flatMap(record =>
    record.type === 'treatment' ? { ...record } : [],
  );
  linkSeries(
    arrivals.filter(({ type }) => type === 'treatment'),
    stored,
  );
  const unfollowed = arrivals.filter(
    row => row.reminder === 'superseded' && hasOpenReminder(row.record),
  );
  for (const { record } of unfollowed) record.stoppedOn = dayOf(situation.now);

  const records = arrivals.map(({ record }) => record);
  const newIds = new Set<string | null>(records.map(record => record.id));
  return {
    properties: places.newProperties,
    rooms: places.newRooms,
    records,
    relinked: stored.filter(record =>
      newIds.has(record.supersededById ?? record.plannedSuccessorId),
    ),
    problems,
    duplicates,
    changes: unfollowed.map(row =>
      about(
        row,
        'It is marked superseded, but no later treatment follows it. Its reminder is stopped instead.',
      ),
    ),
  };
}
