// The jobs that pass a file through several adapters.
import sharp from 'sharp';
import { deleteAllData } from '../../src/actions/allData';
import { createBackup } from '../../src/actions/backup';
import { restoreBackup } from '../../src/actions/restore';
import { photoPath } from '../../src/domain/photo';
import { phonePlatform } from '../../src/native/phonePlatform';
import { startApp } from '../support/testApp';
import { allFiles, phone } from './fakes/phone';

const job = { onProgress() {} };

test('a backup brings back a record and its photo after all data was deleted', async () => {
  const app = await startApp({ phone: { services: phonePlatform(), locale: phone.region } });
  phone.images = [await sharp('assets/icon.svg').jpeg().toBuffer()];
  const sighting = await app.add('sighting', { photos: await app.pick() });
  const photo = photoPath(sighting.photos[0].id, 'full');
  const hash = await app.files.sha256(photo);

  const { file } = await createBackup(app, job);
  phone.document = { name: 'My backup.zip', content: await app.files.readBytes(file.path) };
  expect(await deleteAllData(app)).toBe('deleted');
  expect(allFiles()).toEqual([expect.stringMatching(/log-2\.sqlite$/)]);

  expect(await restoreBackup(app, job, async () => true)).toEqual({ status: 'restored' });
  expect(await app.record(sighting.id)).toEqual(sighting);
  expect(await app.files.sha256(photo)).toBe(hash);
  await app.idle();
});
