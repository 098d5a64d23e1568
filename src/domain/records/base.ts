import Joi from 'joi';
import type { Timestamp } from '../clock';
import type { Day } from '../day';
import type { DecimalSeparator } from '../decimal';
import { choice, optionalText, TEXT_LIMITS } from '../fields';
import type { Formatter } from '../formatter';
import type { Money } from '../money';
import { MAX_PHOTOS_PER_RECORD, PHOTO_TAGS, type Photo, type PhotoTag } from '../photo';

/** What every kind of record has. Lists, reminders, totals and filters need nothing more. */
export interface RecordBase {
  id: string;
  propertyId: string;
  /** Its place on the timeline. */
  date: Day;
  roomIds: string[];
  pestType: string | null;
  cost: Money | null;
  /** The day its reminder is about: the next visit, or a contract's expiry. */
  nextDueDate: Day | null;
  /** The record that re-applied or renewed this one. */
  supersededById: string | null;
  /** A planned record that will supersede this one once it is confirmed done. */
  plannedSuccessorId: string | null;
  /** When the user stopped the reminder, or marked the contract ended. */
  stoppedOn: Day | null;
  planned: boolean;
  photos: Photo[];
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** What every kind's form has. */
export interface FormBase {
  propertyId: string;
  photos: Photo[];
}

/** What a form is filled from when it opens. */
export interface FormDefaults {
  now: Timestamp;
  currency: string;
  decimalSeparator: DecimalSeparator;
}

/** A labeled value. Readers skip those without a value. */
export type Fact = readonly [label: string, value: string | null];

/** All that is particular to one kind of record. `Form` is text as typed; `Content` is its meaning. */
export interface RecordKind<Content, Form> {
  label: string;
  plural: string;
  /** The first is the default. */
  photoTags: [PhotoTag, ...PhotoTag[]];
  /** Whether a future date makes a planned record. */
  canBePlanned?: true;
  schema: Joi.ObjectSchema<Content & FormBase>;
  blankForm(defaults: FormDefaults): Form;
  toForm(content: Content, defaults: FormDefaults): Form;
  schedule(content: Content, enteredOn: Day): Pick<RecordBase, 'date' | 'nextDueDate'>;
  title(content: Content): string;
  /** One more line for lists. */
  summary(content: Content): string;
  /** Every field but the property, rooms, pest, cost and photos. */
  facts(content: Content, format: Formatter): Fact[];
  /** For parts that a record can have several of, such as products. */
  factsOfParts?(content: Content, format: Formatter): Fact[][];
  searchTexts(content: Content): (string | null)[];
  /** Present for kinds that can have a reminder. */
  reminder?: {
    followUpLabel: string;
    stopLabel: string;
    resumeLabel: string;
    /** The form for the record that supersedes this one. */
    followUpForm(content: Content, defaults: FormDefaults): Form;
  };
}

export const photoLabelSchema = Joi.object({
  tag: choice(PHOTO_TAGS, 'Choose a tag.'),
  caption: optionalText('Caption', TEXT_LIMITS.line),
});

export function recordSchema<Content>(fields: Record<string, Joi.Schema>) {
  return Joi.object<Content & FormBase, false, Record<string, unknown>>({
    propertyId: Joi.string().required().messages({ 'string.empty': 'Choose a property.' }),
    ...fields,
    photos: Joi.array()
      .max(MAX_PHOTOS_PER_RECORD)
      .required()
      .messages({ 'array.max': `A record can have at most ${MAX_PHOTOS_PER_RECORD} photos.` }),
  });
}
