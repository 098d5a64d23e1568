import {
  ICalAlarmRelatesTo,
  ICalAlarmType,
  ICalCalendar,
  ICalEventTransparency,
} from 'ical-generator';
import { CONTRACT_ALERT_DAYS } from '../domain/alertPlan';
import { addDays, type Day } from '../domain/day';
import { APP_NAME } from '../domain/disclaimers';
import { KINDS, type NamedRecord } from '../domain/records';

interface CalendarOptions {
  withNames: boolean;
  notifyHour: number;
  /** Milliseconds since the epoch. */
  now: number;
}

const HOUR_SECONDS = 3600;

// The library takes an all-day event's day from UTC.
const atUtcMidnight = (day: Day) => new Date(`${day}T00:00:00Z`);

function summaryOf(record: NamedRecord, withNames: boolean): string {
  const kind = KINDS[record.type];
  const what = `${kind.label} ${record.type === 'contract' ? 'expires' : 'due'}`;
  if (!withNames) return what;
  return `${what}: ${kind.title(record)}, ${record.propertyName}`.replace(/\p{Cc}+/gu, ' ');
}

/** An iCalendar file with an all-day event, and the app's own alert times, for each due date. */
export function writeCalendar(records: NamedRecord[], options: CalendarOptions): string {
  const calendar = new ICalCalendar({ prodId: { company: APP_NAME, product: 'Reminders' } });
  for (const record of records) {
    if (!record.nextDueDate) continue;
    const alertDays = record.type === 'contract' ? CONTRACT_ALERT_DAYS : [0];
    const event = calendar.createEvent({
      id: `${record.id}@pest-treatment-log`,
      // Calendars replace an event they already have only when this number has grown.
      sequence: Math.max(0, (Date.parse(record.updatedAt) - Date.parse(record.createdAt)) / 1000),
      stamp: new Date(options.now),
      allDay: true,
      start: atUtcMidnight(record.nextDueDate),
      end: atUtcMidnight(addDays(record.nextDueDate, 1)),
      transparency: ICalEventTransparency.TRANSPARENT,
      summary: summaryOf(record, options.withNames),
      description: `Open ${APP_NAME} for the details.`,
    });
    for (const days of alertDays) {
      const triggerBefore = (days * 24 - options.notifyHour) * HOUR_SECONDS;
      // Unless told otherwise, the library counts an alarm on the day from the event's end.
      event
        .createAlarm({ type: ICalAlarmType.display, triggerBefore })
        .relatesTo(ICalAlarmRelatesTo.start);
    }
  }
  return `${calendar.toString()}\r\n`;
}
