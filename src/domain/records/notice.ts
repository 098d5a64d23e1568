import { dayOf } from '../clock';
import type { Day } from '../day';
import {
  choice,
  optionalText,
  readPastDay,
  required,
  requiredText,
  TEXT_LIMITS,
  textField,
} from '../fields';
import { parsed, refused } from '../parsed';
import { joined } from '../text';
import { recordSchema, type RecordKind } from './base';
import { optionalPest, optionalRooms } from './sharedFields';

export const NOTICE_METHODS = {
  text: 'Text',
  email: 'E-mail',
  letter: 'Letter',
  portal: 'Portal',
  call: 'Call',
  inPerson: 'In person',
};
type Method = keyof typeof NOTICE_METHODS;

export interface NoticeContent {
  recipient: string;
  method: Method;
  date: Day;
  message: string | null;
  reply: string | null;
  /** Set once the notice is answered. */
  replyDate: Day | null;
  roomIds: string[];
  pestType: string | null;
}

export interface NoticeForm {
  recipient: string;
  method: Method | '';
  date: string;
  message: string;
  reply: string;
  replyDate: string;
  roomIds: string[];
  pestType: string;
}

export const notice: RecordKind<NoticeContent, NoticeForm> = {
  label: 'Notice',
  plural: 'Notices',
  photoTags: ['document', 'evidence'],

  schema: recordSchema({
    recipient: requiredText('Who was told', TEXT_LIMITS.line, 'Enter who was told.'),
    method: choice(NOTICE_METHODS, 'Choose how they were told.'),
    date: required(readPastDay, 'Choose a date.'),
    message: optionalText('What was said', TEXT_LIMITS.notes),
    reply: optionalText('Reply', TEXT_LIMITS.notes),
    replyDate: textField((text, context, { date, reply }) => {
      if (!text) return reply ? refused('Choose the date of the reply.') : parsed(null);
      return typeof date === 'string' && text < date
        ? refused('The reply cannot come before the notice.')
        : readPastDay(text, context);
    }),
    roomIds: optionalRooms,
    pestType: optionalPest,
  }),

  blankForm: ({ now }) => ({
    recipient: '',
    method: '',
    date: dayOf(now),
    message: '',
    reply: '',
    replyDate: '',
    roomIds: [],
    pestType: '',
  }),

  toForm: content => ({
    recipient: content.recipient,
    method: content.method,
    date: content.date,
    message: content.message ?? '',
    reply: content.reply ?? '',
    replyDate: content.replyDate ?? '',
    roomIds: content.roomIds,
    pestType: content.pestType ?? '',
  }),

  schedule: ({ date }) => ({ date, nextDueDate: null }),

  title: content => `To ${content.recipient}`,

  summary: content => joined([NOTICE_METHODS[content.method], content.message]),

  facts: (content, format) => [
    ['Date', format.day(content.date)],
    ['Who was told', content.recipient],
    ['How', NOTICE_METHODS[content.method]],
    ['What was said', content.message],
    ['Reply date', content.replyDate && format.day(content.replyDate)],
    ['Reply', content.reply],
  ],

  searchTexts: content => [NOTICE_METHODS[content.method], content.message, content.reply],
};
