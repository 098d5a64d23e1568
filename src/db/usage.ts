import { sql } from 'kysely';
import type { Day } from '../domain/day';
import type { Usage } from '../domain/freeTier';
import type { Db } from './schema';

/**
 * What counts toward the free limits. An expired contract no longer does, and a reminder and the
 * planned one that will take over from it count once.
 */
export function measureUsage(db: Db, today: Day): Promise<Usage> {
  return db
    .selectNoFrom([
      sql<number>`(select count(*) from property)`.as('properties'),
      sql<number>`(select count(*) from entry where type = 'treatment')`.as('treatments'),
      sql<number>`(
        select count(distinct coalesce(plannedSuccessorId, id)) from entry
        where openDueDate is not null and (type != 'contract' or openDueDate >= ${today})
      )`.as('reminders'),
    ])
    .executeTakeFirstOrThrow();
}
