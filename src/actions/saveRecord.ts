import { removeDraft } from '../db/drafts';
import { findRecord } from '../db/records';
import { insertRecords, linkPredecessors, updateRecord } from '../db/recordWrites';
import { listRooms } from '../db/rooms';
import type { Db } from '../db/schema';
import { validate } from '../domain/fields';
import { photoIdsMissingFrom } from '../domain/photo';
import { KINDS, type LogRecord } from '../domain/records';
import { buildRecord } from '../domain/records/build';
import type { Draft } from '../domain/records/draft';
import { changeWithinLimits, type Invalid, type LimitReached, type Saved } from './changeData';
import { removePhotoFiles } from './cleanUp';
import type { Context } from './context';
import { currentFormContext, currentTime } from './current';
import { placeInSeries, type SeriesLinks, type SeriesQuestion } from './placeInSeries';

/** A form, with the user's answers to the questions that saving it has raised so far. */
export interface SaveRequest extends Omit<Draft, 'purpose'>, Partial<SeriesLinks> {
  /** The user has confirmed that a future date means a planned treatment. */
  plannedConfirmed?: boolean;
}

/** Nothing is saved yet. Ask the user, then save again with the answer. */
type Question = { status: 'askIfPlanned' } | SeriesQuestion;

export type SaveOutcome = Saved | Invalid | LimitReached | Question;

async function hasOwnRoomsOnly(db: Db, { propertyId, roomIds }: LogRecord): Promise<boolean> {
  const rooms = await listRooms(db, propertyId);
  return roomIds.every(id => rooms.some(room => room.id === id));
}

/** Creates the record, or edits it if `id` exists. */
export async function saveRecord(context: Context, request: SaveRequest): Promise<SaveOutcome> {
  const { id, type, form, followsId, supersedes, supersededById, plannedConfirmed } = request;
  const { device, storage } = context;
  const content = validate(KINDS[type].schema, form, currentFormContext(device));
  if (!content.ok) return { status: 'invalid', errors: content.errors };

  const buildOn = (existing?: LogRecord) =>
    buildRecord({ id, type, content: content.value, now: currentTime(device), existing });
  const before = await findRecord(storage.db, id);
  const proposed = buildOn(before);
  if (!(await hasOwnRoomsOnly(storage.db, proposed))) {
    return { status: 'invalid', errors: { roomIds: 'Choose a room of this property.' } };
  }
  if (proposed.planned && !before?.planned && !plannedConfirmed) return { status: 'askIfPlanned' };
  const links =
    before || supersedes
      ? { supersedes, supersededById }
      : await placeInSeries(storage.db, proposed, followsId);
  if ('status' in links) return links;

  const outcome = await changeWithinLimits(context, async tx => {
    // Read again: the other half of a double tap may have saved it meanwhile.
    const existing = await findRecord(tx, id);
    const record = buildOn(existing);
    record.supersededById ??= links.supersededById ?? null;
    await (existing ? updateRecord(tx, record) : insertRecords(tx, [record]));
    await linkPredecessors(tx, record, links.supersedes);
    await removeDraft(tx, id);
  });

  if (outcome.status === 'saved' && before) {
    await removePhotoFiles(context, photoIdsMissingFrom(proposed.photos, before.photos));
  }
  return outcome;
}
