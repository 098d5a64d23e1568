import { deleteProperty } from '../../src/actions/properties';
import { deleteRecord } from '../../src/actions/records';
import { listPests, listPlanned } from '../../src/db/records';
import { countReminders, listReminders } from '../../src/db/reminders';
import { every, startApp } from '../support/testApp';
import { testPhone } from '../support/testPhone';

test('no everyday query or cascade reads a whole table of records', async () => {
  const phone = testPhone();
  const { open } = phone.services.databases;
  const plans = [];
  phone.services.databases.open = async name => {
    const connection = await open(name);
    const run = async (sql, params) => {
      // An empty list is planned as a scan, which then never runs.
      if (/^(select|update|delete)/.test(sql) && !sql.includes('in ()')) {
        const steps = await connection.run(`explain query plan ${sql}`, params);
        plans.push(...steps.map(({ detail }) => ({ detail, sql })));
      }
      return connection.run(sql, params);
    };
    return { ...connection, run };
  };

  const app = await startApp({ phone });
  const { db } = app.storage;
  const first = await app.add('treatment', {
    interval: every('monthly'),
    photos: await app.pick('a'),
  });
  await app.save('treatment');
  const second = await app.add('treatment', {}, { supersedes: [first.id] });
  await app.edit(first.id, { notes: 'Corrected' });
  for (const propertyId of [undefined, app.propertyId]) {
    await countReminders(db, '2027-03-27', propertyId);
    await listReminders(db, '2027-03-27', { propertyId }, 10);
    await listPlanned(db, propertyId, 10);
  }
  await listPests(db, app.propertyId);
  await app.records({ propertyId: app.propertyId, roomId: first.roomIds[0], pestType: 'Ants' });
  await deleteRecord(app, second.id);
  await deleteProperty(app, app.propertyId);
  await app.idle();

  expect(plans.length).toBeGreaterThan(100);
  expect(
    plans.filter(({ detail }) =>
      /^SCAN (entry|entryRoom|photo|room)\b(?! USING INDEX entryPlanned)/.test(detail),
    ),
  ).toEqual([]);
});
