import { insertProperties } from '../db/properties';
import { insertRecords } from '../db/recordWrites';
import { insertRooms } from '../db/rooms';
import { writeSettings } from '../db/settings';
import { forEachStep, partOf, throwIfCancelled, type Job } from '../domain/progress';
import type { BackupSummary } from '../formats/backup/checkContents';
import { BackupProblem } from '../formats/backup/problems';
import { forEachPart, readSettings } from '../formats/backup/read';
import type { CheckedBackup } from '../formats/backup/unpack';
import { replaceAllData } from './allData';
import { discardFiles, removeLeftovers, withWorkFolder } from './cleanUp';
import type { Context } from './context';
import { IncomingPhotos } from './incomingPhotos';

export type RestoreOutcome =
  { status: 'restored' | 'cancelled' } | { status: 'refused'; message: string };

async function replaceWith(context: Context, backup: CheckedBackup, job: Job): Promise<void> {
  const { files } = context;
  const photos = new IncomingPhotos(context, backup);
  try {
    await forEachStep(backup.photoIds, partOf(job, 0, 0.3), id => photos.moveIn(id));
    await replaceAllData(context, async tx => {
      const preferences = await readSettings(files, backup);
      await writeSettings(tx, { ...preferences, lastBackupAt: backup.manifest.createdAt });
      await forEachPart(files, backup, partOf(job, 0.3, 1), {
        properties: properties => insertProperties(tx, properties),
        rooms: rooms => insertRooms(tx, rooms),
        records: records => insertRecords(tx, records.map(photos.relink)),
      });
      throwIfCancelled(job);
    });
  } catch (error) {
    await photos.undo();
    throw error;
  }
  await removeLeftovers(context);
}

/**
 * Lets the user pick a backup, checks all of it, and asks `confirm`. Then it replaces everything but
 * this phone's own settings, entirely or not at all, and whatever the free limits. Progress runs
 * from 0 to 1 before the question, and again after it.
 */
export async function restoreBackup(
  context: Context,
  job: Job,
  confirm: (summary: BackupSummary) => Promise<boolean>,
): Promise<RestoreOutcome> {
  const { unpackBackup } = await import('../formats/backup/unpack');
  try {
    return await withWorkFolder<RestoreOutcome>(context, async folder => {
      const zip = `${folder}/backup.zip` as const;
      const name = await context.documents.pick('backup', zip);
      if (name === null) return { status: 'cancelled' };
      const backup = await unpackBackup(context, { zip, name }, `${folder}/contents`, job);
      // The new database may need the space.
      await discardFiles(context, [zip]);

      throwIfCancelled(job);
      if (!(await confirm(backup.summary))) return { status: 'cancelled' };
      job.onProgress(0);
      await context.exclusively(() => replaceWith(context, backup, job));
      return { status: 'restored' };
    });
  } catch (error) {
    if (error instanceof BackupProblem) return { status: 'refused', message: error.message };
    throw error;
  }
}
