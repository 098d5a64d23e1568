import { groupBy } from '../collections';
import type { Money } from '../money';
import type { LogRecord } from '../records';
import { compareText, fold } from '../text';
import { ofType } from './report';

const happened = (record: LogRecord) => !record.planned;

/** One total for each currency. */
export function totalCosts(records: LogRecord[]): Money[] {
  const costs = records.filter(happened).flatMap(record => record.cost ?? []);
  return [...groupBy(costs, cost => cost.currency)].map(([currency, group]) => ({
    currency,
    cents: group.reduce((sum, cost) => sum + cost.cents, 0),
  }));
}

/** Each pest that was treated, seen or inspected for, by name. `records` come oldest first. */
export function latestByPest(records: LogRecord[]) {
  const visits = records.filter(({ type }) => type !== 'contract' && type !== 'notice');
  return [...groupBy(visits.filter(happened), record => fold(record.pestType ?? ''))]
    .sort(([a], [b]) => compareText(a, b))
    .map(([, group]) => ({
      pest: group[0]?.pestType,
      treatment: ofType(group, 'treatment').pop(),
      inspection: ofType(group, 'inspection').pop(),
      sighting: ofType(group, 'sighting').pop(),
    }));
}
