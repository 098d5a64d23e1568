import Joi from 'joi';
import { FIRST_DAY, isDay, LAST_DAY, type Day } from './day';
import type { DecimalSeparator } from './decimal';
import { parsed, refused, type Parsed } from './parsed';
import { formatCount, halfWidth } from './text';

export const TEXT_LIMITS = { name: 60, line: 200, shortNote: 200, notes: 10_000 };

/** What is needed, beside the text itself, to read a form. */
export interface FormContext {
  today: Day;
  decimalSeparator: DecimalSeparator;
}

/** Messages by the path of their field, such as `products.0.quantity`. */
export type FieldErrors = Record<string, string>;

export type Validated<Value> = { ok: true; value: Value } | { ok: false; errors: FieldErrors };

export function validate<Value>(
  schema: Joi.ObjectSchema<Value>,
  form: object,
  context?: FormContext,
): Validated<Value> {
  const result = schema.validate(form, { abortEarly: false, context });
  if (!result.error) return { ok: true, value: result.value };
  const errors: FieldErrors = {};
  for (const { path, message } of result.error.details) errors[path.join('.')] ??= message;
  return { ok: false, errors };
}

/** `siblings` are the other fields of the same form; those declared earlier are already read. */
type Reader = (
  text: string,
  context: FormContext,
  siblings: Record<string, unknown>,
) => Parsed<unknown>;

/** A text field, blank or not, that `read` turns into its value. */
export function textField(read: Reader) {
  return Joi.string()
    .min(0)
    .custom((text: string, helpers) => {
      const [siblings] = helpers.state.ancestors as [Record<string, unknown>];
      const result = read(text, helpers.prefs.context as FormContext, siblings);
      return result.ok
        ? result.value
        : helpers.message({ custom: '{#text}' }, { text: result.message });
    });
}

function unlessBlank(read: Reader, whenBlank: Parsed<null>): Reader {
  return (text, context, siblings) => (text.trim() ? read(text, context, siblings) : whenBlank);
}

export const optional = (read: Reader) => textField(unlessBlank(read, parsed(null))).default(null);

export const required = (read: Reader, whenBlank: string) =>
  textField(unlessBlank(read, refused(whenBlank))).required();

export function readText(text: string, label: string, limit: number): Parsed<string> {
  // The phone's SQLite driver would silently cut the text at this character.
  if (text.includes('\0')) return refused(`${label} contains a NUL character.`);
  // An emoji is one character to the user and two to `length`.
  if (text.length > limit && [...text].length > limit) {
    return refused(`${label} can have at most ${formatCount(limit)} characters.`);
  }
  return parsed(text);
}

export const optionalText = (label: string, limit: number) =>
  optional(text => readText(text.trim(), label, limit));

export const requiredText = (label: string, limit: number, whenBlank: string) =>
  required(text => readText(text.trim(), label, limit), whenBlank);

function readChoice(options: Record<string, string>): Reader {
  const message = `Choose one of: ${Object.values(options).join(', ')}.`;
  return key => (Object.hasOwn(options, key) ? parsed(key) : refused(message));
}

export const choice = (options: Record<string, string>, whenBlank: string) =>
  required(readChoice(options), whenBlank);

export const optionalChoice = (options: Record<string, string>) => optional(readChoice(options));

export function readWholeNumber(typed: string, min: number, max: number): Parsed<number> {
  const text = halfWidth(typed);
  const value = Number(text);
  return /^\s*\d+\s*$/.test(text) && value >= min && value <= max
    ? parsed(value)
    : refused(`Enter a whole number from ${min} to ${formatCount(max)}.`);
}

export function readDay(text: string): Parsed<Day> {
  return isDay(text) && text >= FIRST_DAY && text <= LAST_DAY
    ? parsed(text)
    : refused('Choose a real date between 1900 and 2199.');
}

export function readPastDay(text: string, { today }: FormContext): Parsed<Day> {
  const day = readDay(text);
  return day.ok && day.value > today ? refused('This date cannot be in the future.') : day;
}
