import { describeQuantity } from '../../../domain/records/product';
import { ofType, type Report, type ReportRecord } from '../../../domain/report/report';
import type { Room } from '../../../domain/room';
import { counted, joined } from '../../../domain/text';
import { say, type Row, type Section } from '../document';
import {
  DATE_COLUMN,
  dateCell,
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

const when = (treatment: Treatment, voice: Voice) =>
  dateCell(treatment, voice, say(treatment.planned && 'Planned only', 'warning'));

function fullRow(treatment: Treatment, voice: Voice): Row {
  const { products, company, technician, licenseNo, roomNames } = treatment;
  const cells = [
    when(treatment, voice),
    [say(treatment.pestType), repeat(treatment)],
    products.flatMap(item => [
      say(joined([item.product, describeQuantity(item, voice.format)])),
      say(joined([item.brand, labeled('EPA Reg. No.', item.registrationNo)]), 'small'),
    ]),
    [
      say(company),
      say(technician, company ? 'small' : 'body'),
      say(labeled('License', licenseNo), 'small'),
    ],
  ];
  const notes = [
    say(treatment.notes),
    say(roomNames.length > 1 && `Rooms: ${roomNames.join(', ')}`, 'small'),
    nextDue(treatment, voice),
  ];
  return recordRow(treatment, { cells, notes }, voice);
}

/** Without cost and quantities, so that a reader who adds up the rooms counts them once. */
function repeatedRow(treatment: Treatment, firstRoom: Room, voice: Voice): Row {
  const { reference, pestType, products, company, technician } = treatment;
  const names = products.map(item => item.product);
  return {
    cells: [
      [say(reference, 'small')],
      when(treatment, voice),
      [say(pestType)],
      [say(joined(names, ', ')), say(`Listed in full under ${firstRoom.name}`, 'small')],
      [say(company ?? technician)],
    ],
  };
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
    holds: counted(treatments.length, 'treatment'),
    intro:
      repeatedRows.size > 0
        ? 'A treatment of several rooms is listed under each, with the same number. Only its first listing gives amounts.'
        : undefined,
    tables: tables.filter(table => table.rows.length > 0),
  };
}
