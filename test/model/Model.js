import { daysAfter, monthsAfter, wallClock, whenClocksReach } from './calendar';

const FREE_LIMITS = { properties: 1, treatments: 25, reminders: 3 };
const ACTIVE_STATUSES = ['overdue', 'due soon', 'scheduled', 'expiring', 'active'];

function dueDay({ type, date, interval }) {
  if (type === 'contract') return date;
  if (!interval) return null;
  const [count, unit] = interval;
  if (unit === 'months') return monthsAfter(date, count);
  return daysAfter(date, unit === 'weeks' ? count * 7 : count);
}

/**
 * The product's rules, stated a second time over plain arrays. It must import nothing from src/, or
 * it would agree with the app's mistakes.
 *
 * A record is `{ id, type, propertyId, rooms, pest, date, interval, planned, stopped, next }`. The
 * `date` of a contract is its expiry, and `next` is the record that re-applies or renews this one.
 */
export class Model {
  propertyIds = [];
  records = [];
  notifyHour = 9;

  constructor({ premium, now, timeZone }) {
    Object.assign(this, { premium, now, timeZone });
  }

  get today() {
    return wallClock(this.now, this.timeZone).slice(0, 10);
  }

  find(id) {
    return this.records.find(record => record.id === id);
  }

  /** A planned successor supersedes only once it is confirmed done. */
  isSuperseded(record) {
    return Boolean(record.next) && !this.find(record.next).planned;
  }

  status(record) {
    const [due, today] = [dueDay(record), this.today];
    if (record.type === 'contract') {
      if (this.isSuperseded(record)) return 'renewed';
      if (record.stopped) return 'ended';
      if (due < today) return 'expired';
      return due <= daysAfter(today, 60) ? 'expiring' : 'active';
    }
    if (this.isSuperseded(record)) return 'superseded';
    if (!due) return 'none';
    if (record.stopped) return 'stopped';
    if (due < today) return 'overdue';
    return due <= daysAfter(today, 30) ? 'due soon' : 'scheduled';
  }

  withStatus(...statuses) {
    return this.records.filter(record => statuses.includes(this.status(record)));
  }

  describe(record) {
    return { status: this.status(record), due: dueDay(record), planned: record.planned };
  }

  /** Of one property, or of all. An expired contract stays on the Dashboard. */
  counts(propertyId) {
    const count = (...statuses) =>
      this.withStatus(...statuses).filter(record => !propertyId || record.propertyId === propertyId)
        .length;
    return {
      overdue: count('overdue'),
      dueSoon: count('due soon'),
      expiring: count('expiring', 'expired'),
    };
  }

  /** Every alert that is still to come, soonest first. */
  alerts() {
    return this.withStatus(...ACTIVE_STATUSES)
      .flatMap(record =>
        (record.type === 'contract' ? [60, 30, 7] : [0]).map(daysBefore => {
          const day = daysAfter(dueDay(record), -daysBefore);
          return { recordId: record.id, at: whenClocksReach(day, this.notifyHour, this.timeZone) };
        }),
      )
      .filter(alert => alert.at > this.now)
      .sort((a, b) => a.at - b.at);
  }

  /** The open reminders of the done visits that a new one covers, or the bonds it outlasts, and so offers to close. */
  continuedBy(later) {
    if (later.type === 'contract') {
      return this.withStatus('expired', 'expiring', 'active').filter(
        earlier => earlier.propertyId === later.propertyId && earlier.date < later.date,
      );
    }
    return this.withStatus('overdue', 'due soon', 'scheduled').filter(
      earlier =>
        ['type', 'propertyId', 'pest'].every(key => earlier[key] === later[key]) &&
        !earlier.planned &&
        earlier.date <= later.date &&
        earlier.rooms.every(room => later.rooms.includes(room)),
    );
  }

  /** The first done visit after a new one with a reminder that covers it. */
  nextVisitAfter(record) {
    if (record.type === 'contract' || !record.interval) return undefined;
    return this.records
      .filter(
        later =>
          ['type', 'propertyId', 'pest'].every(key => later[key] === record[key]) &&
          !later.planned &&
          later.date > record.date &&
          record.rooms.every(room => later.rooms.includes(room)),
      )
      .sort((a, b) => a.date.localeCompare(b.date))[0];
  }

  usage() {
    // Re-applying works at the limit, so a reminder and its planned successor are one item.
    const items = this.withStatus(...ACTIVE_STATUSES).map(record => record.next ?? record.id);
    return {
      properties: this.propertyIds.length,
      treatments: this.records.filter(record => record.type === 'treatment').length,
      reminders: new Set(items).size,
    };
  }

  /** Limits are judged on the state after the change, and only growth is refused. */
  withinLimits(changes) {
    const { propertyIds, records } = this;
    const before = this.usage();
    const after = Object.assign(this, changes).usage();
    const limit = Object.keys(FREE_LIMITS).find(
      key => after[key] > Math.max(FREE_LIMITS[key], before[key]),
    );
    if (this.premium || !limit) return { status: 'saved' };
    Object.assign(this, { propertyIds, records });
    return { status: 'limitReached', limit };
  }

  addProperty(id) {
    return this.withinLimits({ propertyIds: [...this.propertyIds, id] });
  }

  deleteProperty(id) {
    this.propertyIds = this.propertyIds.filter(other => other !== id);
    this.records = this.records.filter(record => record.propertyId !== id);
  }

  isFutureTreatment({ type, date }) {
    return type === 'treatment' && date > this.today;
  }

  add(record, earlierIds) {
    const added = {
      ...record,
      planned: this.isFutureTreatment(record),
      stopped: false,
      next: record.next ?? null,
    };
    const others = this.records.map(other =>
      earlierIds.includes(other.id) ? { ...other, next: record.id } : other,
    );
    return this.withinLimits({ records: [...others, added] });
  }

  change({ id }, changes) {
    const records = this.records.map(record =>
      record.id === id ? { ...record, ...changes } : record,
    );
    return this.withinLimits({ records });
  }

  /** A treatment stays planned until it is confirmed, and no reminder means none to be stopped. */
  edit(record, fields) {
    const edited = { ...record, ...fields };
    const planned = record.planned || this.isFutureTreatment(edited);
    return this.change(record, { ...fields, planned, stopped: record.stopped && !!dueDay(edited) });
  }

  /** What is done cannot lie in the future. */
  confirmDone(record) {
    return this.change(record, { planned: false, date: [record.date, this.today].sort()[0] });
  }

  /** In a chain A, B, C, deleting B links A to C, and deleting C reopens B. */
  delete({ id, next }) {
    this.records = this.records
      .filter(record => record.id !== id)
      .map(record => (record.next === id ? { ...record, next } : record));
  }
}
