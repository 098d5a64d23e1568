import { safeFileName } from '../domain/fileName';
import type { CachePath } from '../ports/files';
import type { Context } from './context';
import { currentDay } from './current';

/**
 * Where to write a file for Share or Save, named after `nameParts` and today. Each has a folder of
 * its own, because the receiving app may still be reading an earlier one. Launch clears them.
 */
export function exportPath({ device }: Context, nameParts: string[], extension: string): CachePath {
  const fileName = safeFileName([...nameParts, currentDay(device)], extension);
  return `cache/exports/${device.newId()}/${fileName}`;
}
