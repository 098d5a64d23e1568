import { showsFullStorage } from '../../domain/errors';
import { forEachStep, partOf, type Job } from '../../domain/progress';
import type { CachePath, Files } from '../../ports/files';
import type { Services } from '../../ports/platform';
import { checkContents, type Contents } from './checkContents';
import { checkEntries, checkFileList } from './checkEntries';
import { FORMAT, FORMAT_VERSION, MANIFEST_FILE, type BackupFolder, type Manifest } from './layout';
import { BackupProblem } from './problems';
import { readJson } from './read';
import { checkShape, manifestSchema } from './schemas';

export type CheckedBackup = BackupFolder & Contents;

async function readManifest(files: Files, folder: CachePath): Promise<Manifest> {
  const manifest = (await readJson(files, folder, MANIFEST_FILE)) as Partial<Manifest> | null;
  // A later version may change everything but these two fields.
  if (manifest?.format !== FORMAT) throw new BackupProblem('foreign');
  if (Number(manifest.version) > FORMAT_VERSION) throw new BackupProblem('newer');
  checkShape(manifestSchema, manifest, MANIFEST_FILE);
  return manifest as Manifest;
}

function checkHashes(files: Files, { folder, manifest }: BackupFolder, job: Job): Promise<void> {
  return forEachStep(Object.entries(manifest.files), job, async ([path, hash]) => {
    if ((await files.sha256(`${folder}/${path}`)) !== hash) {
      throw new BackupProblem('altered', `${path} differs`);
    }
  });
}

interface Source {
  zip: CachePath;
  /** What the user's file is called. */
  name: string;
}

/** Unpacks a zip and checks all of it. Throws a `BackupProblem` if it cannot be restored. */
export async function unpackBackup(
  { archive, files }: Pick<Services, 'archive' | 'files'>,
  { zip, name }: Source,
  toFolder: CachePath,
  job: Job,
): Promise<CheckedBackup> {
  const entries = await archive.list(zip);
  // A zip's directory is at its end. Without one, only the name tells what the file was.
  if (!entries) throw new BackupProblem(/\.zip\b/i.test(name) ? 'cutShort' : 'foreign');
  const { root, paths } = checkEntries(entries);

  await archive.unzip(zip, toFolder, partOf(job, 0, 0.3).onProgress).catch((error: unknown) => {
    throw showsFullStorage(error) ? error : new BackupProblem('unreadable');
  });
  const folder = `${toFolder}/${root}`.slice(0, -1) as CachePath;
  const backup = { folder, manifest: await readManifest(files, folder) };
  checkFileList(backup.manifest, paths);
  await checkHashes(files, backup, partOf(job, 0.3, 0.5));
  return { ...backup, ...(await checkContents(files, backup, partOf(job, 0.5, 1))) };
}
