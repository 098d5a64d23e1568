import { keysOf } from '../collections';
import { counted, joined } from '../text';
import type { FormBase, RecordBase, RecordKind } from './base';
import { contract } from './contract';
import { inspection } from './inspection';
import { notice } from './notice';
import { sighting } from './sighting';
import { treatment } from './treatment';

const DEFINITIONS = { treatment, sighting, contract, inspection, notice };

export type RecordType = keyof typeof DEFINITIONS;

type ToForm<Type extends RecordType> = (typeof DEFINITIONS)[Type]['toForm'];
type ContentOf<Type extends RecordType> = Parameters<ToForm<Type>>[0];
type FieldsOf<Type extends RecordType> = ReturnType<ToForm<Type>>;

export type RecordContent = ContentOf<RecordType> & FormBase;
export type RecordForm<Type extends RecordType = RecordType> = FieldsOf<Type> & FormBase;

export type LogRecord<Type extends RecordType = RecordType> = {
  [Each in Type]: { type: Each } & RecordBase & ContentOf<Each>;
}[Type];

/** A record as it is read back, with the names that its ids stand for. */
export type NamedRecord<Type extends RecordType = RecordType> = LogRecord<Type> & {
  propertyName: string;
  roomNames: string[];
};

/** Look a record's own kind up by its `type`: `KINDS[record.type].title(record)`. */
export const KINDS: Record<
  RecordType,
  RecordKind<ContentOf<RecordType>, FieldsOf<RecordType>>
> = DEFINITIONS;

export const RECORD_TYPES = keysOf(KINDS);

export type RecordCounts = Partial<Record<RecordType, number>>;

export function totalOf(counts: RecordCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

/** `['3 treatments', '1 sighting']` */
export function describeCounts(counts: RecordCounts): string[] {
  return RECORD_TYPES.flatMap(type => {
    const count = counts[type];
    return count ? counted(count, KINDS[type].label, KINDS[type].plural).toLowerCase() : [];
  });
}

/** `4 records (3 treatments, 1 sighting) and 2 photos` */
export function describeHoldings(counts: RecordCounts, photos: number): string {
  const kinds = describeCounts(counts).join(', ');
  const records = joined([counted(totalOf(counts), 'record'), kinds && `(${kinds})`], ' ');
  return joined([records, photos > 0 && counted(photos, 'photo')], ' and ');
}
