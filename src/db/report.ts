import { sql } from 'kysely';
import type { Day } from '../domain/day';
import type { RecordCounts } from '../domain/records';
import type { ReportScope } from '../domain/report/options';
import type { EntryQuery } from './recordRows';
import type { Db } from './schema';

// A contract lasts for its term, and any other record for its day. A contract without a start date
// may have begun at any time.
const firstDay = sql<Day>`iif(type = 'contract', coalesce(details ->> 'startDate', ''), date)`;
const lastDay = sql<Day>`iif(
  type = 'contract', min(nextDueDate, coalesce(stoppedOn, nextDueDate)), date
)`;

/** The one definition of what a report holds, for its preview and its pages alike. */
export function inReport(db: Db, { propertyId, from, to, pests }: ReportScope): EntryQuery {
  let query = db.selectFrom('entry').where('propertyId', '=', propertyId);
  if (from) query = query.where(lastDay, '>=', from);
  if (to) query = query.where(firstDay, '<=', to);
  if (pests?.length) {
    query = query.where(eb => eb('pestType', 'in', pests).or('pestType', 'is', null));
  }
  return query;
}

export async function countInReport(db: Db, scope: ReportScope) {
  const rows = await inReport(db, scope)
    .select(eb => [
      'type',
      eb.fn.countAll<number>().as('count'),
      sql<number>`sum((select count(*) from photo where entryId = entry.id))`.as('photos'),
    ])
    .groupBy('type')
    .execute();
  const records: RecordCounts = Object.fromEntries(rows.map(({ type, count }) => [type, count]));
  return { records, photos: rows.reduce((sum, row) => sum + row.photos, 0) };
}
