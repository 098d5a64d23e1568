import Joi from 'joi';
import { dayOf, timeOf, type Time } from '../clock';
import type { Day } from '../day';
import {
  optional,
  optionalChoice,
  optionalText,
  readPastDay,
  readWholeNumber,
  required,
  TEXT_LIMITS,
} from '../fields';
import { parsed, refused } from '../parsed';
import { formatCount, joined } from '../text';
import { recordSchema, type RecordKind } from './base';
import { requiredPest, requiredRooms } from './sharedFields';

export const SIGHTING_EVIDENCE = {
  live: 'Live',
  dead: 'Dead',
  droppings: 'Droppings',
  bites: 'Bites',
  damage: 'Damage',
};
type Evidence = keyof typeof SIGHTING_EVIDENCE;

export const MAX_SEEN = 1_000_000;

export interface SightingContent {
  roomIds: string[];
  pestType: string;
  /** Local `YYYY-MM-DDTHH:mm`, or the day alone when the time is unknown. */
  seenAt: string;
  count: number | null;
  evidence: Evidence | null;
  note: string | null;
}

export interface SightingForm {
  roomIds: string[];
  pestType: string;
  seenAt: { date: string; time: string };
  count: string;
  evidence: Evidence | '';
  note: string;
}

const readTime = (text: string) =>
  /^([01]\d|2[0-3]):[0-5]\d$/.test(text) ? parsed(text) : refused('Choose a real time.');

export const sighting: RecordKind<SightingContent, SightingForm> = {
  label: 'Sighting',
  plural: 'Sightings',
  photoTags: ['evidence', 'before', 'after', 'document'],

  schema: recordSchema({
    roomIds: requiredRooms,
    pestType: requiredPest,
    seenAt: Joi.object({
      date: required(readPastDay, 'Choose a date.'),
      time: optional(readTime),
    }).custom(({ date, time }: { date: Day; time: Time | null }) => joined([date, time], 'T')),
    note: optionalText('Note', TEXT_LIMITS.shortNote),
    evidence: optionalChoice(SIGHTING_EVIDENCE),
    count: optional(text => readWholeNumber(text, 1, MAX_SEEN)),
  }),

  blankForm: ({ now }) => ({
    roomIds: [],
    pestType: '',
    seenAt: { date: dayOf(now), time: timeOf(now) },
    count: '',
    evidence: '',
    note: '',
  }),

  toForm: content => ({
    roomIds: content.roomIds,
    pestType: content.pestType,
    seenAt: { date: dayOf(content.seenAt), time: timeOf(content.seenAt) },
    count: String(content.count ?? ''),
    evidence: content.evidence ?? '',
    note: content.note ?? '',
  }),

  schedule: ({ seenAt }) => ({ date: dayOf(seenAt), nextDueDate: null }),

  title: content => content.pestType,

  summary: ({ evidence, count, note }) =>
    joined([
      evidence && SIGHTING_EVIDENCE[evidence],
      count !== null && `${formatCount(count)} seen`,
      note,
    ]),

  facts: (content, format) => [
    ['Seen', format.moment(content.seenAt)],
    ['What was seen', content.evidence && SIGHTING_EVIDENCE[content.evidence]],
    ['How many', content.count === null ? null : formatCount(content.count)],
    ['Note', content.note],
  ],

  searchTexts: content => [content.evidence, content.note],
};
