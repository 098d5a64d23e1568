import { dayOf, timeOf } from '../../../domain/clock';
import { keysOf } from '../../../domain/collections';
import { KINDS, type RecordType } from '../../../domain/records';
import { CONTRACT_KINDS, CONTRACT_REMEDIES, YES_OR_NO } from '../../../domain/records/contract';
import { FINDINGS } from '../../../domain/records/inspection';
import { NOTICE_METHODS } from '../../../domain/records/notice';
import { ofType, type ReportRecord } from '../../../domain/report/report';
import { counted, joined } from '../../../domain/text';
import { say, type Column, type Paragraph, type Row, type Section } from '../document';
import {
  DATE_COLUMN,
  dateCell,
  labeled,
  nextDue,
  PEST_COLUMN,
  pestAndRooms,
  recordColumns,
  recordRow,
  repeat,
  status,
} from './recordTable';
import type { Voice } from './voice';

type OtherType = Exclude<RecordType, 'treatment'>;

interface KindTable<Type extends OtherType> {
  columns: Column[];
  row(record: ReportRecord<Type>, voice: Voice): Row;
}

function term(contract: ReportRecord<'contract'>, voice: Voice): Paragraph[] {
  const { day } = voice.format;
  const until = say(`to ${day(contract.expiryDate)}`, 'strong');
  if (contract.startDate) return dateCell(contract, voice, until);
  return [
    say('Start not recorded', 'neutral'),
    until,
    say(`Entered ${day(dayOf(contract.createdAt))}`, 'small'),
  ];
}

function contractStatus(contract: ReportRecord<'contract'>, voice: Voice): Paragraph[] {
  const { stoppedOn, date } = contract;
  if (!stoppedOn && date > voice.today) return [say('Not started', 'neutral')];
  const ended = stoppedOn && `Marked ended ${voice.format.day(stoppedOn)}`;
  return [status(contract, voice), say(ended, 'small')];
}

/** In the order of their sections. A new kind of record does not compile until it is here. */
const TABLES: { [Type in OtherType]: KindTable<Type> } = {
  contract: {
    columns: [
      { ...DATE_COLUMN, title: 'Term' },
      { title: 'Contract' },
      { title: 'Company' },
      { title: 'Status', width: 104 },
    ],
    row: (contract, voice) => ({
      cells: [
        term(contract, voice),
        [
          say(
            joined([
              CONTRACT_KINDS[contract.kind],
              contract.kind !== 'termiteBond' && contract.pestType,
            ]),
          ),
          say(contract.remedy && CONTRACT_REMEDIES[contract.remedy], 'small'),
          say(
            contract.transferable && `Transferable: ${YES_OR_NO[contract.transferable]}`,
            'small',
          ),
        ],
        [
          say(contract.company),
          say(labeled('Contract no.', contract.contractNo), 'small'),
          say(labeled('Phone', contract.phone), 'small'),
        ],
        contractStatus(contract, voice),
      ],
      notes: [say(contract.coverage)],
    }),
  },

  inspection: {
    columns: [
      DATE_COLUMN,
      { title: 'Pest and rooms' },
      { title: 'Finding' },
      { title: 'Inspected by' },
    ],
    row: (inspection, voice) => ({
      cells: [
        dateCell(inspection, voice),
        [...pestAndRooms(inspection), repeat(inspection)],
        [
          say(FINDINGS[inspection.finding], 'strong'),
          say(labeled('Bait stations checked:', inspection.stationsChecked), 'small'),
          say(labeled('Stations with activity:', inspection.stationsActive), 'small'),
        ],
        [say(inspection.company), say(inspection.inspector, inspection.company ? 'small' : 'body')],
      ],
      notes: [say(inspection.damageNotes), nextDue(inspection, voice)],
    }),
  },

  sighting: {
    columns: [DATE_COLUMN, PEST_COLUMN, { title: 'Room', width: 86 }, { title: 'What was seen' }],
    row(sighting, voice) {
      const time = timeOf(sighting.seenAt);
      return {
        cells: [
          dateCell(sighting, voice, say(time && voice.format.time(time), 'small')),
          [say(sighting.pestType)],
          [say(sighting.roomNames.join(', '))],
          [say(KINDS.sighting.summary(sighting))],
        ],
      };
    },
  },

  notice: {
    columns: [DATE_COLUMN, { title: 'Who was told' }, { title: 'About' }, { title: 'Status' }],
    row: (notice, voice) => ({
      cells: [
        dateCell(notice, voice),
        [say(notice.recipient), say(NOTICE_METHODS[notice.method], 'small')],
        pestAndRooms(notice),
        [
          status(notice, voice),
          say(notice.replyDate && voice.format.day(notice.replyDate), 'small'),
        ],
      ],
      notes: [say(labeled('Said:', notice.message)), say(labeled('Reply:', notice.reply))],
    }),
  },
};

function sectionOf<Type extends OtherType>(type: Type, all: ReportRecord[], voice: Voice): Section {
  const table: KindTable<Type> = TABLES[type];
  const records = ofType(all, type);
  const rows = records.map(record => recordRow(record, table.row(record, voice), voice));
  return {
    title: KINDS[type].plural,
    holds: counted(rows.length, KINDS[type].label, KINDS[type].plural).toLowerCase(),
    tables: rows.length > 0 ? [{ columns: recordColumns(table.columns, records), rows }] : [],
  };
}

/** One section for each kind but treatments, which go by room. */
export function otherKindSections(records: ReportRecord[], voice: Voice): Section[] {
  return keysOf(TABLES).map(type => sectionOf(type, records, voice));
}
