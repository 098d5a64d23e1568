import { sql, type ExpressionBuilder } from 'kysely';
import { CONTRACT_ALERT_DAYS, type AlertDay } from '../domain/alertPlan';
import { addDays, type Day } from '../domain/day';
import type { RecordType } from '../domain/records';
import { DUE_SOON_DAYS, EXPIRING_DAYS } from '../domain/status';
import { readRecords, type EntryQuery } from './recordRows';
import { findRecords } from './records';
import { NO_LIMIT, type Db, type Tables } from './schema';

/** `visits` are all reminders but contracts. `expiring` includes contracts that have expired. */
export type ReminderGroup = 'overdue' | 'dueSoon' | 'expiring' | 'visits';

export interface ReminderFilter {
  propertyId?: string;
  type?: RecordType;
  group?: ReminderGroup;
}

function inGroup(eb: ExpressionBuilder<Tables, 'entry'>, group: ReminderGroup, today: Day) {
  const isVisit = eb('type', '!=', 'contract');
  switch (group) {
    case 'visits':
      return isVisit;
    case 'overdue':
      return isVisit.and('openDueDate', '<', today);
    case 'dueSoon':
      return isVisit.and(eb.between('openDueDate', today, addDays(today, DUE_SOON_DAYS)));
    case 'expiring':
      return eb('type', '=', 'contract').and('openDueDate', '<=', addDays(today, EXPIRING_DAYS));
  }
}

function openReminders(
  db: Db,
  today: Day,
  { propertyId, type, group }: ReminderFilter,
): EntryQuery {
  let query = db.selectFrom('entry').where('openDueDate', 'is not', null);
  if (propertyId) query = query.where('propertyId', '=', propertyId);
  if (type) query = query.where('type', '=', type);
  if (group) query = query.where(eb => inGroup(eb, group, today));
  return query;
}

/** By due date, which puts overdue ones first. */
export function listReminders(db: Db, today: Day, filter: ReminderFilter, limit = NO_LIMIT) {
  return readRecords(openReminders(db, today, filter).orderBy('openDueDate').limit(limit));
}

export async function hasReminderAfter(db: Db, day: Day): Promise<boolean> {
  const later = db.selectFrom('entry').select('seq').where('openDueDate', '>', day).limit(1);
  return (await later.executeTakeFirst()) !== undefined;
}

export type ReminderCounts = Record<Exclude<ReminderGroup, 'visits'>, number>;

export function countReminders(db: Db, today: Day, propertyId?: string): Promise<ReminderCounts> {
  const count = <Group extends ReminderGroup>(group: Group) =>
    openReminders(db, today, { propertyId, group })
      .select(eb => eb.fn.countAll<number>().as('count'))
      .$asScalar()
      .$notNull()
      .as(group);
  return db
    .selectNoFrom([count('overdue'), count('dueSoon'), count('expiring')])
    .executeTakeFirstOrThrow();
}

export interface Lapsed {
  overdue: number;
  expired: number;
}

/** By property id. Properties where nothing has lapsed are absent. */
export async function countLapsedByProperty(db: Db, today: Day): Promise<Map<string, Lapsed>> {
  const rows = await db
    .selectFrom('entry')
    .where('openDueDate', '<', today)
    .select(({ fn }) => [
      'propertyId',
      fn.countAll<number>().filterWhere('type', '!=', 'contract').as('overdue'),
      fn.countAll<number>().filterWhere('type', '=', 'contract').as('expired'),
    ])
    .groupBy('propertyId')
    .execute();
  return new Map(rows.map(({ propertyId, ...lapsed }) => [propertyId, lapsed]));
}

/** The first `limit` alerts that fall on or after `from`, soonest first. */
export async function listAlertDays(db: Db, from: Day, limit: number): Promise<AlertDay[]> {
  // Each lead time reads its own short stretch of an index, however many reminders are open.
  const withLead = (filter: ReminderFilter, daysBefore: number) =>
    db
      .selectFrom(
        openReminders(db, from, filter)
          .where('openDueDate', '>=', addDays(from, daysBefore))
          .select(['id', sql<Day>`date(openDueDate, ${`-${daysBefore} days`})`.as('day')])
          .orderBy('openDueDate')
          .limit(limit)
          .as('alert'),
      )
      .selectAll();
  const rows = await withLead({ group: 'visits' }, 0)
    .unionAll(CONTRACT_ALERT_DAYS.map(daysBefore => withLead({ type: 'contract' }, daysBefore)))
    .orderBy('day')
    .limit(limit)
    .execute();
  const records = await findRecords(
    db,
    rows.map(row => row.id),
  );
  const byId = new Map(records.map(record => [record.id, record]));
  return rows.flatMap(({ id, day }) => {
    const record = byId.get(id);
    return record ? { day, record } : [];
  });
}
