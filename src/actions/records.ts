import { findRecord } from '../db/records';
import { linkPredecessors, removeRecord, updateRecord } from '../db/recordWrites';
import { dayOf } from '../domain/clock';
import { earlierDay } from '../domain/day';
import { KINDS, type LogRecord } from '../domain/records';
import { changeData, changeWithinLimits } from './changeData';
import { removePhotoFiles } from './cleanUp';
import type { Context } from './context';
import { currentDay, currentTime } from './current';

/** Applies `change` to the record as it is stored now. A record that is gone needs no change. */
export function amendRecord(
  context: Context,
  id: string,
  change: (record: LogRecord) => LogRecord,
) {
  return changeWithinLimits(context, async tx => {
    const stored = await findRecord(tx, id);
    if (!stored) return;
    const record = { ...change(stored), updatedAt: currentTime(context.device) };
    await updateRecord(tx, record);
    await linkPredecessors(tx, record);
  });
}

/** "Stop reminding", or for a contract "Mark ended". */
export function stopReminder(context: Context, id: string) {
  return amendRecord(context, id, record => ({ ...record, stoppedOn: currentDay(context.device) }));
}

export function resumeReminder(context: Context, id: string) {
  return amendRecord(context, id, record => ({ ...record, stoppedOn: null }));
}

/** A planned treatment that is confirmed ahead of its day was done today. */
export function confirmDone(context: Context, id: string) {
  return amendRecord(context, id, record => {
    const done = { ...record, date: earlierDay(record.date, currentDay(context.device)) };
    return { ...done, ...KINDS[done.type].schedule(done, dayOf(done.createdAt)), planned: false };
  });
}

/** Always succeeds on the free tier, even where it reopens an earlier reminder. */
export async function deleteRecord(context: Context, id: string): Promise<void> {
  const deleted = await changeData(context, async tx => {
    const record = await findRecord(tx, id);
    if (record) await removeRecord(tx, record);
    return record;
  });
  await removePhotoFiles(context, deleted?.photos.map(photo => photo.id) ?? []);
}
