import { daysBetween, type Day } from './day';
import type { LogRecord } from './records';
import { counted } from './text';

export const DUE_SOON_DAYS = 30;
export const EXPIRING_DAYS = 60;

type RepeatStatus = 'superseded' | 'none' | 'stopped' | 'overdue' | 'due soon' | 'scheduled';
type ContractStatus = 'renewed' | 'ended' | 'expired' | 'expiring' | 'active';
type NoticeStatus = 'answered' | 'unanswered';
export type Status = RepeatStatus | ContractStatus | NoticeStatus;

export function hasOpenReminder({ nextDueDate, supersededById, stoppedOn }: LogRecord): boolean {
  return nextDueDate !== null && !supersededById && !stoppedOn;
}

export function dueBand(dueDate: Day, today: Day) {
  if (dueDate < today) return 'overdue';
  return daysBetween(today, dueDate) <= DUE_SOON_DAYS ? 'due soon' : 'scheduled';
}

function repeatStatus(record: LogRecord, today: Day): RepeatStatus {
  if (record.supersededById) return 'superseded';
  if (!record.nextDueDate) return 'none';
  if (record.stoppedOn) return 'stopped';
  return dueBand(record.nextDueDate, today);
}

function contractStatus(contract: LogRecord<'contract'>, today: Day): ContractStatus {
  if (contract.supersededById) return 'renewed';
  if (contract.stoppedOn) return 'ended';
  if (contract.expiryDate < today) return 'expired';
  return daysBetween(today, contract.expiryDate) <= EXPIRING_DAYS ? 'expiring' : 'active';
}

export function statusOf(record: LogRecord, today: Day): Status {
  if (record.type === 'contract') return contractStatus(record, today);
  if (record.type === 'notice') return record.replyDate ? 'answered' : 'unanswered';
  return repeatStatus(record, today);
}

export type Tone = 'danger' | 'warning' | 'good' | 'neutral';

export interface StatusLabel {
  text: string;
  tone: Tone;
}

/** The status in words. Null for a record that has none. */
export function statusLabel(record: LogRecord, today: Day): StatusLabel | null {
  const distance = Math.abs(daysBetween(today, record.nextDueDate ?? record.date));
  const days = counted(distance, 'day');
  switch (statusOf(record, today)) {
    case 'none':
      return null;
    case 'overdue':
      return { text: `${days} overdue`, tone: 'danger' };
    case 'due soon':
      return { text: distance === 0 ? 'Due today' : `Due in ${days}`, tone: 'warning' };
    case 'scheduled':
      return { text: 'Scheduled', tone: 'good' };
    case 'superseded':
      return { text: 'Superseded', tone: 'neutral' };
    case 'stopped':
      return { text: 'Reminder stopped', tone: 'neutral' };
    case 'expired':
      return { text: `Expired ${days} ago`, tone: 'danger' };
    case 'expiring':
      return { text: `Expiring, ${days} left`, tone: 'warning' };
    case 'active':
      return { text: 'Active', tone: 'good' };
    case 'renewed':
      return { text: 'Renewed', tone: 'neutral' };
    case 'ended':
      return { text: 'Ended', tone: 'neutral' };
    case 'answered':
      return { text: 'Answered', tone: 'good' };
    case 'unanswered':
      return { text: distance === 0 ? 'No reply yet' : `${days} without reply`, tone: 'warning' };
  }
}
