import { addDays, addMonths, type Day } from './day';
import { counted } from './text';

export type IntervalUnit = 'days' | 'weeks' | 'months';

export interface Interval {
  count: number;
  unit: IntervalUnit;
}

/** Each is 20 years. */
export const MAX_INTERVAL: Record<IntervalUnit, number> = { days: 7300, weeks: 1040, months: 240 };

export const INTERVAL_UNITS: Record<IntervalUnit, string> = {
  days: 'Days',
  weeks: 'Weeks',
  months: 'Months',
};

export const INTERVAL_KINDS = {
  none: 'None',
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  annual: 'Annual',
  custom: 'Custom',
};
export type IntervalKind = keyof typeof INTERVAL_KINDS;

export const PRESET_MONTHS = { monthly: 1, quarterly: 3, annual: 12 };

export function intervalKind(interval: Interval | null): IntervalKind {
  if (!interval) return 'none';
  if (interval.unit !== 'months') return 'custom';
  const presets = ['monthly', 'quarterly', 'annual'] as const;
  return presets.find(preset => PRESET_MONTHS[preset] === interval.count) ?? 'custom';
}

export function nextDueDate(date: Day, interval: Interval | null): Day | null {
  if (!interval) return null;
  if (interval.unit === 'months') return addMonths(date, interval.count);
  return addDays(date, interval.count * (interval.unit === 'weeks' ? 7 : 1));
}

export function describeInterval(interval: Interval): string {
  const kind = intervalKind(interval);
  if (kind !== 'custom') return INTERVAL_KINDS[kind];
  if (interval.unit === 'months' && interval.count % 12 === 0)
    return `Every ${interval.count / 12} years`;
  const unit = interval.unit.slice(0, -1);
  return `Every ${interval.count === 1 ? unit : counted(interval.count, unit)}`;
}
