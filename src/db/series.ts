import type { LogRecord, NamedRecord } from '../domain/records';
import { continues, renews } from '../domain/series';
import { readRecords } from './recordRows';
import { matching } from './records';
import type { Db } from './schema';

/** The open reminders of the visits that `record` repeats, or of the contracts that it renews. */
export async function listRemindersContinuedBy(db: Db, record: LogRecord): Promise<NamedRecord[]> {
  const { propertyId } = record;
  const open = await readRecords(matching(db, { propertyId }).where('openDueDate', 'is not', null));
  return open.filter(
    earlier =>
      earlier.id !== record.id &&
      !earlier.planned &&
      (continues(record, earlier) || renews(record, earlier)),
  );
}

/** The first visit after `record` that repeats it. */
export async function findNextVisit(db: Db, record: LogRecord): Promise<NamedRecord | undefined> {
  const { propertyId, type, date, roomIds } = record;
  const after = matching(db, { propertyId, type, roomId: roomIds[0] }).where('date', '>', date);
  const visits = await readRecords(after.orderBy('date').orderBy('seq'));
  return visits.find(visit => !visit.planned && continues(visit, record));
}
