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
