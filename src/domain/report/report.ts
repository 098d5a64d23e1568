import type { Timestamp } from '../clock';
import type { Property } from '../property';
import {
  KINDS,
  type LogRecord,
  type NamedRecord,
  type RecordCounts,
  type RecordType,
} from '../records';
import type { Room } from '../room';
import { compareText } from '../text';
import type { ReportOptions } from './options';
import type { TermiteCover } from './termiteCover';

/** `reference`, such as T12, lets one part of a report point at another. */
export type ReportRecord<Type extends RecordType = RecordType> = NamedRecord<Type> & {
  reference: string;
};

/** All that a report is made from. */
export interface Report {
  options: Required<ReportOptions>;
  property: Property;
  rooms: Room[];
  /** Oldest first. */
  records: ReportRecord[];
  /** Counts the records that the options left out too. */
  recordsAtProperty: number;
  termiteCover: TermiteCover;
  generatedAt: Timestamp;
}

export function ofType<Item extends LogRecord, Type extends RecordType>(
  records: Item[],
  type: Type,
) {
  return records.filter((record): record is Item & LogRecord<Type> => record.type === type);
}

const momentOf = (record: LogRecord) => (record.type === 'sighting' ? record.seenAt : record.date);

/**
 * Orders and numbers the records in place, since there may be thousands. Costs are dropped here, so
 * that nothing later can print one.
 */
export function toReportRecords(records: NamedRecord[], { withoutCosts }: ReportOptions) {
  const counts: RecordCounts = {};
  return records
    .sort((a, b) => compareText(momentOf(a), momentOf(b)))
    .map((record): ReportRecord => {
      const number = (counts[record.type] = (counts[record.type] ?? 0) + 1);
      if (withoutCosts) record.cost = null;
      return Object.assign(record, { reference: KINDS[record.type].label.charAt(0) + number });
    });
}
