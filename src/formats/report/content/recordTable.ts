import { dayOf } from '../../../domain/clock';
import { describeInterval } from '../../../domain/interval';
import type { ReportRecord } from '../../../domain/report/report';
import { hasOpenReminder, statusLabel } from '../../../domain/status';
import { say, type Column, type Paragraph, type Row } from '../document';
import { thumbnails } from './photos';
import type { Voice } from './voice';

export const REFERENCE_COLUMN: Column = { title: 'No.', width: 34 };
export const DATE_COLUMN: Column = { title: 'Date', width: 86 };
export const PEST_COLUMN: Column = { title: 'Pest', width: 78 };
const COST_COLUMN: Column = { title: 'Cost', width: 64, alignRight: true };

export const labeled = (label: string, value: string | number | null) =>
  value === null ? null : `${label} ${value}`;

/** Says when a record was entered, if that is another day than the one it describes. */
export function entered({ date, createdAt }: ReportRecord, { format }: Voice): Paragraph {
  const day = dayOf(createdAt);
  return say(day !== date && `Entered ${format.day(day)}`, 'small');
}

export function dateCell(record: ReportRecord, voice: Voice, ...more: Paragraph[]): Paragraph[] {
  return [say(voice.format.day(record.date), 'strong'), ...more, entered(record, voice)];
}

export function pestAndRooms({ pestType, roomNames }: ReportRecord): Paragraph[] {
  return [say(pestType), say(roomNames.join(', '), 'small')];
}

export function status(record: ReportRecord, { today }: Voice): Paragraph {
  const label = statusLabel(record, today);
  return say(label?.text, label?.tone);
}

export function repeat({ interval }: ReportRecord<'treatment' | 'inspection'>): Paragraph {
  return say(interval && describeInterval(interval), 'small');
}

/** Only the newest of a series has a next visit. */
export function nextDue(record: ReportRecord, voice: Voice): Paragraph {
  if (!record.nextDueDate || !hasOpenReminder(record) || record.planned) return say(null);
  const due = `Next due ${voice.format.day(record.nextDueDate)}`;
  const { text, style } = status(record, voice);
  return style === 'danger' ? say(`${due}: ${text}`, style) : say(due, 'good');
}

/** Puts what every kind has, its number, cost and thumbnails, around a kind's own cells. */
export function recordRow(record: ReportRecord, { cells, notes }: Row, voice: Voice): Row {
  // An amount too wide for its column should wrap after its currency, not amid its digits.
  const cost = say(record.cost && voice.format.money(record.cost).replace(/\s/g, ' '));
  return {
    cells: [[say(record.reference, 'small')], ...cells, [cost]],
    notes,
    figures: thumbnails(record.photos, voice),
  };
}

/** For rows from `recordRow`. There is a cost column only if one of `records` has a cost. */
export function recordColumns(own: Column[], records: ReportRecord[]): Column[] {
  return [REFERENCE_COLUMN, ...own, ...(records.some(record => record.cost) ? [COST_COLUMN] : [])];
}
