// The jobs that pass a file through several adapters.
import sharp from 'sharp';
import { deleteAllData } from '../../src/actions/allData';
import { createBackup } from '../../src/actions/backup';
import { exportCalendar } from '../../src/actions/calendar';
import { exportCsv } from '../../src/actions/exportCsv';
import { restoreBackup } from '../../src/actions/restore';
import { photoPath } from '../../src/domain/photo';
import { phonePlatform } from '../../src/native/phonePlatform';
import { every, startApp } from '../support/testApp';
import { allFiles, phone } from './fakes/phone';

const job = { onProgress() {} };
const startOnPhone = () => startApp({ phone: { services: phonePlatform(), locale: phone.region } });

test.each([
  ['calendar', 'BEGIN:VEVENT', app => exportCalendar(app, { withNames: true })],
  ['spreadsheet', 'Sample house', app => exportCsv(app, { type: 'treatment' }, job)],
])('a %s is written and shared', async (_, expected, write) => {
  const app = await startOnPhone();
  await app.add('treatment', { interval: every('monthly') });
  await app.documents.share(await write(app));
  expect(phone.sent[0].content).toContain(expected);
  await app.idle();
});

test('a backup brings back a record and its photo after all data was deleted', async () => {
  const app = await startOnPhone();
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
