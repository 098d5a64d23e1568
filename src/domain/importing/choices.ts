import Joi from 'joi';
import { requiredText, TEXT_LIMITS } from '../fields';
import { FIELDS, fieldsFor, type Field, type ImportedType } from './fields';

/** American is `12/31/2027` and `1,234.5`. European is `31/12/2027` and `1.234,5`. */
export type Style = 'american' | 'european';

/** A file may have one style for dates and the other for numbers, as British ones do. */
export type Topic = 'dates' | 'numbers';

/** Every record needs these, and the user can give a value for rows that lack one. */
export const GIVEN_FIELDS = ['property', 'room', 'pest'] as const;
export type GivenField = (typeof GIVEN_FIELDS)[number];

/** A row can take these from the row above. */
export const FILLED_DOWN_FIELDS = ['date', 'apartment', ...GIVEN_FIELDS] as const;

export const givenValueSchema = Joi.object({
  name: requiredText('Name', TEXT_LIMITS.name, 'Enter a name.'),
});

export interface TableChoices {
  included: boolean;
  /** Of rows that do not name their own. */
  type: ImportedType;
  /** For each of the table's columns. Null leaves it out. */
  fields: (Field | null)[];
  given: Partial<Record<GivenField, string>>;
  /** Whether an empty date, property, room or pest repeats the one above, as merged cells do. */
  fillsDown: boolean;
}

/** All that the user decides about how a file is read. */
export interface ImportChoices {
  tables: TableChoices[];
  /** Of amounts that name none. */
  currency: string;
  /** Used only where the file itself leaves the style open. */
  answers: Partial<Record<Topic, Style>>;
  /** Whether an optional value that cannot be read goes to the notes, rather than stop its row. */
  keepsUnreadInNotes: boolean;
}

/** Takes the field from any other column, unless several can hold it. */
export function withField(
  choices: TableChoices,
  position: number,
  field: Field | null,
): TableChoices {
  const isTaken = (other: Field | null) => field && other === field && !FIELDS[field].repeats;
  const fields = choices.fields.map(other => (isTaken(other) ? null : other));
  fields[position] = field;
  return { ...choices, fields };
}

/** A treatment's quantity is a sighting's count. Other matches wait, in case the user goes back. */
export function withType(choices: TableChoices, type: ImportedType): TableChoices {
  const [from, to] =
    type === 'sighting' ? (['quantity', 'count'] as const) : (['count', 'quantity'] as const);
  const { fields } = choices;
  const swaps = fields.includes(from) && !fields.includes(to) && !fields.includes('type');
  return { ...(swaps ? withField(choices, fields.indexOf(from), to) : choices), type };
}

/** The field that each column is imported as. Null for one that is left out. */
export function importedFields({ type, fields }: TableChoices): (Field | null)[] {
  const possible = fieldsFor(type, fields);
  return fields.map(field => (field && possible.includes(field) ? field : null));
}

/** What no row can be read without. */
export function missingFields({ included, fields, given }: TableChoices): Field[] {
  if (!included) return [];
  const present = [...fields, ...GIVEN_FIELDS.filter(field => given[field])];
  if (fields.includes('apartment')) present.push('property');
  return (['date', ...GIVEN_FIELDS] as const).filter(field => !present.includes(field));
}
