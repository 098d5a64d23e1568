import { keysOf } from '../../../domain/collections';
import type { Day } from '../../../domain/day';
import { readWholeNumber, validate } from '../../../domain/fields';
import type { TableChoices } from '../../../domain/importing/choices';
import { belongsTo, type ImportedType } from '../../../domain/importing/fields';
import type { Incoming, Origin } from '../../../domain/importing/incoming';
import { parsed, refused, type Parsed } from '../../../domain/parsed';
import { KINDS } from '../../../domain/records';
import { costForm, intervalForm } from '../../../domain/records/sharedFields';
import { MAX_SEEN, type SightingForm } from '../../../domain/records/sighting';
import type { TreatmentForm } from '../../../domain/records/treatment';
import { joined } from '../../../domain/text';
import { readTime, splitMoment } from '../values/dates';
import { splitRooms } from '../values/roomList';
import { readEvidence, readRecordType } from '../values/words';
import { readCost } from './cost';
import { readProducts } from './products';
import type { RowReader } from './RowReader';
import { readDayOf, readInterval, readStanding } from './schedule';

type OwnFields<Form> = Omit<Form, 'roomIds' | 'pestType'>;

function readImportedType(text: string): Parsed<ImportedType> {
  const type = readRecordType(text);
  if (!type.ok) return type;
  return type.value === 'treatment' || type.value === 'sighting'
    ? parsed(type.value)
    : refused('Only treatments and sightings can be imported.');
}

function readPropertyName(reader: RowReader, given = ''): string {
  const apartment = reader.text('apartment');
  const isBareNumber = /^(\p{L}?-?\d[\p{L}\d-]{0,4}|\p{L})$/u.test(apartment);
  return joined(
    [reader.text('property') || given, isBareNumber ? `Unit ${apartment}` : apartment],
    ', ',
  );
}

/** Read last, since other fields can add to it. Each column but the main one is named. */
function readNotes(reader: RowReader): string {
  const [main] = reader.context.layout.get('notes')?.filter(source => source.isUsualName) ?? [];
  const notes = reader
    .values('notes')
    .map(({ source, text }) => (source === main ? text : `${source.name}: ${text}`));
  return [...notes, ...reader.asides].join('\n');
}

function treatmentFields(reader: RowReader, date?: Day): OwnFields<TreatmentForm> {
  const { currency, today } = reader.context;
  return {
    date: date ?? '',
    products: readProducts(reader),
    ...costForm(readCost(reader), { now: today, currency, decimalSeparator: '.' }),
    interval: intervalForm(readInterval(reader, date)),
    technician: reader.text('technician'),
    company: reader.text('company'),
    licenseNo: reader.text('licenseNo'),
    notes: readNotes(reader),
  };
}

function sightingFields(reader: RowReader, date?: Day): OwnFields<SightingForm> {
  const time =
    reader.optional(reader.value('time'), ({ text }) => readTime(splitMoment(text).time ?? text)) ??
    reader.optional(reader.value('date'), ({ text }) => {
      const afterDate = splitMoment(text).time;
      return afterDate ? readTime(afterDate) : parsed('');
    });
  const count = reader.optional(reader.value('count'), ({ text }) =>
    readWholeNumber(text.replace(/[.,]00?$|,(?=\d{3}\b)/g, ''), 1, MAX_SEEN),
  );
  return {
    seenAt: { date: date ?? '', time: time ?? '' },
    count: String(count ?? ''),
    evidence: reader.optional(reader.value('evidence'), ({ text }) => readEvidence(text)) ?? '',
    note: readNotes(reader),
  };
}

const OWN_FIELDS = { treatment: treatmentFields, sighting: sightingFields };

/** Fills in the record's form and has its schema check it. The reader keeps any problems. */
export function readRecord(
  reader: RowReader,
  choices: TableChoices,
  origin: Origin,
): Incoming | undefined {
  const { given } = choices;
  const { layout, today } = reader.context;
  const type =
    reader.essential(reader.value('type'), ({ text }) => readImportedType(text)) ?? choices.type;
  if (reader.problems.length > 0) return undefined;
  for (const field of layout.keys()) {
    if (belongsTo(type, field)) continue;
    for (const value of reader.values(field))
      reader.moveToNotes(value, `has no place in a ${type}`);
  }

  const propertyName = readPropertyName(reader, given.property);
  const roomNames = splitRooms(
    reader
      .values('room')
      .map(({ text }) => text)
      .join('\n') ||
      (given.room ?? ''),
  );
  const pestType = reader.text('pest') || given.pest;
  const dateValue = reader.value('date');
  const required = { date: dateValue, property: propertyName, room: roomNames[0], pest: pestType };
  const missing = keysOf(required).filter(field => !required[field]);
  if (missing.length > 0) reader.problems.push(`It has no ${missing.join(', no ')}.`);

  const date = reader.essential(dateValue, value => readDayOf(reader, value));
  const standing = type === 'treatment' && readStanding(reader);
  const fields = OWN_FIELDS[type](reader, date);
  if (reader.problems.length > 0) return undefined;

  const form = { propertyId: propertyName, roomIds: roomNames, pestType, photos: [], ...fields };
  const content = validate(KINDS[type].schema, form, { today, decimalSeparator: '.' });
  if (content.ok)
    return { ...origin, type, content: content.value, propertyName, roomNames, ...standing };
  reader.problems.push(...Object.values(content.errors));
  return undefined;
}
