import { keysOf } from '../../../domain/collections';
import { currencyOf } from '../../../domain/currency';
import type { Field } from '../../../domain/importing/fields';
import { textOf, type Cell } from '../sheet';
import { wordKey } from '../values/words';

/** Where two columns could be the same field, the one whose name comes first here is taken. */
const USUAL_NAMES: Record<Field, string> = {
  date: `date, treatment date, date of treatment, date treated, treated on, service date,
    date of service, date serviced, application date, date of application, date applied, applied on,
    visit date, sighting date, date seen, seen on, seen at, date time, date and time, date done,
    date completed, last treated, last treatment, last service, date reported, treated, applied,
    seen, when, timestamp, day, fecha, datum`,
  time: 'time, time seen, time of day',
  property: `property, property name, building, house, home, rental, site, property address,
    address, street address, service address, propiedad, objekt`,
  apartment:
    'apartment, apt, apartment no, apt no, unit no, rental unit, apt unit, unit apt, suite, flat',
  room: `room, rooms, room name, room area, area room, area, areas, area treated, areas treated,
    treated area, treatment area, rooms treated, location, where, place, zone, habitacion, raum`,
  pest: `pest, pest type, pests, target pest, target pests, type of pest, pest treated, pest seen,
    target, bug, bugs, insect, species, problem, issue, plaga, schadling`,
  product: `product, product name, products, product used, products used, product applied, pesticide,
    pesticide name, chemical, chemical used, material, material used, products applied,
    pesticide used, pesticide applied, chemicals, chemicals used, chemical applied, materials used,
    material applied, materials applied, trade name, treatment, producto, produkt`,
  brand: 'brand, brand name, manufacturer, maker, mfr, mfg',
  registrationNo: `epa reg no, epa registration no, epa registration, epa reg, epa no, epa,
    registration no, registration, reg no, reg`,
  quantity: `quantity, qty, quantity used, qty used, quantity applied, amount used, amount applied,
    amt used, amt applied, qty applied, dose, volume, cantidad, menge`,
  unit: 'unit, units, uom, unit of measure, quantity unit, qty unit, measure, einheit',
  cost: `cost, total cost, price, amount paid, invoice amount, charge, fee, expense, total, amount,
    amt, paid, costo, kosten, preis`,
  currency: 'currency, currency code',
  repeat: `repeat, repeat interval, repeats, repeat every, interval, frequency, freq, recurrence,
    schedule, how often, reapply, reapply every, every`,
  nextDue: `next due, next due date, due date, due, next treatment, next treatment date,
    next service, next service date, next visit`,
  technician: `technician, technician name, tech, applicator, applicator name, applied by,
    treated by, done by, performed by, exterminator, who, by`,
  company: `company, company name, pest control company, pest company, vendor, provider,
    service provider, contractor`,
  licenseNo: `license no, applicator license no, applicator license, license, licence no, licence,
    lic no, certification no`,
  count: 'how many, count, no seen, no of pests',
  evidence: 'what was seen, evidence, signs, sign',
  notes: `notes, note, comments, comment, remarks, remark, description, details, memo, observations,
    notas, notizen, bemerkung, bemerkungen`,
  type: 'record type, type, kind, entry type, record, entry, event, activity, category',
  status: 'status, reminder status',
  planned: 'planned',
  stoppedOn: 'stopped on',
  recordId: 'record id',
  followedBy: 'followed by',
};

const keyOf = (name: string) => wordKey(name.replace(/#|\b(number|num|nr)\b/gi, 'no'));

const MEANINGS = new Map(
  keysOf(USUAL_NAMES).flatMap(field =>
    USUAL_NAMES[field].split(',').map((name, rank) => [keyOf(name), { field, rank }] as const),
  ),
);

export interface Header {
  /** The name alone, without case, spaces or punctuation. */
  key: string;
  field?: Field;
  /** Lower for a more usual name of its field. */
  rank: number;
  /** The 2 of `Product 2`. */
  number?: number;
  /** The unit that it gives its cells, as in `Cost (€)`, `Cost EUR` or `Repeat in months`. */
  unit: string;
}

const LONGEST_HEADER = 80;
const TIME_UNIT = /^(days|weeks|months|years)$/i;

function splitUnit(text: string): [name: string, unit: string] {
  const [, name, bracketed] = /^(.+?)[([](.*)[)\]]$/.exec(text) ?? [];
  if (name) return [name.trim(), bracketed?.trim() ?? ''];
  const [, start, lastWord = ''] = /^(.+?)(?: in)? (\S+)$/.exec(text) ?? [];
  const isUnit = TIME_UNIT.test(lastWord) || currencyOf(lastWord, 'USD') !== undefined;
  return start && isUnit ? [start, lastWord] : [text, ''];
}

export function readHeader(text: string): Header {
  const words = text.slice(0, LONGEST_HEADER).replace(/_|([a-z])(?=[A-Z])/g, '$1 ');
  const [numberedName, unit] = splitUnit(words.replace(/\s+/g, ' ').trim());
  const [, name = numberedName, number] = /^(.+?) ?#?(\d\d?)$/.exec(numberedName) ?? [];
  const key = keyOf(name);
  return { key, rank: 0, ...MEANINGS.get(key), number: number ? Number(number) : undefined, unit };
}

/** How many different fields these cells name. */
export function countKnownHeaders(cells: Cell[]): number {
  return new Set(cells.flatMap(cell => (cell && readHeader(textOf(cell)).field) || [])).size;
}
