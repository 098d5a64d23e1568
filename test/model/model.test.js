import fc from 'fast-check';
import { currentDay } from '../../src/actions/current';
import { countReminders } from '../../src/db/reminders';
import { statusOf } from '../../src/domain/status';
import { startApp } from '../support/testApp';
import { Model } from './Model';
import { anyStep, STEPS } from './steps';

// For a longer search: MODEL_SEED=7 MODEL_RUNS=500 npx jest test/model
const SEARCH = {
  seed: Number(process.env.MODEL_SEED ?? 1),
  numRuns: Number(process.env.MODEL_RUNS ?? 16),
};
jest.setTimeout(SEARCH.numRuns * 30_000);

const MAX_ALERTS = 50;

/** The random sequences prove little unless they come upon all of these. */
const TO_BE_SEEN = [
  ...['none', 'scheduled', 'due soon', 'overdue', 'stopped', 'superseded'],
  ...['active', 'expiring', 'expired', 'ended', 'renewed'],
  ...['limit of properties', 'limit of treatments', 'limit of reminders'],
  ...['saved', 'askIfPlanned', 'askToSupersede', 'too many alerts'],
];

async function expectSameRecords({ app, model, seen }) {
  const today = currentDay(app.device);
  const byId = (records, describe) =>
    Object.fromEntries(records.map(record => [record.id, describe(record)]));
  const inApp = byId(await app.records(), record => ({
    status: statusOf(record, today),
    due: record.nextDueDate,
    planned: record.planned,
  }));
  expect(inApp).toEqual(byId(model.records, record => model.describe(record)));
  Object.values(inApp).forEach(({ status }) => seen.add(status));

  for (const propertyId of [undefined, ...model.propertyIds.slice(1)]) {
    expect(await countReminders(app.storage.db, today, propertyId)).toEqual(
      model.counts(propertyId),
    );
  }
}

async function expectSameAlerts({ app, model, seen }) {
  const wanted = model.alerts();
  const pending = await app.pendingAlerts();
  if (wanted.length > MAX_ALERTS) {
    seen.add('too many alerts');
    expect(pending.pop()).toMatchObject({ recordId: null });
  }
  // Where the last place is tied, any of the tied alerts may have it.
  expect(pending.map(({ at }) => at)).toEqual(wanted.slice(0, MAX_ALERTS).map(({ at }) => at));
  const keysOf = alerts => alerts.map(({ recordId, at }) => `${recordId} ${at}`);
  const pendingKeys = new Set(keysOf(pending));
  expect(keysOf(wanted).filter(key => pendingKeys.has(key))).toHaveLength(pending.length);
}

test('after any sequence of steps, statuses, counts and alerts are those of the model', async () => {
  const seen = new Set();
  const anySteps = fc.noBias(fc.array(anyStep, { maxLength: 70, size: 'max' }));
  await fc.assert(
    fc.asyncProperty(fc.boolean(), anySteps, async (premium, steps) => {
      // The end of a long month, six weeks before daylight saving starts.
      const app = await startApp({ premium, today: '2027-01-31' });
      const model = new Model({ premium, now: app.phone.now, timeZone: app.phone.locale.timeZone });
      const world = { app, model, seen };
      for (const [name, choice] of [['addProperty'], ...steps]) {
        await STEPS[name](world, choice);
        await expectSameRecords(world);
        await expectSameAlerts(world);
      }
    }),
    SEARCH,
  );
  expect(seen).toEqual(new Set(TO_BE_SEEN));
});
