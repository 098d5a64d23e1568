import { dayOf } from '../clock';
import type { Day } from '../day';
import {
  choice,
  optional,
  optionalText,
  readPastDay,
  readWholeNumber,
  required,
  TEXT_LIMITS,
} from '../fields';
import { describeInterval, nextDueDate, type Interval } from '../interval';
import type { Money } from '../money';
import { refused } from '../parsed';
import { joined } from '../text';
import { recordSchema, type RecordKind } from './base';
import {
  costFields,
  costForm,
  intervalField,
  intervalForm,
  requiredPest,
  requiredRooms,
  type CostForm,
  type IntervalForm,
} from './sharedFields';

export const FINDINGS = {
  nothing: 'Nothing found',
  oldSigns: 'Old signs',
  liveActivity: 'Live activity',
  damage: 'Damage',
};
type Finding = keyof typeof FINDINGS;

const MAX_STATIONS = 10_000;

export interface InspectionContent {
  roomIds: string[];
  pestType: string;
  finding: Finding;
  date: Day;
  interval: Interval | null;
  company: string | null;
  inspector: string | null;
  cost: Money | null;
  stationsChecked: number | null;
  stationsActive: number | null;
  damageNotes: string | null;
}

export interface InspectionForm extends CostForm {
  roomIds: string[];
  pestType: string;
  finding: Finding | '';
  date: string;
  interval: IntervalForm;
  company: string;
  inspector: string;
  stationsChecked: string;
  stationsActive: string;
  damageNotes: string;
}

export const inspection: RecordKind<InspectionContent, InspectionForm> = {
  label: 'Inspection',
  plural: 'Inspections',
  photoTags: ['evidence', 'document', 'before', 'after'],

  schema: recordSchema({
    roomIds: requiredRooms,
    pestType: requiredPest,
    finding: choice(FINDINGS, 'Choose what was found.'),
    date: required(readPastDay, 'Choose a date.'),
    interval: intervalField,
    company: optionalText('Company', TEXT_LIMITS.line),
    inspector: optionalText('Inspector', TEXT_LIMITS.line),
    ...costFields,
    stationsChecked: optional(text => readWholeNumber(text, 0, MAX_STATIONS)),
    stationsActive: optional((text, _, { stationsChecked }) => {
      const active = readWholeNumber(text, 0, MAX_STATIONS);
      return active.ok && active.value > Number(stationsChecked)
        ? refused('This cannot be more than the stations checked.')
        : active;
    }),
    damageNotes: optionalText('Damage and repair notes', TEXT_LIMITS.notes),
  }),

  blankForm: defaults => ({
    roomIds: [],
    pestType: '',
    finding: '',
    date: dayOf(defaults.now),
    interval: intervalForm(null),
    company: '',
    inspector: '',
    ...costForm(null, defaults),
    stationsChecked: '',
    stationsActive: '',
    damageNotes: '',
  }),

  toForm: (content, defaults) => ({
    roomIds: content.roomIds,
    pestType: content.pestType,
    finding: content.finding,
    date: content.date,
    interval: intervalForm(content.interval),
    company: content.company ?? '',
    inspector: content.inspector ?? '',
    ...costForm(content.cost, defaults),
    stationsChecked: String(content.stationsChecked ?? ''),
    stationsActive: String(content.stationsActive ?? ''),
    damageNotes: content.damageNotes ?? '',
  }),

  schedule: ({ date, interval }) => ({ date, nextDueDate: nextDueDate(date, interval) }),

  title: content => content.pestType,

  summary: content => joined([FINDINGS[content.finding], content.company]),

  facts: (content, format) => [
    ['Date', format.day(content.date)],
    ['Finding', FINDINGS[content.finding]],
    ['Bait stations checked', String(content.stationsChecked ?? '')],
    ['Stations with activity', String(content.stationsActive ?? '')],
    ['Company', content.company],
    ['Inspector', content.inspector],
    ['Repeat interval', content.interval && describeInterval(content.interval)],
    ['Damage and repair notes', content.damageNotes],
  ],

  searchTexts: content => [
    FINDINGS[content.finding],
    content.company,
    content.inspector,
    content.damageNotes,
  ],

  reminder: {
    followUpLabel: 'Mark inspected again',
    stopLabel: 'Stop reminding',
    resumeLabel: 'Resume reminding',
    // What the last inspector found says nothing about this visit.
    followUpForm: (content, defaults) => ({
      ...inspection.toForm(content, defaults),
      date: dayOf(defaults.now),
      finding: '',
      stationsActive: '',
      damageNotes: '',
    }),
  },
};
