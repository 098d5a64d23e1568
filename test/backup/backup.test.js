import { createBackup, noteBackupSent } from '../../src/actions/backup';
import { changeSettings } from '../../src/actions/settings';
import { photoPath } from '../../src/domain/photo';
import { backUp, QUIET_JOB, restore, unpack } from '../support/backups';
import { startApp } from '../support/testApp';
import { furnish, wholeState } from '../support/wholeState';

let app, treatment;
beforeEach(async () => {
  app = await startApp();
  ({ treatment } = await furnish(app));
});

const cachedFiles = async () => [
  ...(await app.files.list('cache/work')),
  ...(await app.files.list('cache/exports')),
];

test('the zip has the documented files, and of the settings only the preferences', async () => {
  const { file } = await createBackup(app, QUIET_JOB);
  expect(file.path).toMatch(/\/Pest-Treatment-Log-backup-2027-03-27\.zip$/);
  const { 'manifest.json': manifest, ...files } = unpack(await app.files.readBytes(file.path));
  const paths = [
    'settings.json',
    ...['properties', 'rooms', 'records'].map(list => `${list}/000001.json`),
    ...treatment.photos.flatMap(({ id }) => [`photos/${id}.jpg`, `photos/${id}.small.jpg`]),
  ];
  expect(Object.keys(files).sort()).toEqual(paths.sort());
  expect(manifest).toEqual({
    format: 'pest-treatment-log-backup',
    version: 1,
    createdAt: '2027-03-27T08:00:00-04:00',
    files: Object.fromEntries(paths.map(path => [path, expect.stringMatching(/^[0-9a-f]{64}$/)])),
  });
  expect(files['settings.json']).toEqual({
    notifyHour: 7,
    currency: 'USD',
    dateFormat: 'yyyy-MM-dd',
  });
});

test('no bytes of a photo or a zip pass through the app, in either direction', async () => {
  const handled = [];
  const files = { ...app.files };
  for (const method of ['readBytes', 'readText', 'write', 'append']) {
    files[method] = (path, content) => {
      handled.push(path);
      return app.files[method](path, content);
    };
  }
  const { file } = await createBackup({ ...app, files }, QUIET_JOB);
  await app.files.remove('data/photos');
  await restore({ ...app, files }, await app.files.readBytes(file.path));
  expect(await app.photoFiles()).toHaveLength(4);
  expect(new Set(handled.map(path => path.split('.').at(-1)))).toEqual(new Set(['json']));
});

test('a photo whose file is gone is counted, and blocks neither backup nor restore', async () => {
  await app.files.remove(photoPath(treatment.photos[0].id, 'full'));
  const { file, summary } = await createBackup(app, QUIET_JOB);
  expect(summary).toMatchObject({ photos: 1, missingPhotos: 1 });

  const other = await startApp();
  const confirm = jest.fn(async () => true);
  await restore(other, await app.files.readBytes(file.path), { confirm });
  expect(confirm).toHaveBeenCalledWith(summary);
  expect(await wholeState(other)).toEqual(await wholeState(app));
});

test('a save during a backup is wholly outside it', async () => {
  let saving;
  const write = (path, content) => {
    if (path.includes('/rooms/')) saving = app.addProperty('Late').then(() => app.add('sighting'));
    return new Promise(resolve => setImmediate(resolve)).then(() => app.files.write(path, content));
  };
  const { summary } = await createBackup({ ...app, files: { ...app.files, write } }, QUIET_JOB);
  await saving;
  expect(summary).toMatchObject({ properties: 1, records: { sighting: 1 } });
});

test('progress only rises, and ends at 1', async () => {
  const seen = [];
  await createBackup(app, { onProgress: fraction => seen.push(fraction) });
  expect(seen).toEqual(seen.toSorted((a, b) => a - b));
  expect([seen[0] < 0.5, seen.at(-1)]).toEqual([true, 1]);
});

describe('no file is handed out or left behind', () => {
  afterEach(async () => expect(await cachedFiles()).toEqual([]));

  test('when the user cancels', async () => {
    const controller = new AbortController();
    const job = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(createBackup(app, job)).rejects.toThrow('Cancelled');
  });

  test('when a restore would find it too large', async () => {
    const list = async zip => [
      ...(await app.archive.list(zip)),
      { path: 'photos/a.jpg', size: 33e9 },
    ];
    await expect(backUp({ ...app, archive: { ...app.archive, list } })).rejects.toThrow('32 GB');
  });

  test('when a restore would find its data ill-formed', async () => {
    await app.storage.db.updateTable('photo').set({ tag: 'spoiled' }).execute();
    await expect(backUp(app)).rejects.toThrow('photos[0].tag');
  });

  test('when zipping stops short without an error', async () => {
    const zip = (_, to) => app.files.write(to, 'PK');
    await expect(backUp({ ...app, archive: { ...app.archive, zip } })).rejects.toThrow(
      'incomplete',
    );
  });
});

describe('the date of the last backup', () => {
  const lastBackupAt = '2027-04-02T08:00:00-04:00';
  let backup;
  beforeEach(async () => {
    app.phone.setClock('2027-04-02');
    backup = await createBackup(app, QUIET_JOB);
  });

  test('is set only once the file has left, however often it is sent', async () => {
    expect(await app.settings()).toMatchObject({ lastBackupAt: null, changedSince: '2027-03-27' });
    await noteBackupSent(app, backup);
    await changeSettings(app, { unusedAppCardDismissed: true });
    await noteBackupSent(app, backup);
    expect(await app.settings()).toMatchObject({ lastBackupAt, changedSince: null });
  });

  test('does not cover a change made between building and sending', async () => {
    await app.add('sighting');
    await noteBackupSent(app, backup);
    expect(await app.settings()).toMatchObject({ lastBackupAt, changedSince: '2027-04-02' });
  });

  test('is that of the restored backup', async () => {
    const other = await startApp({ today: '2027-09-01' });
    await other.add('sighting');
    await restore(other, await app.files.readBytes(backup.file.path));
    expect(await other.settings()).toMatchObject({ lastBackupAt, changedSince: null });
  });
});
