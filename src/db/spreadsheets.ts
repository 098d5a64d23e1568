import { sql } from 'kysely';
import type { Timestamp } from '../domain/clock';
import type { Successors } from '../domain/importing/planImport';
import type { Db } from './schema';

/** The most products that one treatment has, at one property or at any. */
export async function mostProducts(db: Db, propertyId?: string): Promise<number> {
  let query = db.selectFrom('entry').where('type', '=', 'treatment');
  if (propertyId) query = query.where('propertyId', '=', propertyId);
  const { most } = await query
    .select(sql<number | null>`max(json_array_length(details, '$.products'))`.as('most'))
    .executeTakeFirstOrThrow();
  return most ?? 0;
}

/** Leaves alone any record that has been superseded meanwhile. */
export async function setSuccessors(db: Db, records: Successors[], updatedAt: Timestamp) {
  for (const { id, supersededById, plannedSuccessorId } of records) {
    await db
      .updateTable('entry')
      .set({ supersededById, plannedSuccessorId, updatedAt })
      .where('id', '=', id)
      .where('supersededById', 'is', null)
      .execute();
  }
}
