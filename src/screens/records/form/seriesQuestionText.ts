import type { SeriesQuestion } from '../../../actions/placeInSeries';
import type { Formatter } from '../../../domain/formatter';
import { KINDS, type NamedRecord } from '../../../domain/records';

function describe(record: NamedRecord, format: Formatter): string {
  const title = KINDS[record.type].title(record);
  return record.type === 'contract'
    ? `${title} with ${record.company}, until ${format.day(record.expiryDate)}`
    : `${title} in ${record.roomNames.join(', ')} on ${format.day(record.date)}`;
}

export function seriesQuestionText({ earlier, later, differs }: SeriesQuestion, format: Formatter) {
  const others = [...earlier, ...(later ? [later] : [])];
  const list = others.map(record => describe(record, format)).join('\n');
  if (later) {
    return {
      title: 'Save this as history?',
      message: `A newer visit has already repeated this one, so it needs no reminder of its own.\n\n${list}`,
      yes: 'Save as history',
      no: 'Keep its reminder',
    };
  }
  if (earlier[0]?.type === 'contract') {
    return {
      title: 'Is this a renewal?',
      message: `It runs past a contract that you already have.\n\n${list}`,
      yes: 'Mark the old one renewed',
      no: 'Keep both',
    };
  }
  const reminders = earlier.length === 1 ? 'reminder' : 'reminders';
  const reason = differs
    ? 'This has another pest, or fewer rooms, than the visit before it.'
    : 'This repeats what you logged before.';
  return {
    title: `Close the earlier ${reminders}?`,
    message: `${reason}\n\n${list}`,
    yes: `Close the old ${reminders}`,
    no: `Keep the old ${reminders}`,
  };
}
