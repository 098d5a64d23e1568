// The shapes of stored values. These are not the forms' rules: those depend on today's date and may
// get stricter, and a record that was once saved must always come back.
import Joi from 'joi';
import { dayOf } from '../../domain/clock';
import { DATE_FORMATS } from '../../domain/dateFormat';
import { isDay } from '../../domain/day';
import { INTERVAL_UNITS, MAX_INTERVAL, type Interval } from '../../domain/interval';
import type { Money } from '../../domain/money';
import { PHOTO_TAGS, PHOTO_TIME_LABELS, type Photo } from '../../domain/photo';
import { PROPERTY_TYPES, type Property } from '../../domain/property';
import { KINDS, type LogRecord, type RecordType } from '../../domain/records';
import type { RecordBase } from '../../domain/records/base';
import { CONTRACT_KINDS, CONTRACT_REMEDIES, YES_OR_NO } from '../../domain/records/contract';
import { FINDINGS } from '../../domain/records/inspection';
import { NOTICE_METHODS } from '../../domain/records/notice';
import type { Product } from '../../domain/records/product';
import { SIGHTING_EVIDENCE } from '../../domain/records/sighting';
import type { Room } from '../../domain/room';
import type { Preferences } from '../../domain/settings';
import { CONTENT_PATH, FORMAT, FORMAT_VERSION, type ListName, type Manifest } from './layout';
import { BackupProblem } from './problems';

/** A field that is added to a domain type does not compile until it has a schema here. */
type Fields<Value> = Record<keyof Value, Joi.Schema>;

const shape = <Value>(fields: Fields<Value>) => Joi.object<Value, false, object>(fields);
const oneOf = (options: object) => Joi.valid(...Object.keys(options));
const listOf = (item: Joi.Schema) => Joi.array().items(item);

const startingWithADay = (pattern: RegExp) =>
  Joi.string().custom((value: string, helpers) =>
    pattern.test(value) && isDay(dayOf(value)) ? value : helpers.error('any.invalid'),
  );
const day = startingWithADay(/^.{10}$/);
const dayAndMaybeTime = startingWithADay(/^.{10}(T([01]\d|2[0-3]):[0-5]\d)?$/);
const timestamp = startingWithADay(/^.{10}T([01]\d|2[0-3])(:[0-5]\d){2}[+-][01]\d:[0-5]\d$/);

const MAX_TEXT_LENGTH = 100_000;
// The phone's SQLite driver would cut text at a NUL.
const text = Joi.string().max(MAX_TEXT_LENGTH).pattern(/\0/, { invert: true, name: 'NUL' });
const optionalText = text.allow('', null);
const wholeNumber = Joi.number().integer().min(0);
const currency = Joi.string().pattern(/^[A-Z]{3}$/, 'currency code');

const photo = shape<Photo>({
  // It becomes a file name.
  id: Joi.string().pattern(/^[0-9a-z-]{1,64}$/, 'photo id'),
  tag: oneOf(PHOTO_TAGS),
  caption: optionalText,
  source: oneOf(PHOTO_TIME_LABELS),
  takenAt: timestamp,
  width: wholeNumber,
  height: wholeNumber,
});

const interval = shape<Interval>({
  count: wholeNumber.min(1).max(MAX_INTERVAL.days),
  unit: oneOf(INTERVAL_UNITS),
}).allow(null);

const product = shape<Product>({
  product: optionalText,
  brand: optionalText,
  registrationNo: optionalText,
  quantity: Joi.number().positive().allow(null),
  unit: optionalText,
});

const SHARED_FIELDS: Fields<RecordBase> = {
  id: text,
  propertyId: text,
  date: day,
  roomIds: listOf(text),
  pestType: optionalText,
  cost: shape<Money>({ cents: wholeNumber, currency }).allow(null),
  nextDueDate: day.allow(null),
  supersededById: text.allow(null),
  plannedSuccessorId: text.allow(null),
  stoppedOn: day.allow(null),
  planned: Joi.boolean(),
  photos: listOf(photo),
  createdAt: timestamp,
  updatedAt: timestamp,
};

/** Each kind's own fields, and the shared ones that it narrows. */
const OWN_FIELDS: {
  [Type in RecordType]: Fields<Omit<LogRecord<Type>, keyof RecordBase | 'type'>> &
    Partial<Fields<RecordBase>>;
} = {
  treatment: {
    roomIds: listOf(text).min(1),
    pestType: text,
    interval,
    products: listOf(product),
    company: optionalText,
    technician: optionalText,
    licenseNo: optionalText,
    notes: optionalText,
  },
  sighting: {
    pestType: text,
    nextDueDate: Joi.valid(null),
    seenAt: dayAndMaybeTime,
    count: wholeNumber.allow(null),
    evidence: oneOf(SIGHTING_EVIDENCE).allow(null),
    note: optionalText,
  },
  contract: {
    nextDueDate: day,
    company: text,
    kind: oneOf(CONTRACT_KINDS),
    startDate: day.allow(null),
    expiryDate: day,
    coverage: optionalText,
    contractNo: optionalText,
    phone: optionalText,
    remedy: oneOf(CONTRACT_REMEDIES).allow(null),
    transferable: oneOf(YES_OR_NO).allow(null),
  },
  inspection: {
    pestType: text,
    finding: oneOf(FINDINGS),
    interval,
    company: optionalText,
    inspector: optionalText,
    stationsChecked: wholeNumber.allow(null),
    stationsActive: wholeNumber.allow(null),
    damageNotes: optionalText,
  },
  notice: {
    nextDueDate: Joi.valid(null),
    recipient: text,
    method: oneOf(NOTICE_METHODS),
    message: optionalText,
    reply: optionalText,
    replyDate: day.allow(null),
  },
};

const record = Joi.alternatives().conditional('.type', {
  switch: Object.entries(OWN_FIELDS).map(([type, fields]) => ({
    is: type,
    then: Joi.object({ type, ...SHARED_FIELDS, ...fields }),
  })),
  otherwise: Joi.object({ type: oneOf(KINDS) }),
});

const property = shape<Property>({
  id: text,
  name: text,
  type: oneOf(PROPERTY_TYPES),
  addressText: optionalText,
  notes: optionalText,
  createdAt: timestamp,
  updatedAt: timestamp,
});

const room = shape<Room>({
  id: text,
  propertyId: text,
  name: text,
  isDefault: Joi.boolean(),
  sortOrder: wholeNumber,
});

export const PART_SCHEMAS: Record<ListName, Joi.Schema> = {
  properties: listOf(property),
  rooms: listOf(room),
  records: listOf(record),
};

export const settingsSchema = shape<Preferences>({
  notifyHour: wholeNumber.max(23),
  currency,
  dateFormat: Joi.valid(...DATE_FORMATS),
});

export const manifestSchema = shape<Manifest>({
  format: Joi.valid(FORMAT),
  version: Joi.valid(FORMAT_VERSION),
  createdAt: timestamp,
  files: Joi.object().pattern(CONTENT_PATH, Joi.string()),
});

/** Every field must be there and of its exact type, and no other field may be. */
export function checkShape(schema: Joi.Schema, value: unknown, path: string): void {
  const { error } = schema.validate(value, { presence: 'required', convert: false });
  if (error) throw new BackupProblem('illFormed', `${path}: ${error.message}`);
}
