// What a user, or the passing of time, can do. Each step does it to the app and to the model.
import fc from 'fast-check';
import { deleteAllData } from '../../src/actions/allData';
import { deleteProperty, saveProperty } from '../../src/actions/properties';
import { confirmDone, deleteRecord, resumeReminder, stopReminder } from '../../src/actions/records';
import { changeSettings } from '../../src/actions/settings';
import { backUp, restore } from '../support/backups';
import { every } from '../support/testApp';
import { daysAfter } from './calendar';

const HOUR_MS = 3_600_000;

/** Values on both sides of each boundary: due today, 30 and 60 days, and the three alerts. */
const choices = {
  index: fc.nat(1000),
  rooms: fc.subarray(['Kitchen', 'Attic'], { minLength: 1 }),
  pest: fc.constantFrom('Ants', 'Ants', 'Mice'),
  daysAgo: fc.constantFrom(0, 0, 1, 14, 15, 31, 59, 60, 61, 62, 92, 400, -1, -2, -40),
  interval: fc.constantFrom(
    null,
    ...[1, 3, 12, 18].map(count => [count, 'months']),
    ...[14, 30, 31].map(count => [count, 'days']),
    [6, 'weeks'],
  ),
  daysLeft: fc.constantFrom(-1, 0, 6, 7, 8, 30, 31, 45, 60, 61, 365),
  agrees: fc.boolean(),
  hour: fc.constantFrom(0, 1, 2, 8, 9, 23),
  hoursPassing: fc.constantFrom(1, 5, 16, 24, 24 * 7, 24 * 31, 24 * 200, -30),
  timeZone: fc.constantFrom(
    'America/New_York',
    'Pacific/Honolulu',
    'Pacific/Auckland',
    'Asia/Kathmandu',
  ),
};

function fieldsFor(type, { model }, { rooms, pest, daysAgo, interval, daysLeft }) {
  if (type === 'contract') return { date: daysAfter(model.today, daysLeft) };
  // Only a treatment can be planned.
  const date = daysAfter(model.today, type === 'treatment' ? -daysAgo : -Math.abs(daysAgo));
  return { rooms, pest, date, interval };
}

function formOf({ type, rooms, pest, date, interval }) {
  if (type === 'contract') return { expiryDate: date };
  return { rooms, pestType: pest, date, interval: interval ? every(...interval) : every('none') };
}

function expectSame(world, outcome, modeled) {
  expect(outcome).toMatchObject(modeled);
  world.seen.add(modeled.limit ? `limit of ${modeled.limit}` : modeled.status);
}

/** Saves through the form, answering its questions. Without `earlierIds` it comes through "+". */
async function add(world, fields, { earlierIds, agrees }) {
  const { app, model } = world;
  const record = { ...fields, id: app.device.newId() };
  const request = { id: record.id, supersedes: earlierIds };
  const form = { ...formOf(record), propertyId: record.propertyId };
  const save = () => app.save(record.type, form, request);

  if (model.isFutureTreatment(record)) {
    expectSame(world, await save(), { status: 'askIfPlanned' });
    request.plannedConfirmed = true;
  }
  const offered = earlierIds ? [] : model.continuedBy(record).map(({ id }) => id);
  const later = earlierIds ? undefined : model.nextVisitAfter(record);
  if (offered.length > 0 || later) {
    const question = await save();
    expectSame(world, question, { status: 'askToSupersede' });
    expect(question.earlier.map(({ id }) => id).sort()).toEqual(offered.sort());
    expect(question.later?.id).toBe(later?.id);
    request.supersedes = agrees ? offered : [];
    if (agrees) request.supersededById = record.next = later?.id;
  }
  expectSame(world, await save(), model.add(record, request.supersedes ?? []));
}

/** A step on one of the things that `candidates` gives. It does nothing when there are none. */
const onOneOf = (candidates, step) => async (world, choice) => {
  const all = candidates(world.model);
  if (all.length > 0) await step(world, all[choice.index % all.length], choice);
};
const onProperty = step => onOneOf(model => model.propertyIds, step);
const onRecord = (allows, step) =>
  onOneOf(model => model.records.filter(record => allows(model.describe(record))), step);
const isClosed = ({ status }) => ['superseded', 'renewed'].includes(status);
const isStopped = ({ status }) => ['stopped', 'ended'].includes(status);

const log = type =>
  onProperty((world, propertyId, choice) =>
    add(world, { type, propertyId, ...fieldsFor(type, world, choice) }, choice),
  );

const amend = (allows, inApp, inModel) =>
  onRecord(allows, async (world, record) =>
    expectSame(world, await inApp(world.app, record.id), inModel(world.model, record)),
  );

export const STEPS = {
  logTreatment: log('treatment'),
  logInspection: log('inspection'),
  logContract: log('contract'),

  /** Enough to pass 25 treatments, or 50 alerts. */
  async logMany(world, choice) {
    const logOne = log(world.model.premium ? 'contract' : 'treatment');
    for (let count = 0; count < 22; count++) {
      await logOne(world, { ...choice, interval: null, daysLeft: 50 + count * 3 });
    }
  },

  reapplyOrRenew: onRecord(
    record => !record.planned && !isClosed(record),
    (world, record, choice) => {
      const { date } = fieldsFor(record.type, world, choice);
      return add(world, { ...record, date }, { earlierIds: [record.id] });
    },
  ),

  edit: onRecord(Boolean, async (world, record, choice) => {
    const { date, interval } = fieldsFor(record.type, world, choice);
    const { rooms, ...form } = formOf({ ...record, date, interval });
    const outcome = await world.app.edit(record.id, form, { plannedConfirmed: true });
    expectSame(world, outcome, world.model.edit(record, { date, interval }));
  }),

  confirmDone: amend(
    record => record.planned,
    confirmDone,
    (model, record) => model.confirmDone(record),
  ),
  stop: amend(
    record => record.due && !isClosed(record) && !isStopped(record),
    stopReminder,
    (model, record) => model.change(record, { stopped: true }),
  ),
  resume: amend(isStopped, resumeReminder, (model, record) =>
    model.change(record, { stopped: false }),
  ),

  delete: onRecord(Boolean, async ({ app, model }, record) => {
    await deleteRecord(app, record.id);
    model.delete(record);
  }),

  async addProperty(world) {
    const id = world.app.device.newId();
    const form = { name: 'Sample house', type: 'house', addressText: '', notes: '' };
    expectSame(world, await saveProperty(world.app, id, form), world.model.addProperty(id));
  },

  replaceProperty: onProperty(async (world, id) => {
    await deleteProperty(world.app, id);
    world.model.deleteProperty(id);
    await STEPS.addProperty(world);
  }),

  async switchPremium({ app, model }) {
    model.premium = !model.premium;
    await changeSettings(app, { isPremium: model.premium });
  },

  async changeHour({ app, model }, { hour }) {
    model.notifyHour = hour;
    await changeSettings(app, { notifyHour: hour });
  },

  // The app syncs its alerts whenever it comes to the front.
  travel({ app, model }, { timeZone }) {
    app.phone.locale.timeZone = model.timeZone = timeZone;
    app.alerts.sync();
  },
  moveClock({ app, model }, { hoursPassing }) {
    app.phone.now = model.now += hoursPassing * HOUR_MS;
    app.alerts.sync();
  },

  async relaunch(world, { agrees: losesQueue }) {
    if (losesQueue) world.app.phone.pendingAlerts = [];
    world.app = await world.app.relaunch();
  },

  async backUpWipeAndRestore({ app }) {
    const zip = await backUp(app);
    await deleteAllData(app);
    await restore(app, zip);
  },
};

/** How often a step is taken, where that is not 4. */
const WEIGHTS = {
  logTreatment: 12,
  reapplyOrRenew: 12,
  edit: 8,
  moveClock: 8,
  logContract: 6,
  delete: 6,
  addProperty: 2,
  switchPremium: 2,
  logMany: 1,
  replaceProperty: 1,
  backUpWipeAndRestore: 1,
};

const anyName = fc.oneof(
  ...Object.keys(STEPS).map(name => ({ arbitrary: fc.constant(name), weight: WEIGHTS[name] ?? 4 })),
);

export const anyStep = fc.noBias(fc.tuple(anyName, fc.noShrink(fc.record(choices))));
