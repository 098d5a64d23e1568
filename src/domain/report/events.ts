import { keysOf } from '../collections';
import type { Day } from '../day';
import { compareText } from '../text';
import type { ReportRecord } from './report';
import { isOver, lastCoveredDay } from './termiteCover';

/** Only sightings have a time, so the events of one day go in this order. */
export const EVENT_LABELS = {
  seen: 'Seen',
  reported: 'Reported',
  answered: 'Answered',
  inspected: 'Inspected',
  treated: 'Treated',
  planned: 'Planned',
  contractEntered: 'Contract on file',
  contractBegan: 'Contract began',
  contractEnded: 'Contract ended',
};
type EventKind = keyof typeof EVENT_LABELS;
const ORDER = keysOf(EVENT_LABELS);

export interface ReportEvent {
  day: Day;
  kind: EventKind;
  record: ReportRecord;
}

function eventsOf(record: ReportRecord, today: Day): ReportEvent[] {
  const event = (kind: EventKind, day = record.date) => ({ day, kind, record });
  switch (record.type) {
    case 'sighting':
      return [event('seen')];
    case 'inspection':
      return [event('inspected')];
    case 'treatment':
      return [event(record.planned ? 'planned' : 'treated')];
    case 'notice':
      return [
        event('reported'),
        ...(record.replyDate ? [event('answered', record.replyDate)] : []),
      ];
    case 'contract': {
      const lastDay = lastCoveredDay(record);
      if (record.date > today || record.date > lastDay) return [];
      const start = event(record.startDate ? 'contractBegan' : 'contractEntered');
      return isOver(record, today) ? [start, event('contractEnded', lastDay)] : [start];
    }
  }
}

export function eventsInOrder(records: ReportRecord[], today: Day): ReportEvent[] {
  return records
    .flatMap(record => eventsOf(record, today))
    .sort((a, b) => compareText(a.day, b.day) || ORDER.indexOf(a.kind) - ORDER.indexOf(b.kind));
}
