import { keysOf } from '../collections';

export const IMPORTED_TYPES = { treatment: 'Treatments', sighting: 'Sightings' };
export type ImportedType = keyof typeof IMPORTED_TYPES;

interface FieldRules {
  label: string;
  hint?: string;
  /** Present if the other type of record has no such field. */
  only?: ImportedType;
  /** Whether several columns can hold it. */
  repeats?: true;
}

const DEFINITIONS = {
  date: { label: 'Date' },
  time: { label: 'Time', only: 'sighting' },
  property: { label: 'Property' },
  apartment: { label: 'Apartment or unit', hint: 'Each becomes a property of its own.' },
  room: { label: 'Room', repeats: true },
  pest: { label: 'Pest' },
  notes: { label: 'Notes', hint: 'Keeps any column, under its name.', repeats: true },
  product: { label: 'Product', only: 'treatment', repeats: true },
  brand: { label: 'Brand', only: 'treatment', repeats: true },
  registrationNo: { label: 'Registration number', only: 'treatment', repeats: true },
  quantity: { label: 'Quantity', only: 'treatment', repeats: true },
  unit: { label: 'Unit of quantity', hint: 'Such as oz or gal.', only: 'treatment', repeats: true },
  cost: { label: 'Cost', only: 'treatment' },
  currency: { label: 'Currency', only: 'treatment' },
  repeat: { label: 'Repeat interval', only: 'treatment' },
  nextDue: { label: 'Next due date', only: 'treatment' },
  technician: { label: 'Technician', only: 'treatment' },
  company: { label: 'Company', only: 'treatment' },
  licenseNo: { label: 'License number', only: 'treatment' },
  count: { label: 'How many', only: 'sighting' },
  evidence: { label: 'What was seen', only: 'sighting' },
  type: { label: 'Record type', hint: 'Treatment or Sighting, row by row.' },
  status: { label: 'Status', only: 'treatment' },
  planned: { label: 'Planned', only: 'treatment' },
  stoppedOn: { label: 'Stopped on', only: 'treatment' },
  recordId: { label: 'Record ID', only: 'treatment' },
  followedBy: { label: 'Followed by', hint: 'The ID of the next treatment.', only: 'treatment' },
} satisfies Record<string, FieldRules>;

/** What a spreadsheet's column can hold. */
export type Field = keyof typeof DEFINITIONS;

export const FIELDS: Record<Field, FieldRules> = DEFINITIONS;

export const belongsTo = (type: ImportedType, field: Field) =>
  (FIELDS[field].only ?? type) === type;

/** A table with a column for the record type can hold the fields of both. */
export function fieldsFor(type: ImportedType, matched: (Field | null)[]): Field[] {
  return keysOf(FIELDS).filter(field => matched.includes('type') || belongsTo(type, field));
}
