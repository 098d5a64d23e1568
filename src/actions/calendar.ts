import { findRecords } from '../db/records';
import { listReminders } from '../db/reminders';
import type { OutgoingFile } from '../ports/documents';
import type { Context } from './context';
import { currentDay, currentSettings } from './current';
import { exportPath } from './exportPath';

interface CalendarRequest {
  /** Absent for all open reminders. */
  recordId?: string;
  withNames: boolean;
}

export async function exportCalendar(
  context: Context,
  { recordId, withNames }: CalendarRequest,
): Promise<OutgoingFile> {
  const { storage, device, files } = context;
  const { writeCalendar } = await import('../formats/calendar');
  const records = recordId
    ? await findRecords(storage.db, [recordId])
    : await listReminders(storage.db, currentDay(device), {});
  const { notifyHour } = await currentSettings(storage.db, device);
  const path = exportPath(context, ['Reminders'], 'ics');
  await files.write(path, writeCalendar(records, { withNames, notifyHour, now: device.now() }));
  return { path, mimeType: 'text/calendar' };
}
