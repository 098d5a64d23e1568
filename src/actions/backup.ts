import { listProperties } from '../db/properties';
import { forEachRecordBatch } from '../db/records';
import { listRooms } from '../db/rooms';
import { writeSettings } from '../db/settings';
import { dayOf } from '../domain/clock';
import { APP_NAME } from '../domain/disclaimers';
import { forEachStep, pacer, partOf, type Job } from '../domain/progress';
import { preferencesOf } from '../domain/settings';
import type { BackupWriter } from '../formats/backup/BackupWriter';
import type { BackupSummary } from '../formats/backup/checkContents';
import type { OutgoingFile } from '../ports/documents';
import { withWorkFolder } from './cleanUp';
import type { Context } from './context';
import { currentSettings, currentTime } from './current';
import { exportPath } from './exportPath';

export interface Backup {
  file: OutgoingFile;
  bytes: number;
  summary: BackupSummary;
  /** The setting of that name when the data was read. */
  changeCount: number;
}

function addData({ storage, device }: Context, writer: BackupWriter, job: Job) {
  return storage.read(async db => {
    const settings = await currentSettings(db, device);
    await writer.addSettings(preferencesOf(settings));
    await writer.add('properties', await listProperties(db));
    await writer.add('rooms', await listRooms(db));

    const photoIds: string[] = [];
    const pace = pacer(job);
    await forEachRecordBatch(db, {}, async (batch, progress) => {
      const records = batch.map(({ propertyName, roomNames, ...record }) => record);
      await writer.add('records', records);
      photoIds.push(...records.flatMap(record => record.photos.map(photo => photo.id)));
      job.onProgress(progress);
      await pace();
    });
    return { photoIds, changeCount: settings.changeCount };
  });
}

/** Builds the file. It protects nothing until it has left the app: call `noteBackupSent` then. */
export async function createBackup(context: Context, job: Job): Promise<Backup> {
  const { device, files } = context;
  const { BackupWriter } = await import('../formats/backup/BackupWriter');
  return context.exclusively(() =>
    withWorkFolder(context, async folder => {
      const createdAt = currentTime(device);
      const writer = new BackupWriter(context, `${folder}/contents`);
      const { photoIds, changeCount } = await addData(context, writer, partOf(job, 0, 0.2));
      await forEachStep(photoIds, partOf(job, 0.2, 0.4), id => writer.addPhoto(id));
      const summary = await writer.finish(`${folder}/backup.zip`, createdAt, partOf(job, 0.4, 1));

      const path = exportPath(context, [APP_NAME, 'backup'], 'zip');
      await files.move(`${folder}/backup.zip`, path);
      const bytes = (await files.size(path)) ?? 0;
      return { file: { path, mimeType: 'application/zip' }, bytes, summary, changeCount };
    }),
  );
}

/** Whatever was changed after the backup was built still counts as being in no backup. */
export function noteBackupSent({ storage, device }: Context, backup: Backup): Promise<void> {
  const { createdAt } = backup.summary;
  return storage.write(async tx => {
    const { changeCount } = await currentSettings(tx, device);
    const changedSince = changeCount === backup.changeCount ? null : dayOf(createdAt);
    await writeSettings(tx, { lastBackupAt: createdAt, changedSince });
  });
}
