import { expect, test } from './support/fixtures';

async function openBackupScreen(app) {
  await app.goTo('Settings');
  await app.tap(/^Backup and restore/);
}

async function saveBackup(app) {
  await openBackupScreen(app);
  await app.tap('Create backup');
  const file = await app.receive('Save');
  await expect(app.text('Backup saved')).toBeVisible();
  return { ...file, mimeType: 'application/zip' };
}

const cutShort = file => ({ ...file, buffer: file.buffer.subarray(0, file.buffer.length - 100) });

const photoHashes = page =>
  page.evaluate(async () => {
    const { files } = window.dev.platform;
    const names = (await files.list('data/photos')).sort();
    return Promise.all(names.map(async name => [name, await files.sha256(`data/photos/${name}`)]));
  });

/** What a user would compare: the Dashboard's rows, the alerts and the photos. */
async function snapshot(app) {
  await app.goTo('Dashboard');
  await expect(app.button(/Ants.*overdue/)).toBeVisible();
  return {
    rows: await app.front.getByRole('button').allInnerTexts(),
    alerts: await app.pendingAlerts(),
    photos: await photoHashes(app.page),
  };
}

/** Runs SQL on the app's database file behind its back, then launches the app again. */
async function relaunchAfter(page, ...statements) {
  await page.evaluate(async sqls => {
    const connection = await window.dev.platform.databases.open('log-1.sqlite');
    for (const sql of sqls) await connection.run(sql, []);
  }, statements);
  await page.reload();
}

const damageDatabase = page =>
  relaunchAfter(page, 'pragma writable_schema = on', "update sqlite_schema set sql = 'spoiled'");

test('backup, wipe and restore give the same records, alerts and photos', async ({ app }) => {
  await app.startWithSample();
  const before = await snapshot(app);
  expect(before.photos).toHaveLength(6);
  await app.tap('Property: All properties');
  await app.choose('Sample apartment');
  const file = await saveBackup(app);
  expect(file.name).toBe('Pest-Treatment-Log-backup-2027-03-27.zip');

  await app.goTo('Settings');
  await expect(app.text('Last backup Mar 27, 2027')).toBeVisible();
  await app.tap('Delete all data');
  await expect(app.sheet).toContainText(/2 properties with \d+ records \(.*\) and 3 photos/);
  await app.tap('Delete all data');
  await app.expectToast('All data deleted');
  expect(await app.photoFiles()).toEqual([]);

  await app.goTo('Dashboard');
  await app.tap('Restore a backup');
  await app.pick('Restore from a file', file);
  await expect(app.field('Photos: 0 now, 3 in the backup')).toBeVisible();
  await app.tap('Restore');
  await app.expectToast('Backup restored');
  await expect.poll(() => snapshot(app)).toEqual(before);

  await app.page.reload();
  await expect.poll(() => snapshot(app)).toEqual(before);
  await app.goTo('Settings');
  await expect(app.text('Premium is active')).toBeVisible();
});

test('a backup that was never sent does not count, and a lost photo is named', async ({ app }) => {
  await app.startWithSample();
  const lost = (await app.photoFiles()).find(name => !name.includes('small'));
  await app.page.evaluate(name => window.dev.platform.files.remove(`data/photos/${name}`), lost);
  await openBackupScreen(app);
  await app.tap('Create backup');
  await expect(app.text('1 photo left out')).toBeVisible();
  await app.goTo('Settings');
  await expect(app.text('No backup yet')).toBeVisible();
});

test('a file that is cut short, or a restore that is declined, changes nothing', async ({
  app,
}) => {
  await app.startWithSample();
  const file = await saveBackup(app);
  await app.addProperty('Added later');
  const before = await snapshot(app);

  await openBackupScreen(app);
  await app.pick('Restore from a file', cutShort(file));
  await expect(app.sheet).toContainText(/cut short[^]*Nothing on this phone was changed/);
  await app.tap('OK');
  await app.pick('Restore from a file', file);
  await expect(app.sheet).toContainText('replaces everything in this app');
  await expect(app.field('Properties: 3 now, 2 in the backup')).toBeVisible();
  await app.tap('Cancel');

  expect(await snapshot(app)).toEqual(before);
  await app.goTo('Properties');
  await expect(app.text('Added later')).toBeVisible();
});

test('a newer database asks for an update, and offers nothing that would replace it', async ({
  app,
  page,
}) => {
  await app.start();
  await relaunchAfter(page, 'pragma user_version = 99');
  await expect(app.text('Update the app')).toBeVisible();
  await expect(app.front.getByRole('button')).toHaveText(['Try again']);
});

test('a damaged database says so, and a backup can be restored from there', async ({
  app,
  page,
}) => {
  await app.startWithSample();
  const { alerts, photos } = await snapshot(app);
  const file = await saveBackup(app);
  await damageDatabase(page);

  await app.pick('Restore from a file', cutShort(file));
  await app.tap('OK', 'Try again');
  await expect(app.text('Your records cannot be read')).toBeVisible();
  expect(await photoHashes(page)).toEqual(photos);

  await app.pick('Restore from a file', file);
  await expect(app.sheet).toContainText('replaces the damaged database');
  await app.tap('Replace and restore');
  await expect.poll(() => snapshot(app)).toMatchObject({ alerts, photos });
});

test('damage that the launch did not reveal leads to the same screen', async ({ app, page }) => {
  await app.startWithSample();
  const before = await snapshot(app);
  const file = await saveBackup(app);
  await relaunchAfter(page, 'drop table photo');

  await app.pick('Restore from a file', file);
  await app.tap('Replace and restore');
  await expect.poll(() => snapshot(app)).toEqual(before);
});

test('without a backup, a damaged database can be given up', async ({ app, page }) => {
  await app.startWithSample();
  await damageDatabase(page);
  await app.tap('Start over', 'Delete');
  await expect(app.button('Add your first property')).toBeVisible();
  expect(await app.photoFiles()).toEqual([]);
});
