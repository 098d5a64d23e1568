import { stopReminder } from '../../src/actions/records';
import { changeSettings } from '../../src/actions/settings';
import { listProperties } from '../../src/db/properties';
import { listRooms } from '../../src/db/rooms';
import { photoPath } from '../../src/domain/photo';
import { preferencesOf } from '../../src/domain/settings';
import { every } from './testApp';

/** Gives the app a property with a record of each kind, photos, a chain and a stopped reminder. */
export async function furnish(app, name = 'Sample house') {
  await app.addProperty(name);
  await changeSettings(app, { notifyHour: 7, dateFormat: 'yyyy-MM-dd' });
  const interval = every('quarterly');
  const first = await app.add('treatment', { date: '2026-12-01', interval });
  const photos = await app.pick(`before, ${name}`, `after, ${name}`);
  const treatment = await app.add('treatment', { interval, photos }, { supersedes: [first.id] });
  await stopReminder(app, (await app.add('inspection', { interval })).id);
  await app.add('sighting');
  await app.add('notice');
  await app.add('contract', { cost: '325' });
  return { propertyId: app.propertyId, treatment };
}

/** All that a user has: records, the contents of their photos, preferences and pending alerts. */
export async function wholeState(app) {
  const records = await app.records();
  const photos = {};
  for (const { id } of records.flatMap(record => record.photos)) {
    for (const path of [photoPath(id, 'full'), photoPath(id, 'small')]) {
      photos[path] = await app.files.sha256(path).catch(() => 'missing');
    }
  }
  return {
    properties: await listProperties(app.storage.db),
    rooms: await listRooms(app.storage.db),
    records,
    photos,
    preferences: preferencesOf(await app.settings()),
    alerts: (await app.pendingAlerts()).toSorted((a, b) => a.id.localeCompare(b.id)),
  };
}

/** The bytes of every database and photo on the phone, by name. */
export async function storedBytes({ services: { databases, files } }) {
  const stored = {};
  const keep = (name, bytes) => (stored[name] = Buffer.from(bytes).toString('latin1'));
  for (const name of await databases.list()) keep(name, databases.exportFile(name));
  for (const name of await files.list('data/photos')) {
    keep(name, await files.readBytes(`data/photos/${name}`));
  }
  return stored;
}

/** Closes the app, lets `change` edit or replace its database's bytes, and launches it again. */
export async function relaunchAfterChangingFile(app, change) {
  await app.idle();
  await app.storage.close();
  const [name] = await app.databases.list();
  const bytes = Buffer.from(app.databases.exportFile(name));
  app.databases.importFile(name, change(bytes));
  return app.relaunch();
}

export const spoilHeader = bytes => bytes.fill('x', 0, 100);
