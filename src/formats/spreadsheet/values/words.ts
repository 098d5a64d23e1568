import { keysOf } from '../../../domain/collections';
import { parsed, refused, type Parsed } from '../../../domain/parsed';
import type { RecordType } from '../../../domain/records';
import { SIGHTING_EVIDENCE } from '../../../domain/records/sighting';
import { fold } from '../../../domain/text';

/** The same for spellings that differ only in case, accents, spaces or punctuation. */
export const wordKey = (text: string) => fold(text).replace(/[^\p{L}\p{N}]/gu, '');

/** Makes a reader from each meaning's spellings, which are separated by commas. */
export function vocabulary<Meaning extends string>(
  spellings: Record<Meaning, string>,
  advice: string,
): (text: string) => Parsed<Meaning> {
  const meanings = new Map(
    keysOf(spellings).flatMap(meaning =>
      spellings[meaning].split(',').map(word => [wordKey(word), meaning] as const),
    ),
  );
  return text => {
    const meaning = meanings.get(wordKey(text));
    return meaning === undefined ? refused(advice) : parsed(meaning);
  };
}

export const readRecordType = vocabulary<RecordType>(
  {
    treatment: 'treatment, treatments, treated, retreatment, application, service',
    sighting: 'sighting, sightings, pest sighting, seen, observation',
    contract: 'contract',
    inspection: 'inspection',
    notice: 'notice',
  },
  'Write Treatment or Sighting.',
);

/** `done` is about the visit, and says nothing about its reminder. */
export const readStatus = vocabulary(
  {
    open: 'overdue, due soon, due, scheduled, none, open, active, current',
    superseded: 'superseded, reapplied, replaced',
    stopped: 'stopped, reminder stopped, ended, closed, inactive',
    planned: 'planned, booked',
    done: 'done, complete, completed, treated, applied, finished',
  },
  'Write Done, Planned, Scheduled, Overdue, Superseded or Stopped.',
);

export const readYesOrNo = vocabulary(
  { yes: 'yes, y, true, x, 1, planned', no: 'no, n, false, 0' },
  'Write Yes or No.',
);

export const readEvidence = vocabulary(
  { ...SIGHTING_EVIDENCE, live: 'live, alive', bites: 'bites, bite' },
  `Write one of: ${Object.values(SIGHTING_EVIDENCE).join(', ')}.`,
);
