import { KINDS, type LogRecord, type RecordContent, type RecordType } from '.';
import { dayOf, type Timestamp } from '../clock';
import type { RecordBase } from './base';

interface Parts {
  id: string;
  type: RecordType;
  /** What the schema of `type` made of the form. */
  content: RecordContent;
  now: Timestamp;
  /** The stored record, when this is an edit. */
  existing?: RecordBase;
}

export function buildRecord({ id, type, content, now, existing }: Parts): LogRecord {
  const kind = KINDS[type];
  const createdAt = existing?.createdAt ?? now;
  const { date, nextDueDate } = kind.schedule(content, dayOf(createdAt));
  const base: RecordBase = {
    id,
    propertyId: content.propertyId,
    date,
    roomIds: [],
    pestType: null,
    cost: null,
    nextDueDate,
    supersededById: existing?.supersededById ?? null,
    plannedSuccessorId: existing?.plannedSuccessorId ?? null,
    stoppedOn: nextDueDate && existing ? existing.stoppedOn : null,
    planned: existing?.planned === true || (kind.canBePlanned === true && date > dayOf(now)),
    photos: content.photos,
    createdAt,
    updatedAt: now,
  };
  return { type, ...base, ...content } as LogRecord;
}
