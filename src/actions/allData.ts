import type { Db } from '../db/schema';
import { writeSettings } from '../db/settings';
import { deviceSettings, type Settings } from '../domain/settings';
import { removeLeftovers } from './cleanUp';
import type { Context } from './context';
import { currentSettings } from './current';

async function settingsToKeep({ storage, device }: Context): Promise<Partial<Settings>> {
  try {
    return deviceSettings(await currentSettings(storage.db, device));
  } catch (error) {
    if (storage.isDamaged) return { disclaimerAccepted: true };
    throw error;
  }
}

/**
 * Swaps the database for one that holds this phone's own settings and what `fill` writes. Call it
 * within `exclusively`, and `removeLeftovers` after it.
 */
export function replaceAllData(context: Context, fill?: (tx: Db) => Promise<void>): Promise<void> {
  return context.storage.replace(async tx => {
    await writeSettings(tx, await settingsToKeep(context));
    await fill?.(tx);
  });
}

/** With `leftovers`, the records are gone but some files wait for the next launch. */
export function deleteAllData(context: Context): Promise<'deleted' | 'leftovers'> {
  return context.exclusively(async () => {
    await context.notifications.clearDelivered();
    await replaceAllData(context);
    return (await removeLeftovers(context)) ? 'deleted' : 'leftovers';
  });
}
