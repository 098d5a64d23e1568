import { forEachStep, type Job } from '../../domain/progress';
import type { Preferences } from '../../domain/settings';
import type { CachePath, Files } from '../../ports/files';
import { checkJsonSize } from './checkEntries';
import { LISTS, SETTINGS_FILE, type BackupFolder, type ListName, type Lists } from './layout';
import { BackupProblem } from './problems';

// The types that these functions promise hold once the backup has passed `checkContents`.

export async function readJson(files: Files, folder: CachePath, path: string): Promise<unknown> {
  const size = await files.size(`${folder}/${path}`);
  if (size === null) throw new BackupProblem('altered', `${path} is missing`);
  // The zip's directory may have understated it.
  checkJsonSize(size);
  const text = await files.readText(`${folder}/${path}`);
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupProblem('illFormed', `${path} is not JSON`);
  }
}

export async function readSettings(files: Files, { folder }: BackupFolder): Promise<Preferences> {
  return (await readJson(files, folder, SETTINGS_FILE)) as Preferences;
}

type PartVisitors = {
  [List in ListName]: (items: Lists[List][], path: string) => Promise<void> | void;
};

/** Hands each part in turn to the visitor of its list. */
export function forEachPart(
  files: Files,
  { folder, manifest }: BackupFolder,
  job: Job,
  visitors: PartVisitors,
): Promise<void> {
  const paths = Object.keys(manifest.files).sort();
  const parts = LISTS.flatMap(list =>
    paths.filter(path => path.startsWith(`${list}/`)).map(path => ({ list, path })),
  );
  const visit = async <List extends ListName>({ list, path }: { list: List; path: string }) =>
    visitors[list]((await readJson(files, folder, path)) as Lists[List][], path);
  return forEachStep(parts, job, visit);
}
