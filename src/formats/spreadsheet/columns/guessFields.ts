import type { Field } from '../../../domain/importing/fields';
import { PESTS } from '../../../domain/pests';
import { DEFAULT_ROOMS } from '../../../domain/room';
import { resemblesDate } from '../values/dates';
import { wordKey } from '../values/words';

/** A column's header and its first values. */
export interface Sample {
  name: string;
  values: string[];
}

export function mostly({ values }: Sample, test: (value: string) => boolean): boolean {
  return values.filter(test).length * 2 >= Math.max(1, values.length);
}

export const resemblesAmount = (value: string) => /^\D*\d([\d\s.,'’]*\d)?\D*$/.test(value);

function isAmong(names: string[]) {
  const keys = new Set(names.map(wordKey));
  return (value: string) => keys.has(wordKey(value));
}

const CLUES: [Field, (column: Sample) => boolean][] = [
  [
    'nextDue',
    column =>
      /\b(next|due)\b/i.test(column.name) &&
      !/invoice|pay|bill|rent/i.test(column.name) &&
      mostly(column, resemblesDate),
  ],
  // A bare number under an unknown header is more likely an invoice's than a date's.
  [
    'date',
    column =>
      mostly(
        column,
        value => resemblesDate(value) && (/\D/.test(value) || /date/i.test(column.name)),
      ),
  ],
  [
    'cost',
    column =>
      /\b(cost|price)\b/i.test(column.name) &&
      !/\b(per|unit|each)\b|\//i.test(column.name) &&
      mostly(column, resemblesAmount),
  ],
  ['registrationNo', ({ name }) => /\breg(istration)?\b/i.test(name)],
  ['notes', ({ name }) => /\b(notes?|comments?)\b/i.test(name)],
  ['company', ({ name }) => /\bcompany$/i.test(name)],
  [
    'room',
    column =>
      /^(what|which) (room|area)|^where\b/i.test(column.name) ||
      mostly(column, isAmong(DEFAULT_ROOMS)),
  ],
  ['pest', column => /\bpests?\b(?! control)/i.test(column.name) || mostly(column, isAmong(PESTS))],
  ['property', ({ name }) => /^(what|which) (property|building)|^property ?\//i.test(name)],
  [
    'product',
    ({ name }) => /^(what|which) product|^(product|chemical) ?\/|\/ ?product$/i.test(name),
  ],
];

/** Fills in fields that no header names outright, from words in the other headers and from cells. */
export function guessFields(columns: Sample[], named: (Field | null)[]): (Field | null)[] {
  const fields = [...named];
  for (const [field, fits] of CLUES) {
    if (fields.includes(field)) continue;
    const position = columns.findIndex((column, index) => !fields[index] && fits(column));
    if (position >= 0) fields[position] = field;
  }
  return fields;
}
