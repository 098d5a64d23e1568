import type { Opening } from '../db/storage';
import { removeLeftovers } from './cleanUp';
import type { Context } from './context';

export async function launch(context: Context): Promise<Opening> {
  // A restore that is still running would look like one that was killed, and lose its file.
  const opening = await context.exclusively(() => context.storage.open());
  if (opening === 'opened' || opening === 'created') context.alerts.sync();
  // Beside a database that is new or unreadable, every photo would look like an orphan.
  if (opening === 'opened') void context.exclusively(() => removeLeftovers(context));
  return opening;
}
