import { groupBy, maxBy } from '../collections';
import type { LogRecord } from '../records';
import { continues, seriesKey } from '../series';
import { hasOpenReminder } from '../status';
import type { Incoming } from './incoming';

/** A new treatment, with what its row says about its reminder. */
export type Arrival = Pick<Incoming, 'reminder' | 'recordId' | 'followedBy'> & {
  record: LogRecord;
};

function link(earlier: LogRecord, later: LogRecord): void {
  earlier.supersededById = later.planned ? null : later.id;
  earlier.plannedSuccessorId = later.planned ? (earlier.plannedSuccessorId ?? later.id) : null;
}

/** Open reminders of one pest at one property that a later visit may take over. */
class Waiting {
  // A successor covers all of a visit's rooms, so filing the visit under any one of them finds it.
  private readonly byRoom = new Map<string, Set<LogRecord>>();

  add(record: LogRecord): void {
    const roomId = maxBy(record.roomIds, id => -(this.byRoom.get(id)?.size ?? 0));
    if (!roomId || record.planned || !hasOpenReminder(record)) return;
    this.byRoom.set(roomId, (this.byRoom.get(roomId) ?? new Set<LogRecord>()).add(record));
  }

  handOverTo(later: LogRecord): void {
    for (const filed of later.roomIds.map(roomId => this.byRoom.get(roomId))) {
      filed?.forEach(earlier => {
        if (!continues(later, earlier)) return;
        link(earlier, later);
        if (!later.planned) filed.delete(earlier);
      });
    }
  }
}

/** Of one day's visits, those that repeat come last, so that the day leaves a reminder open. */
function inOrder(a: LogRecord, b: LogRecord): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return Number(a.nextDueDate !== null) - Number(b.nextDueDate !== null);
}

function linkAsWritten(arrivals: Arrival[]): void {
  const byId = new Map(arrivals.map(({ recordId, record }) => [recordId, record]));
  for (const { record, followedBy } of arrivals) {
    const later = followedBy ? byId.get(followedBy) : undefined;
    if (later?.propertyId === record.propertyId && later !== record) link(record, later);
  }
}

function linkOneSeries(visits: LogRecord[], arrivalOf: Map<LogRecord, Arrival>): void {
  // Apart, because it is not for an import to link two stored records.
  const waiting = { stored: new Waiting(), arrived: new Waiting() };
  for (const visit of visits) {
    const arrival = arrivalOf.get(visit);
    waiting.arrived.handOverTo(visit);
    if (!arrival) waiting.stored.add(visit);
    else waiting.stored.handOverTo(visit);
    if (arrival && arrival.reminder !== 'open') waiting.arrived.add(visit);
  }

  // A row may say that it is superseded although no later visit covers its rooms.
  let next: LogRecord | undefined;
  for (const visit of [...visits].reverse()) {
    const isUnlinked = arrivalOf.get(visit)?.reminder === 'superseded' && !visit.supersededById;
    if (isUnlinked && next) link(visit, next);
    if (!visit.planned) next = visit;
  }
}

/**
 * Sets the successors of new and stored treatments, in place. What a row says stands. Otherwise
 * only the newest visit of a series stays open.
 */
export function linkSeries(arrivals: Arrival[], stored: LogRecord[]): void {
  linkAsWritten(arrivals);
  const arrivalOf = new Map(arrivals.map(arrival => [arrival.record, arrival]));
  for (const visits of groupBy([...stored, ...arrivalOf.keys()], seriesKey).values()) {
    linkOneSeries(visits.sort(inOrder), arrivalOf);
  }
}
