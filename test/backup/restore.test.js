import { launch } from '../../src/actions/launch';
import { restoreBackup } from '../../src/actions/restore';
import { changeSettings } from '../../src/actions/settings';
import { explainFault } from '../../src/domain/errors';
import { photoPath } from '../../src/domain/photo';
import { backUp, QUIET_JOB, restore } from '../support/backups';
import { startApp } from '../support/testApp';
import {
  furnish,
  relaunchAfterChangingFile,
  spoilHeader,
  storedBytes,
  wholeState,
} from '../support/wholeState';

let app, photo, zip, backedUp;
beforeEach(async () => {
  app = await startApp();
  [photo] = (await furnish(app)).treatment.photos;
  zip = await backUp(app);
  backedUp = await wholeState(app);
  await furnish(app, 'Added later');
  await app.idle();
});

/** Restores, and calls `interrupt` when all is written but nothing is committed. */
function restoreInterrupted(interrupt, signal) {
  let isConfirmed = false;
  const onProgress = fraction => isConfirmed && fraction === 1 && interrupt();
  return restore(app, zip, {
    job: { onProgress, signal },
    confirm: async () => (isConfirmed = true),
  });
}

test('it says what the backup holds, then replaces records, photos and alerts', async () => {
  const confirm = jest.fn(async () => true);
  await restore(app, zip, { confirm });
  expect(confirm).toHaveBeenCalledWith({
    createdAt: '2027-03-27T08:00:00-04:00',
    properties: 1,
    records: { treatment: 2, sighting: 1, contract: 1, inspection: 1, notice: 1 },
    photos: 2,
    missingPhotos: 0,
  });
  expect(await wholeState(app)).toEqual(backedUp);
  expect(Object.values(await storedBytes(app.phone)).join()).not.toContain('Added later');
  expect(await app.files.list('cache/')).toEqual([]);
});

test('nothing changes when the user backs out of the picker, the question or the work', async () => {
  const before = await storedBytes(app.phone);
  expect(await restoreBackup(app, QUIET_JOB, jest.fn())).toEqual({ status: 'cancelled' });
  expect(await restore(app, zip, { confirm: async () => false })).toEqual({ status: 'cancelled' });
  const controller = new AbortController();
  await expect(restoreInterrupted(() => controller.abort(), controller.signal)).rejects.toThrow(
    'Cancelled',
  );
  expect(await storedBytes(app.phone)).toEqual(before);
  expect(await app.files.list('cache/work')).toEqual([]);
});

test.each([
  ['lost', path => app.files.remove(path)],
  ['spoiled', path => app.files.write(path, 'spoiled')],
])('a photo that was %s on this phone comes back', async (_, harm) => {
  await harm(photoPath(photo.id, 'full'));
  await restore(app, zip);
  const { photos } = await wholeState(app);
  expect(Object.values(photos)).toEqual(Object.values(backedUp.photos));
  expect(await app.photoFiles()).toHaveLength(4);
});

test('an iPhone that fills up while unpacking does not blame the file', async () => {
  const unzip = () => Promise.reject(new Error('failed to write extracted file'));
  const restoring = restore({ ...app, archive: { ...app.archive, unzip } }, zip);
  expect(await restoring.catch(explainFault)).toMatch(/^Storage is full/);
});

test('a purchase that arrives during a restore is kept', async () => {
  await changeSettings(app, { isPremium: false });
  let purchase;
  await restoreInterrupted(() => (purchase = changeSettings(app, { isPremium: true })));
  await purchase;
  expect(await app.settings()).toMatchObject({ isPremium: true });
});

test('starting the app over during a restore waits for it', async () => {
  let launching;
  await restoreInterrupted(() => (launching = launch(app)));
  expect(await launching).toBe('opened');
  expect(await wholeState(await app.relaunch())).toEqual(backedUp);
});

describe('beside a damaged database', () => {
  beforeEach(async () => {
    app = await relaunchAfterChangingFile(app, spoilHeader);
    expect(app.opening).toBe('damaged');
  });

  test('it restores, past the disclaimer, and removes the damaged file', async () => {
    await restore(app, zip);
    app = await app.relaunch();
    expect(await wholeState(app)).toEqual(backedUp);
    expect(await app.settings()).toMatchObject({ disclaimerAccepted: true });
    expect(await app.databases.list()).toEqual(['log-2.sqlite']);
  });

  test('a refused file leaves the damaged file and the photos as they were', async () => {
    const before = await storedBytes(app.phone);
    expect(await restore(app, zip.subarray(0, 900))).toMatchObject({ status: 'refused' });
    expect(await storedBytes(app.phone)).toEqual(before);
  });
});
