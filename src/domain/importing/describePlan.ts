import { groupBy } from '../collections';
import type { Formatter } from '../formatter';
import { describeCounts } from '../records';
import { hasOpenReminder } from '../status';
import { counted, formatCount } from '../text';
import type { ImportPlan } from './planImport';

const MOST_NAMES = 6;

export function listNames(label: string, allNames: string[]): string {
  const names = [...new Set(allNames)];
  const more =
    names.length > MOST_NAMES ? ` and ${formatCount(names.length - MOST_NAMES)} more` : '';
  return names.length > 0 ? `${label}: ${names.slice(0, MOST_NAMES).join('; ')}${more}` : '';
}

export function describePlan(plan: ImportPlan, format: Formatter) {
  const { records, properties, rooms, relinked, duplicates } = plan;
  const counts = [...groupBy(records, record => record.type)].map(
    ([type, alike]) => [type, alike.length] as const,
  );
  const days = [...new Set(records.map(record => record.date))].sort();
  const span = days.filter((_, index) => index === 0 || index === days.length - 1);
  const costs = records.flatMap(record => record.cost ?? []);
  const totals = [...groupBy(costs, cost => cost.currency)].map(([currency, alike]) =>
    format.money({ currency, cents: alike.reduce((sum, cost) => sum + cost.cents, 0) }),
  );
  const ifAny = (count: number, noun: string, rest: string) =>
    count > 0 ? `${counted(count, noun)} ${rest}` : '';
  return {
    headline: describeCounts(Object.fromEntries(counts)).join(' and ') || 'No new records',
    details: [
      span.map(format.day).join(' to '),
      listNames('Total cost', totals),
      listNames(
        'New properties',
        properties.map(property => property.name),
      ),
      listNames(
        'New rooms',
        rooms.filter(room => !room.isDefault).map(room => room.name),
      ),
      ifAny(records.filter(hasOpenReminder).length, 'reminder', 'will be open'),
      ifAny(
        records.filter(record => record.planned).length,
        'treatment',
        'will be marked as planned',
      ),
      ifAny(
        relinked.filter(record => record.supersededById).length,
        'earlier reminder',
        'will be closed by a newer treatment',
      ),
      ifAny(duplicates.length, 'row', 'already in the app'),
    ].filter(Boolean),
  };
}
