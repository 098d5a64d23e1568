import { findRecord } from '../db/records';
import type { Db } from '../db/schema';
import { findNextVisit, listRemindersContinuedBy } from '../db/series';
import type { LogRecord, NamedRecord } from '../domain/records';
import { continues, outOfOrder } from '../domain/series';
import type { Invalid } from './changeData';

/** Where a new record stands among others. */
export interface SeriesLinks {
  /** The records whose reminders it closes. */
  supersedes: string[];
  /** A later record that closes its own reminder, when history is entered newest first. */
  supersededById?: string;
}

export interface SeriesQuestion {
  status: 'askToSupersede';
  earlier: NamedRecord[];
  later?: NamedRecord;
  /** Set when a follow-up no longer has the pest, or all the rooms, of the visit that it follows. */
  differs?: true;
}

/** Links a follow-up to the record it was opened from. Any other link is the user's to decide. */
export async function placeInSeries(
  db: Db,
  record: LogRecord,
  followsId?: string,
): Promise<SeriesLinks | SeriesQuestion | Invalid> {
  const followed = followsId ? await findRecord(db, followsId) : undefined;
  if (followed) {
    const errors = outOfOrder(record, followed);
    if (errors) return { status: 'invalid', errors };
    return record.type === 'contract' || continues(record, followed)
      ? { supersedes: [followed.id] }
      : { status: 'askToSupersede', earlier: [followed], differs: true };
  }
  const earlier = await listRemindersContinuedBy(db, record);
  const later = record.nextDueDate ? await findNextVisit(db, record) : undefined;
  return earlier.length > 0 || later
    ? { status: 'askToSupersede', earlier, later }
    : { supersedes: [] };
}
