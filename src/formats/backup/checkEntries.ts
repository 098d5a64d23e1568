import type { ArchiveEntry } from '../../ports/archive';
import { CONTENT_PATH, MANIFEST_FILE, type Manifest } from './layout';
import { MAX_FILES, MAX_GIGABYTES, MAX_JSON_MEGABYTES } from './limits';
import { BackupProblem } from './problems';

export function checkJsonSize(bytes: number): void {
  if (bytes > MAX_JSON_MEGABYTES * 1e6) throw new BackupProblem('tooLarge');
}

function checkSizes(entries: ArchiveEntry[]): void {
  const bytes = entries.reduce((sum, { size }) => sum + size, 0);
  if (entries.length > MAX_FILES || bytes > MAX_GIGABYTES * 1e9) {
    throw new BackupProblem('tooLarge');
  }
  for (const { path, size } of entries) if (path.endsWith('.json')) checkJsonSize(size);
}

const leavesItsFolder = (path: string) =>
  /^([/\\]|[a-z]:)/i.test(path) || path.split(/[/\\]/).includes('..');

/**
 * Judges a zip by its directory, before anything is unpacked. A backup that was unpacked and zipped
 * again lies in a folder: `root` is then that folder with its slash, and `paths` start below it.
 */
export function checkEntries(entries: ArchiveEntry[]): { root: string; paths: string[] } {
  const paths = entries.map(entry => entry.path);
  if (paths.some(leavesItsFolder)) throw new BackupProblem('unsafePaths');
  if (paths.some(path => path.includes('\\'))) throw new BackupProblem('backslashes');

  const [manifest, another] = paths.filter(path => `/${path}`.endsWith(`/${MANIFEST_FILE}`));
  if (!manifest) throw new BackupProblem('foreign');
  if (another) throw new BackupProblem('several');
  checkSizes(entries);

  const root = manifest.slice(0, -MANIFEST_FILE.length);
  return {
    root,
    paths: paths.filter(path => path.startsWith(root)).map(path => path.slice(root.length)),
  };
}

/** Files that are no part of the format, such as `.DS_Store`, are ignored. */
export function checkFileList(manifest: Manifest, paths: string[]): void {
  const present = new Set(paths);
  const missing = Object.keys(manifest.files).find(path => !present.has(path));
  if (missing) throw new BackupProblem('altered', `${missing} is missing`);
  const added = paths.find(path => CONTENT_PATH.test(path) && !(path in manifest.files));
  if (added) throw new BackupProblem('altered', `${added} was added`);
}
