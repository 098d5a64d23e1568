import type { Draft } from '../domain/records/draft';
import type { Db } from './schema';

export async function listDrafts(db: Db): Promise<Draft[]> {
  const rows = await db.selectFrom('draft').select('json').execute();
  return rows.map(({ json }) => JSON.parse(json) as Draft);
}

export async function writeDraft(db: Db, draft: Draft): Promise<void> {
  const json = JSON.stringify(draft);
  await db
    .insertInto('draft')
    .values({ id: draft.id, json })
    .onConflict(conflict => conflict.doUpdateSet({ json }))
    .execute();
}

export async function removeDraft(db: Db, id: string): Promise<void> {
  await db.deleteFrom('draft').where('id', '=', id).execute();
}
