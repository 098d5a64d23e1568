import type { Db } from '../db/schema';
import { writeSettings } from '../db/settings';
import { measureUsage } from '../db/usage';
import type { FieldErrors } from '../domain/fields';
import { limitBroken, type Limit } from '../domain/freeTier';
import type { Settings } from '../domain/settings';
import type { Context } from './context';
import { currentDay, currentSettings } from './current';

// Outcomes that the user can cause are values. Only faults throw.
export type Saved = { status: 'saved' };
export type Invalid = { status: 'invalid'; errors: FieldErrors };
export type LimitReached = { status: 'limitReached'; limit: Limit };

/** Changes properties, rooms or records in one transaction, and notes that no backup has this. */
export function changeData<Result>(
  { storage, device }: Context,
  work: (tx: Db, settings: Settings) => Promise<Result>,
): Promise<Result> {
  return storage.write(async tx => {
    const settings = await currentSettings(tx, device);
    await writeSettings(tx, {
      changedSince: settings.changedSince ?? currentDay(device),
      changeCount: settings.changeCount + 1,
    });
    return work(tx, settings);
  });
}

class OverLimit extends Error {
  constructor(readonly limit: Limit) {
    super(`Over the free limit of ${limit}.`);
  }
}

/** `changeData` for anything that can add. The only place where the free limits are enforced. */
export async function changeWithinLimits(
  context: Context,
  work: (tx: Db) => Promise<void>,
): Promise<Saved | LimitReached> {
  const today = currentDay(context.device);
  try {
    await changeData(context, async (tx, { isPremium }) => {
      if (isPremium) return work(tx);
      const before = await measureUsage(tx, today);
      await work(tx);
      const limit = limitBroken(before, await measureUsage(tx, today));
      if (limit) throw new OverLimit(limit);
    });
    return { status: 'saved' };
  } catch (error) {
    if (error instanceof OverLimit) return { status: 'limitReached', limit: error.limit };
    throw error;
  }
}
