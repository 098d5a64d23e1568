import { APP_NAME } from '../../domain/disclaimers';
import { formatCount, joined } from '../../domain/text';
import { MAX_FILES, MAX_GIGABYTES, MAX_JSON_MEGABYTES } from './limits';

const USE_THE_ORIGINAL = 'Use the file exactly as the app made it.';

const MESSAGES = {
  foreign: `This file is not a backup from ${APP_NAME}. Choose the zip file that the app made.`,
  cutShort:
    'This zip file is incomplete. It was probably cut short while being copied or downloaded. Get it again, or use another copy.',
  unreadable:
    'This zip file cannot be unpacked. It is damaged, or locked with a password. Use another copy.',
  several: 'This zip file holds more than one backup. Choose a file with just one.',
  unsafePaths: `This zip file has paths that lead out of its folder. ${USE_THE_ORIGINAL}`,
  backslashes: `This file was zipped by a program that puts backslashes in its paths. ${USE_THE_ORIGINAL}`,
  tooLarge: `The file is too large. A backup can hold ${MAX_GIGABYTES} GB in ${formatCount(MAX_FILES)} files, with no data file over ${MAX_JSON_MEGABYTES} MB.`,
  newer: 'This backup was made by a newer version of the app. Update the app, then restore it.',
  altered: 'This backup was changed or damaged after it was made. Use another copy.',
  illFormed: 'This backup holds data that the app cannot use.',
};

// A detail can quote the file, and so be of any length.
const MAX_DETAIL_LENGTH = 160;

/** Why a file cannot serve as a backup, in words for the user. */
export class BackupProblem extends Error {
  constructor(kind: keyof typeof MESSAGES, detail?: string) {
    super(joined([MESSAGES[kind], detail && `(${detail.slice(0, MAX_DETAIL_LENGTH)})`], ' '));
  }
}
