import ICAL from 'ical.js';
import { exportCalendar } from '../../src/actions/calendar';
import { stopReminder } from '../../src/actions/records';
import { changeSettings } from '../../src/actions/settings';
import { every, startApp } from '../support/testApp';

async function exported(app, request = {}) {
  const { path } = await exportCalendar(app, { withNames: false, ...request });
  const text = await app.files.readText(path);
  const events = new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map(component => {
      const { uid, sequence, summary, startDate, endDate } = new ICAL.Event(component);
      const alarmHours = component
        .getAllSubcomponents('valarm')
        .map(alarm => alarm.getFirstProperty('trigger'))
        .map(
          trigger =>
            trigger.getFirstValue().toSeconds() / 3600 +
            (trigger.getParameter('related') === 'END' ? 24 : 0),
        );
      return { uid, sequence, summary, start: String(startDate), end: String(endDate), alarmHours };
    });
  return { text, events };
}

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'in %s, open reminders become all-day events on their own day',
  async timeZone => {
    const app = await startApp({ today: '2026-12-10', locale: { timeZone } });
    await app.add('treatment', { date: '2026-12-02', interval: every('monthly') });
    await app.add('inspection', { date: '2026-03-01', interval: every('annual') });
    await app.add('contract', { expiryDate: '2027-12-31' });
    await app.add('sighting');
    await stopReminder(app, (await app.add('contract')).id);

    expect((await exported(app)).events).toMatchObject([
      { summary: 'Treatment due', start: '2027-01-02', end: '2027-01-03', alarmHours: [9] },
      { summary: 'Inspection due', start: '2027-03-01' },
      {
        summary: 'Contract expires',
        start: '2027-12-31',
        alarmHours: [60, 30, 7].map(days => 9 - days * 24),
      },
    ]);
  },
);

test('alarms follow the notification hour, midnight too', async () => {
  const app = await startApp();
  await app.add('treatment', { interval: every('monthly') });
  await changeSettings(app, { notifyHour: 0 });
  expect((await exported(app)).events).toMatchObject([{ alarmHours: [0] }]);
});

test('names are left out unless asked for, and then stay text', async () => {
  const app = await startApp();
  await app.addProperty('Кухня; a, b\\\nEND:VEVENT');
  await app.add('treatment', {
    pestType: 'Bed bugs',
    interval: every('monthly'),
    notes: 'Private',
  });

  expect((await exported(app)).text).not.toMatch(/Кухня|Bed bugs|Kitchen|Private/);
  expect((await exported(app, { withNames: true })).events).toMatchObject([
    { summary: 'Treatment due: Bed bugs, Кухня; a, b\\ END:VEVENT' },
  ]);
});

test('one reminder keeps its id after an edit, and counts as a newer version', async () => {
  const app = await startApp();
  await app.add('contract');
  const { id: recordId } = await app.add('contract');
  const [before] = (await exported(app, { recordId })).events;
  app.phone.setClock('2027-03-28');
  await app.edit(recordId, { expiryDate: '2028-01-31' });

  const { events } = await exported(app, { recordId });
  expect(events).toMatchObject([{ uid: before.uid, start: '2028-01-31' }]);
  expect(events[0].sequence).toBeGreaterThan(before.sequence);
});
