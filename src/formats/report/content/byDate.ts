import { timeOf } from '../../../domain/clock';
import { daysBetween } from '../../../domain/day';
import { KINDS } from '../../../domain/records';
import { EVENT_LABELS, eventsInOrder, type ReportEvent } from '../../../domain/report/events';
import type { ReportRecord } from '../../../domain/report/report';
import { counted, joined } from '../../../domain/text';
import { say, type Paragraph, type Row, type Section } from '../document';
import { DATE_COLUMN, entered, pestAndRooms, REFERENCE_COLUMN, status } from './recordTable';
import type { Voice } from './voice';

const COLUMNS = [
  REFERENCE_COLUMN,
  DATE_COLUMN,
  { title: 'Event', width: 78 },
  { title: 'Pest and rooms', width: 110 },
  { title: 'Details' },
];

function details({ kind, day, record }: ReportEvent, voice: Voice): Paragraph[] {
  const title = KINDS[record.type].title(record);
  const summary = say(
    joined([title !== record.pestType && title, KINDS[record.type].summary(record)]),
  );
  if (record.type !== 'notice') return [summary];
  if (!record.replyDate) return [summary, status(record, voice)];
  if (kind === 'reported') return [summary];
  const wait = daysBetween(record.date, day);
  return [
    say(joined([`From ${record.recipient}`, record.reply])),
    say(
      wait === 0 ? 'On the day of the notice' : `${counted(wait, 'day')} after the notice`,
      'small',
    ),
  ];
}

function eventRow(event: ReportEvent, voice: Voice): Row {
  const { day, kind, record } = event;
  const time = record.type === 'sighting' && timeOf(record.seenAt);
  return {
    cells: [
      [say(record.reference, 'small')],
      [
        say(voice.format.day(day), 'strong'),
        say(time && voice.format.time(time), 'small'),
        ...(day === record.date ? [entered(record, voice)] : []),
      ],
      [say(EVENT_LABELS[kind], kind === 'planned' ? 'warning' : 'strong')],
      pestAndRooms(record),
      details(event, voice),
    ],
  };
}

export function byDateSection(records: ReportRecord[], voice: Voice): Section {
  const rows = eventsInOrder(records, voice.today).map(event => eventRow(event, voice));
  return {
    title: 'History by date',
    holds: counted(rows.length, 'event'),
    intro:
      'Oldest first, and by kind within a day. Each number leads to the full record in the sections that follow.',
    tables: rows.length > 0 ? [{ columns: COLUMNS, rows }] : [],
  };
}
