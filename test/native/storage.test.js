import path from 'node:path';
import { Storage } from '../../src/db/storage';
import { archive } from '../../src/native/archive';
import { databases } from '../../src/native/databases';
import { files } from '../../src/native/files';
import { fonts } from '../../src/native/fonts';
import { archiveSuite } from '../ports/archive';
import { databasesSuite } from '../ports/databases';
import { filesSuite } from '../ports/files';
import { fontsSuite } from '../ports/fonts';
import { allFiles, folders, iosTest, phone, putFile } from './fakes/phone';

filesSuite(() => files);
fontsSuite(() => fonts);
databasesSuite(() => databases);
archiveSuite(() => ({ archive, files }));

const NAME = 'log-1.sqlite';

iosTest('each launch keeps the database and the photos out of iCloud', async () => {
  await new Storage(databases).open();
  await files.write('data/photos/1.jpg', 'photo');
  phone.excludedFromBackup = [];
  await new Storage(databases).open();
  const [excluded] = phone.excludedFromBackup;
  expect(
    allFiles()
      .map(file => path.relative(excluded, file))
      .sort(),
  ).toEqual(['data/photos/1.jpg', `databases/${NAME}`]);
});

test('a restarted app takes over the open database, and shuts out the earlier one', async () => {
  const earlier = await databases.open(NAME);
  await earlier.run('create table note (text)', []);
  await earlier.run("insert into note values ('saved')", []);
  await earlier.run('begin', []);
  await earlier.run("insert into note values ('half')", []);

  const restarted = await databases.open(NAME);
  await expect(earlier.run("insert into note values ('other half')", [])).rejects.toThrow('closed');
  await earlier.close();
  expect(await restarted.run('select * from note', [])).toEqual([{ text: 'saved' }]);
});

test('SQLite needs no temporary folder', async () => {
  const db = await databases.open(NAME);
  expect(await db.run('pragma temp_store', [])).toEqual([{ temp_store: 2 }]);
});

test('a journal is not listed, and goes with its database', async () => {
  await (await databases.open(NAME)).close();
  putFile(`${allFiles()[0]}-journal`, 'deleted text');
  expect(await databases.list()).toEqual([NAME]);
  await databases.remove(NAME);
  expect(allFiles()).toEqual([]);
});

test('a damaged database is recognized as such', async () => {
  await (await databases.open(NAME)).close();
  putFile(allFiles()[0], 'not SQLite '.repeat(100));
  expect(await new Storage(databases).open()).toBe('damaged');
});

test("emptying the cache leaves the system's own cache files", async () => {
  const systemFile = putFile(path.join(folders.cache, 'com.pesttreatmentlog/Cache.db'), '');
  await files.write('cache/exports/report.pdf', 'report');
  await files.remove('cache/');
  expect(allFiles()).toEqual([systemFile]);
});
