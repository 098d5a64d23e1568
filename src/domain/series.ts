import type { FieldErrors } from './fields';
import type { LogRecord } from './records';
import { fold } from './text';

type Visit = Pick<LogRecord, 'type' | 'propertyId' | 'pestType' | 'roomIds' | 'date'>;

/** Only records with the same key can continue one another. */
export function seriesKey({ type, propertyId, pestType }: Visit): string {
  return `${type} ${propertyId} ${fold(pestType ?? '')}`;
}

/** Whether `later` repeats `earlier`: the same pest at the same property, in all of its rooms. */
export function continues(later: Visit, earlier: Visit): boolean {
  return (
    later.date >= earlier.date &&
    earlier.roomIds.length > 0 &&
    earlier.roomIds.every(roomId => later.roomIds.includes(roomId)) &&
    seriesKey(later) === seriesKey(earlier)
  );
}

/** Whether `later` is a further term of the same kind of cover. */
export function renews(later: LogRecord, earlier: LogRecord): boolean {
  return (
    later.type === 'contract' &&
    earlier.type === 'contract' &&
    later.kind === earlier.kind &&
    later.expiryDate > earlier.expiryDate &&
    seriesKey(later) === seriesKey(earlier)
  );
}

/** Why `next` cannot follow `previous` in time, if it cannot. */
export function outOfOrder(next: LogRecord, previous: LogRecord): FieldErrors | undefined {
  if (next.type === 'contract' && previous.type === 'contract') {
    if (next.expiryDate <= previous.expiryDate)
      return { expiryDate: 'The new term must end after the old one.' };
  } else if (next.date < previous.date) {
    return { date: 'This cannot be earlier than the visit that it follows.' };
  }
}
