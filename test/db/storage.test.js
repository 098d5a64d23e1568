import { sql } from 'kysely';
import { deleteAllData } from '../../src/actions/allData';
import { deleteRecord } from '../../src/actions/records';
import { changeSettings } from '../../src/actions/settings';
import { writeDraft } from '../../src/db/drafts';
import { schemaVersion } from '../../src/db/migrate';
import { removeProperty } from '../../src/db/properties';
import { listRecords } from '../../src/db/records';
import { Storage } from '../../src/db/storage';
import { backUp } from '../support/backups';
import { LATER_MIGRATIONS } from '../support/laterMigrations';
import { startApp } from '../support/testApp';
import {
  furnish,
  relaunchAfterChangingFile,
  spoilHeader,
  storedBytes,
} from '../support/wholeState';

/** In bytes, as sqlite-wasm is built. */
const PAGE = 8192;
const SECRET = 'Zanzibar';

let app, propertyId, treatment;
beforeEach(async () => {
  app = await startApp();
  ({ propertyId, treatment } = await furnish(app, SECRET));
  await app.idle();
});

const allStoredText = async () =>
  Object.values(await storedBytes(app.phone))
    .join()
    .toLowerCase();

describe('a migration', () => {
  test('keeps every record, even where it rebuilds a table that others refer to', async () => {
    const records = await app.records();
    await app.storage.close();
    const storage = new Storage(app.databases, LATER_MIGRATIONS);
    expect(await storage.open()).toBe('opened');
    expect(await schemaVersion(storage.db)).toBe(LATER_MIGRATIONS.length);
    expect(await listRecords(storage.db, {}, -1)).toEqual(records);

    await removeProperty(storage.db, propertyId);
    expect(await listRecords(storage.db, {}, -1)).toEqual([]);
  });

  test.each([
    ['fails', ['update room set name = null'], /NOT NULL/],
    ['would break links', ['delete from room'], /broken links/],
  ])(
    'that %s leaves the file byte for byte, without the ones before it',
    async (_, last, error) => {
      await app.storage.close();
      const before = await storedBytes(app.phone);
      await expect(new Storage(app.databases, [...LATER_MIGRATIONS, last]).open()).rejects.toThrow(
        error,
      );
      expect(await storedBytes(app.phone)).toEqual(before);
      expect((await app.relaunch()).opening).toBe('opened');
    },
  );
});

describe('the database and the photos are left byte for byte when the file', () => {
  const USER_VERSION_BYTE = 63;
  const spoilSetting = bytes => {
    const start = bytes.indexOf('"yyyy-MM-dd"');
    return bytes.fill('x', start, start + 1);
  };

  test.each([
    ['is of a newer version', bytes => bytes.with(USER_VERSION_BYTE, 99), 'newer'],
    ['has lost its header', spoilHeader, 'damaged'],
    ['has lost its schema', bytes => bytes.fill('x', 100, PAGE), 'damaged'],
    ['is cut short', bytes => bytes.subarray(0, 3 * PAGE), 'damaged'],
    ['has an unreadable setting', spoilSetting, 'damaged'],
  ])('%s', async (_, change, opening) => {
    const expected = await storedBytes(app.phone);
    app = await relaunchAfterChangingFile(app, bytes => {
      const changed = change(bytes);
      expected['log-1.sqlite'] = Buffer.from(changed).toString('latin1');
      return changed;
    });
    expect(app.opening).toBe(opening);
    expect((await app.relaunch()).opening).toBe(opening);
    expect(await storedBytes(app.phone)).toEqual(expected);
    expect(await app.pendingAlerts()).toHaveLength(4);
  });
});

test('an emptied first file starts afresh, and that launch sweeps no photo', async () => {
  app = await relaunchAfterChangingFile(app, bytes => bytes.subarray(0, 0));
  expect(app.opening).toBe('created');
  expect(await app.photoFiles()).toHaveLength(4);
});

test('an emptied later file is damaged', async () => {
  await deleteAllData(app);
  app = await relaunchAfterChangingFile(app, bytes => bytes.subarray(0, 0));
  expect(app.opening).toBe('damaged');
});

test('damage that only a later query meets is announced, and costs no photo', async () => {
  const { rows } = await sql`select rootpage from sqlite_schema where tbl_name = 'photo'`.execute(
    app.storage.db,
  );
  app = await relaunchAfterChangingFile(app, bytes => {
    rows.forEach(({ rootpage }) => bytes.fill(0, (rootpage - 1) * PAGE, rootpage * PAGE));
    return bytes;
  });
  const onDamage = jest.fn();
  app.storage.damageFound.listen(onDamage);
  await expect(app.records()).rejects.toThrow(/malformed/);
  expect(onDamage).toHaveBeenCalled();
  expect(await app.photoFiles()).toHaveLength(4);

  await deleteAllData(app);
  expect(await app.settings()).toMatchObject({ isPremium: true });
});

test('when SQLite itself runs out of space, the save says so and the next one works', async () => {
  const before = await app.records();
  const limitPages = count => sql.raw(`pragma max_page_count = ${count}`).execute(app.storage.db);
  const fields = { notes: 'long '.repeat(2000) };
  await limitPages(1);
  await expect(app.add('treatment', fields)).rejects.toThrow(/disk is full/);
  expect(await app.records()).toEqual(before);
  await limitPages(1000);
  await app.add('treatment', fields);
});

test('the text of a deleted record cannot be read from the file', async () => {
  await app.edit(treatment.id, { notes: 'Private remark' });
  expect(await allStoredText()).toContain('private remark');
  await deleteRecord(app, treatment.id);
  expect(await allStoredText()).not.toContain('private remark');
});

describe('Delete all data', () => {
  beforeEach(async () => {
    await changeSettings(app, { disclaimerAccepted: true });
    const form = { note: SECRET, photos: await app.pick(SECRET) };
    await writeDraft(app.storage.db, { id: 'draft', type: 'sighting', purpose: 'new', form });
    await backUp(app);
  });

  test('leaves no rows, photos, drafts, exports, alerts or readable text', async () => {
    const clearDelivered = jest.spyOn(app.notifications, 'clearDelivered');
    expect(await allStoredText()).toContain(SECRET.toLowerCase());
    expect(await deleteAllData(app)).toBe('deleted');

    const { db } = app.storage;
    const tables = (await db.introspection.getTables()).filter(({ name }) => name !== 'settings');
    expect(tables.map(({ name }) => name)).toContain('draft');
    for (const { name } of tables)
      expect(await db.selectFrom(name).selectAll().execute()).toEqual([]);
    expect(await app.photoFiles()).toEqual([]);
    expect(await app.files.list('cache/')).toEqual([]);
    expect(await app.pendingAlerts()).toEqual([]);
    expect(clearDelivered).toHaveBeenCalled();
    expect(await allStoredText()).not.toContain(SECRET.toLowerCase());
  });

  test('keeps premium and the accepted disclaimer, and resets the preferences', async () => {
    await deleteAllData(app);
    expect(await (await app.relaunch()).settings()).toMatchObject({
      isPremium: true,
      disclaimerAccepted: true,
      notifyHour: 9,
      changedSince: null,
    });
  });

  test('says so when files stay, and the next launch removes them', async () => {
    const files = { ...app.files, remove: () => Promise.reject(new Error('Busy')) };
    expect(await deleteAllData({ ...app, files })).toBe('leftovers');
    await app.relaunch();
    expect(await allStoredText()).not.toContain(SECRET.toLowerCase());
  });
});
