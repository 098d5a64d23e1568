import { describeQuantity } from '../../../domain/records/product';
import { ofType, type Report, type ReportRecord } from '../../../domain/report/report';
import type { Room } from '../../../domain/room';
import { joined } from '../../../domain/text';
import { say, type Row, type Section } from '../document';
import {
  DATE_COLUMN,
  dateCell,
  describeCount,
  labeled,
  nextDue,
  PEST_COLUMN,
  recordColumns,
  recordRow,
  repeat,
} from './recordTable';
import type { Voice } from './voice';

type Treatment = ReportRecord<'treatment'>;

const COLUMNS = [
  DATE_COLUMN,
  PEST_COLUMN,
  { title: 'Product' },
  { title: 'Applied by', width: 100 },
];

function cellsOf(treatment: Treatment, voice: Voice): Row['cells'] {
  return [
    dateCell(treatment, voice, say(treatment.planned && 'Planned, not done', 'warning')),
    [say(treatment.pestType), repeat(treatment)],
    treatment.products.flatMap(item => [
      say(joined([item.product, describeQuantity(item, voice.format)])),
      say(joined([item.brand, labeled('EPA Reg. No.', item.registrationNo)]), 'small'),
    ]),
    [
      say(treatment.company),
      say(treatment.technician, treatment.company ? 'small' : 'body'),
      say(labeled('License', treatment.licenseNo), 'small'),
    ],
  ];
}

function fullRow(treatment: Treatment, voice: Voice): Row {
  const { roomNames } = treatment;
  const notes = [
    say(treatment.notes),
    say(roomNames.length > 1 && `One treatment of ${roomNames.join(', ')}.`, 'small'),
    nextDue(treatment, voice),
  ];
  return recordRow(treatment, { cells: cellsOf(treatment, voice), notes }, voice);
}

/** Without cost and quantities, so that a reader who adds up the rooms counts them once. */
function repeatedRow(treatment: Treatment, firstRoom: Room, voice: Voice): Row {
  const products = treatment.products.map(item => ({ ...item, quantity: null, unit: null }));
  const brief = { ...treatment, products, cost: null, photos: [] };
  const notes = [say(`Listed in full under ${firstRoom.name}.`, 'small')];
  return recordRow(brief, { cells: cellsOf(brief, voice), notes }, voice);
}

export function treatmentSection({ records, rooms }: Report, voice: Voice): Section {
  const treatments = ofType(records, 'treatment');
  const columns = recordColumns(COLUMNS, treatments);
  const repeatedRows = new Map<Treatment, Row>();

  function rowUnder(room: Room, treatment: Treatment): Row {
    const repeated = repeatedRows.get(treatment);
    if (repeated) return repeated;
    if (treatment.roomIds.length > 1)
      repeatedRows.set(treatment, repeatedRow(treatment, room, voice));
    return fullRow(treatment, voice);
  }

  const tables = rooms.map(room => ({
    title: room.name,
    columns,
    rows: treatments
      .filter(treatment => treatment.roomIds.includes(room.id))
      .map(treatment => rowUnder(room, treatment)),
  }));
  return {
    title: 'Treatments by room',
    holds: describeCount('treatment', treatments.length),
    intro:
      repeatedRows.size > 0
        ? 'A treatment of several rooms is listed under each, with the same number. Only its first listing gives amounts.'
        : undefined,
    tables: tables.filter(table => table.rows.length > 0),
  };
}
