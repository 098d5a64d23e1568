import { addMonths, dayParts, daysBetween, type Day } from '../../../domain/day';
import type { Incoming } from '../../../domain/importing/incoming';
import { nextDueDate, type Interval } from '../../../domain/interval';
import { refused, type Parsed } from '../../../domain/parsed';
import { dayReadings } from '../values/dates';
import { readRepeat } from '../values/repeat';
import { readStatus, readYesOrNo } from '../values/words';
import type { RowReader, Value } from './RowReader';

export function readDayOf(reader: RowReader, value: Value): Parsed<Day> {
  const readings = dayReadings(value.text, reader.context.today);
  return reader.settle(value, readings, 'Write a real day with its year, such as 2025-03-31.');
}

function intervalBetween(date: Day, due: Day): Parsed<Interval | null> {
  if (due <= date) return refused('It must come after the treatment’s date.');
  const [from, to] = [dayParts(date), dayParts(due)];
  const months = (to.year - from.year) * 12 + to.month - from.month;
  return readRepeat(
    addMonths(date, months) === due ? `${months} months` : `${daysBetween(date, due)} days`,
  );
}

/** The app keeps an interval and computes the due date, so a due date alone becomes an interval. */
export function readInterval(reader: RowReader, date: Day | undefined): Interval | null {
  const repeat = reader.optional(reader.value('repeat'), ({ text, source }) =>
    readRepeat(text, source.headerUnit),
  );
  const dueValue = reader.value('nextDue');
  const due = reader.optional(dueValue, value => readDayOf(reader, value));
  if (!date || !dueValue || !due) return repeat ?? null;
  if (!repeat) return reader.optional(dueValue, () => intervalBetween(date, due)) ?? null;
  const computed = nextDueDate(date, repeat);
  if (due !== computed)
    reader.moveToNotes(dueValue, `is not the ${computed} that the repeat interval gives`);
  return repeat;
}

type Standing = Pick<Incoming, 'reminder' | 'planned' | 'stoppedOn' | 'recordId' | 'followedBy'>;

/** What the row says about the treatment's reminder, and whether it has happened yet. */
export function readStanding(reader: RowReader): Standing {
  const status = reader.essential(reader.value('status'), ({ text }) => readStatus(text));
  const planned = reader.essential(reader.value('planned'), ({ text }) => readYesOrNo(text));
  return {
    reminder: status === 'planned' || status === 'done' ? undefined : status,
    planned: status === 'planned' || (planned && planned === 'yes'),
    stoppedOn: reader.essential(reader.value('stoppedOn'), value => readDayOf(reader, value)),
    recordId: reader.text('recordId'),
    followedBy: reader.text('followedBy'),
  };
}
