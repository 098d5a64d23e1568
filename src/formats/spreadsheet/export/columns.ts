import { timeOf } from '../../../domain/clock';
import type { Day } from '../../../domain/day';
import { describeInterval } from '../../../domain/interval';
import type { Money } from '../../../domain/money';
import { KINDS, type NamedRecord, type RecordType } from '../../../domain/records';
import { CONTRACT_KINDS, CONTRACT_REMEDIES, YES_OR_NO } from '../../../domain/records/contract';
import { FINDINGS } from '../../../domain/records/inspection';
import { NOTICE_METHODS } from '../../../domain/records/notice';
import { SIGHTING_EVIDENCE } from '../../../domain/records/sighting';
import { statusOf } from '../../../domain/status';
import { joinRooms } from '../values/roomList';

/** A plain string is text, and is guarded. A day or a time has to be marked as one. */
export type ExportedValue = string | number | Money | { moment: string | null } | null | undefined;

export type ExportColumn<Type extends RecordType = RecordType> = readonly [
  header: string,
  valueOf: (record: NamedRecord<Type>, today: Day) => ExportedValue,
];

const DATE: ExportColumn = ['Date', record => ({ moment: record.date })];
const PROPERTY: ExportColumn = ['Property', record => record.propertyName];
const ROOM: ExportColumn = ['Room', record => joinRooms(record.roomNames)];
const PEST: ExportColumn = ['Pest', record => record.pestType];
const PLACE_AND_PEST = [PROPERTY, ROOM, PEST];
const STATUS: ExportColumn = ['Status', statusOf];
const TYPE: ExportColumn = ['Record type', record => KINDS[record.type].label];
const COST: ExportColumn[] = [
  ['Cost', record => record.cost],
  ['Currency', record => record.cost?.currency],
];
const REMINDER: ExportColumn<'treatment' | 'inspection'>[] = [
  ['Repeat', record => record.interval && describeInterval(record.interval)],
  ['Next due', record => ({ moment: record.nextDueDate })],
  STATUS,
  ['Stopped on', record => ({ moment: record.stoppedOn })],
];

function productColumns(index: number): ExportColumn<'treatment'>[] {
  const number = index === 0 ? '' : ` ${index + 1}`;
  return [
    [`Product${number}`, record => record.products[index]?.product],
    [`Brand${number}`, record => record.products[index]?.brand],
    [`EPA Reg No${number}`, record => record.products[index]?.registrationNo],
    [`Quantity${number}`, record => record.products[index]?.quantity],
    [`Unit${number}`, record => record.products[index]?.unit],
  ];
}

/** `products` is the most that any of the treatments has. */
export function exportColumns(products: number): { [Type in RecordType]: ExportColumn<Type>[] } {
  return {
    treatment: [
      DATE,
      ...PLACE_AND_PEST,
      ...Array.from({ length: Math.max(products, 1) }, (_, index) => productColumns(index)).flat(),
      ...COST,
      ...REMINDER,
      ['Planned', record => (record.planned ? 'Yes' : 'No')],
      ['Company', record => record.company],
      ['Technician', record => record.technician],
      ['License No', record => record.licenseNo],
      ['Notes', record => record.notes],
      TYPE,
      ['Record ID', record => record.id],
      ['Followed by', record => record.supersededById ?? record.plannedSuccessorId],
    ],
    sighting: [
      DATE,
      ['Time', record => ({ moment: timeOf(record.seenAt) })],
      ...PLACE_AND_PEST,
      ['What was seen', record => record.evidence && SIGHTING_EVIDENCE[record.evidence]],
      ['How many', record => record.count],
      ['Notes', record => record.note],
      TYPE,
    ],
    contract: [
      PROPERTY,
      ['Company', record => record.company],
      ['Contract type', record => CONTRACT_KINDS[record.kind]],
      PEST,
      ['Start date', record => ({ moment: record.startDate })],
      ['Expiry date', record => ({ moment: record.expiryDate })],
      ...COST,
      STATUS,
      ['Ended on', record => ({ moment: record.stoppedOn })],
      ['Contract number', record => record.contractNo],
      ['Company phone', record => record.phone],
      ['Covers', record => record.remedy && CONTRACT_REMEDIES[record.remedy]],
      ['Transferable', record => record.transferable && YES_OR_NO[record.transferable]],
      ['Coverage notes', record => record.coverage],
      TYPE,
    ],
    inspection: [
      DATE,
      ...PLACE_AND_PEST,
      ['Finding', record => FINDINGS[record.finding]],
      ['Bait stations checked', record => record.stationsChecked],
      ['Stations with activity', record => record.stationsActive],
      ...COST,
      ...REMINDER,
      ['Company', record => record.company],
      ['Inspector', record => record.inspector],
      ['Damage and repair notes', record => record.damageNotes],
      TYPE,
    ],
    notice: [
      DATE,
      ...PLACE_AND_PEST,
      ['Who was told', record => record.recipient],
      ['How', record => NOTICE_METHODS[record.method]],
      ['What was said', record => record.message],
      STATUS,
      ['Reply date', record => ({ moment: record.replyDate })],
      ['Reply', record => record.reply],
      TYPE,
    ],
  };
}
