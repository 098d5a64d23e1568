import { deleteProperty } from '../../src/actions/properties';
import { deleteRecord, stopReminder } from '../../src/actions/records';
import { changeSettings } from '../../src/actions/settings';
import { addDays } from '../../src/domain/day';
import { every, startApp } from '../support/testApp';

let app;
beforeEach(async () => {
  app = await startApp({ today: '2027-01-15' });
});

const times = async () =>
  (await app.pendingAlerts()).map(({ at }) => new Date(at).toISOString().slice(0, 16));
const addMonthly = fields => app.add('treatment', { interval: every('monthly'), ...fields });

async function health() {
  const reported = new Promise(resolve => app.alerts.synced.listen(resolve));
  app.alerts.sync();
  return reported;
}

test('a contract alerts 60, 30 and 7 days ahead, at the local hour across a clock change', async () => {
  const { id } = await app.add('contract', { expiryDate: '2027-04-30' });
  expect(await times()).toEqual(['2027-03-01T14:00', '2027-03-31T13:00', '2027-04-23T13:00']);
  expect((await app.pendingAlerts())[0]).toMatchObject({
    recordId: id,
    title: 'Termite bond expires in 60 days',
    body: 'Sample house · Sample Pest Co. · expires Apr 30, 2027',
  });
});

test('a new expiry date replaces the alerts and skips those that are past', async () => {
  const { id } = await app.add('contract', { expiryDate: '2027-04-30' });
  await app.edit(id, { expiryDate: '2027-02-01' });
  expect(await times()).toEqual(['2027-01-25T14:00']);
});

test.each([
  [8, ['2027-01-15T14:00']],
  [9, []],
  [15, []],
])('due today and saved at hour %i, nothing is scheduled in the past', async (hour, expected) => {
  app.phone.setClock('2027-01-15', hour);
  await addMonthly({ date: '2026-12-15' });
  expect(await times()).toEqual(expected);
  expect(await health()).toBe('working');
});

test('a new hour, and a new time zone, move every alert', async () => {
  await addMonthly();
  await changeSettings(app, { notifyHour: 18 });
  expect(await times()).toEqual(['2027-02-15T23:00']);
  app.phone.locale.timeZone = 'Europe/Berlin';
  app.alerts.sync();
  expect(await times()).toEqual(['2027-02-15T17:00']);
});

test.each([
  ['deleting', ({ id }) => deleteRecord(app, id)],
  ['stopping', ({ id }) => stopReminder(app, id)],
  ['superseding', ({ id }) => app.add('treatment', {}, { supersedes: [id] })],
  ['removing the interval', ({ id }) => app.edit(id, { interval: every('none') })],
  ['deleting the property', ({ propertyId }) => deleteProperty(app, propertyId)],
])('%s cancels the alert', async (_, act) => {
  const treatment = await addMonthly();
  expect(await times()).toHaveLength(1);
  await act(treatment);
  expect(await times()).toEqual([]);
});

test('of 72 alerts the soonest 50 are pending, and the rest follow as those pass', async () => {
  const expiries = Array.from({ length: 24 }, (_, index) => addDays('2027-06-01', index * 61));
  for (const expiryDate of expiries) await app.add('contract', { expiryDate });
  const wanted = expiries.flatMap(expiry => [60, 30, 7].map(days => addDays(expiry, -days)));
  const days = async () => (await times()).map(time => time.slice(0, 10));

  expect(await days()).toEqual([...wanted.slice(0, 50), wanted[49]]);
  expect((await app.pendingAlerts())[50]).toMatchObject({
    title: 'Open Pest Treatment Log',
    recordId: null,
  });

  app.phone.setClock(wanted[49], 10);
  app = await app.relaunch();
  expect(await days()).toEqual(wanted.slice(50));
});

test('launching restores an emptied queue, with no alert twice', async () => {
  await addMonthly();
  await app.add('contract');
  const before = await app.pendingAlerts();
  app.phone.pendingAlerts = [];
  app = await (await app.relaunch()).relaunch();
  expect(await app.pendingAlerts()).toEqual(before);
});

test('launching re-creates alerts that are listed, since Android may have killed them', async () => {
  await app.add('contract');
  await app.idle();
  const schedule = jest.spyOn(app.notifications, 'schedule');
  await app.add('sighting');
  await app.idle();
  expect(schedule).not.toHaveBeenCalled();
  await app.relaunch();
  expect(schedule).toHaveBeenCalledTimes(3);
});

test('permission is asked once, on the first save with a reminder', async () => {
  app.phone.allowsNotifications = false;
  const request = jest.spyOn(app.notifications, 'requestPermission');
  await app.add('treatment');
  await app.idle();
  expect([request.mock.calls.length, await health()]).toEqual([0, 'working']);
  await addMonthly();
  await app.add('contract');
  await app.idle();
  expect([request.mock.calls.length, await health()]).toEqual([1, 'notPermitted']);
});

test('an alert that fails is reported, and stops neither the save nor the other alerts', async () => {
  const { schedule } = app.notifications;
  app.notifications.schedule = alert =>
    alert.id.endsWith(':60') ? Promise.reject(new Error('No')) : schedule(alert);
  await app.add('contract');
  expect(await times()).toHaveLength(2);
  expect(await health()).toBe('failed');
  app.notifications.schedule = schedule;
  expect(await health()).toBe('working');
  expect(await times()).toHaveLength(3);
});
