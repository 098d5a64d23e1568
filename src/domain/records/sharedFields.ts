import Joi from 'joi';
import { choice, optional, readText, readWholeNumber, required, TEXT_LIMITS } from '../fields';
import {
  INTERVAL_KINDS,
  INTERVAL_UNITS,
  intervalKind,
  MAX_INTERVAL,
  PRESET_MONTHS,
  type Interval,
  type IntervalKind,
  type IntervalUnit,
} from '../interval';
import { formatAmount, parseMoney, type Money } from '../money';
import { pestNamed } from '../pests';
import type { FormDefaults } from './base';

export const optionalRooms = Joi.array().items(Joi.string()).unique().required();
export const requiredRooms = optionalRooms.min(1).messages({ 'array.min': 'Choose a room.' });

const readPest = (text: string) => readText(pestNamed(text.trim()), 'Pest type', TEXT_LIMITS.name);
export const optionalPest = optional(readPest);
export const requiredPest = required(readPest, 'Choose a pest type.');

export interface CostForm {
  cost: string;
  /** Not shown as a field. It is what an amount typed without a sign is in. */
  currency: string;
}

export const costFields = {
  cost: optional((text, context, form) =>
    parseMoney(text, String(form.currency), context.decimalSeparator),
  ),
  currency: Joi.string()
    .pattern(/^[A-Z]{3}$/)
    .required()
    .strip(),
};

export function costForm(cost: Money | null, defaults: FormDefaults): CostForm {
  return {
    cost: cost ? formatAmount(cost, defaults.decimalSeparator) : '',
    currency: cost?.currency ?? defaults.currency,
  };
}

export interface IntervalForm {
  kind: IntervalKind;
  /** Read only when `kind` is custom, as is `unit`. */
  count: string;
  unit: IntervalUnit;
}

export const intervalField = Joi.object<Interval | null, false, IntervalForm>({
  kind: choice(INTERVAL_KINDS, 'Choose a repeat interval.'),
  unit: choice(INTERVAL_UNITS, 'Choose days, weeks or months.'),
  count: Joi.when('kind', {
    is: 'custom',
    then: required(
      (text, _, form) => readWholeNumber(text, 1, MAX_INTERVAL[form.unit as IntervalUnit]),
      'Enter how often it repeats.',
    ),
  }),
}).custom(({ kind, count, unit }: Interval & { kind: IntervalKind }): Interval | null => {
  if (kind === 'none') return null;
  return kind === 'custom' ? { count, unit } : { count: PRESET_MONTHS[kind], unit: 'months' };
});

export function intervalForm(interval: Interval | null): IntervalForm {
  const kind = intervalKind(interval);
  return interval && kind === 'custom'
    ? { kind, count: String(interval.count), unit: interval.unit }
    : { kind, count: '', unit: 'months' };
}
