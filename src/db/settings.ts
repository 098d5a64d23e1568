import type { Settings } from '../domain/settings';
import type { Db } from './schema';

/** Only the settings that have ever been set. */
export async function storedSettings(db: Db): Promise<Partial<Settings>> {
  const rows = await db.selectFrom('settings').selectAll().execute();
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export async function writeSettings(db: Db, settings: Partial<Settings>): Promise<void> {
  await db
    .insertInto('settings')
    .values(Object.entries(settings).map(([key, value]) => ({ key, value: JSON.stringify(value) })))
    .onConflict(conflict => conflict.doUpdateSet(eb => ({ value: eb.ref('excluded.value') })))
    .execute();
}
