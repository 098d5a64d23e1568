// Writes the database and the backup that every later version of the app must still open.
import loadSqlite from '@sqlite.org/sqlite-wasm';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { nodeServices } from '../dev/node/services';
import { insertDataset } from '../dev/sampleData/insertDataset';
import { seededRandom } from '../dev/sampleData/random';
import { sampleStory } from '../dev/sampleData/story';
import { createBackup } from '../src/actions/backup';
import { createContext, type Context } from '../src/actions/context';
import { currentSettings } from '../src/actions/current';
import { stopReminder } from '../src/actions/records';
import { saveRecord } from '../src/actions/saveRecord';
import { changeSettings } from '../src/actions/settings';
import { writeDraft } from '../src/db/drafts';
import { MIGRATIONS } from '../src/db/migrations';
import { listProperties } from '../src/db/properties';
import { listRecords } from '../src/db/records';
import { listReminders } from '../src/db/reminders';
import { listRooms } from '../src/db/rooms';
import { NO_LIMIT } from '../src/db/schema';
import { dayOf } from '../src/domain/clock';
import { KINDS } from '../src/domain/records';
import { BLANK_PRODUCT } from '../src/domain/records/product';
import { preferencesOf } from '../src/domain/settings';
import { FORMAT_VERSION } from '../src/formats/backup/layout';
import type { Files } from '../src/ports/files';
import type { Photos, PickedImage } from '../src/ports/photos';

const NOW = '2027-03-27T08:00:00-04:00';
const FOLDER = path.join(
  __dirname,
  `../test/fixtures/schema-${MIGRATIONS.length}-backup-${FORMAT_VERSION}`,
);

const random = seededRandom(1);

/** Real JPEGs of a few pixels, each in its own color. */
function tinyPhotos(files: Files): Photos {
  const image: PickedImage = {
    async saveJpeg(to) {
      const size = { width: 8, height: 6 };
      const background = { r: random.between(0, 255), g: random.between(0, 255), b: 0 };
      const jpeg = sharp({ create: { ...size, channels: 3, background } }).jpeg();
      await files.write(to, await jpeg.toBuffer());
      return size;
    },
    release: async () => {},
  };
  return { pick: async () => ({ status: 'picked', images: [image] }) };
}

/** What the sample story lacks: a stopped reminder, a planned successor, odd text and a draft. */
async function addRareStates(context: Context): Promise<void> {
  const { db } = context.storage;
  const [first, second] = await listReminders(db, dayOf(NOW), { type: 'treatment' });
  if (!first || !second) throw new Error('The sample story needs two open treatments.');
  await stopReminder(context, second.id);

  const defaults = { now: NOW, currency: 'EUR', decimalSeparator: '.' } as const;
  const form = {
    ...KINDS.treatment.toForm(first, defaults),
    propertyId: first.propertyId,
    photos: [],
    date: '2027-04-10',
    cost: '€23.07',
    products: [{ ...BLANK_PRODUCT, registrationNo: '  1234-56 ' }],
    notes: 'Кухня 厨房 "½ oz"\n🐜',
  };
  const draft = { type: 'treatment', purpose: 'followUp', form } as const;
  const answers = { supersedes: [first.id], plannedConfirmed: true };
  const { status } = await saveRecord(context, { ...draft, ...answers, id: random.id() });
  if (status !== 'saved') throw new Error(`The planned treatment was not saved: ${status}.`);
  await writeDraft(db, { ...draft, id: random.id() });
}

async function main() {
  fs.rmSync(FOLDER, { recursive: true, force: true });
  const services = nodeServices(await loadSqlite(), FOLDER);
  Object.assign(services.device, { now: () => Date.parse(NOW), newId: random.id });
  const context = createContext({ ...services, photos: tinyPhotos(services.files) });
  const { storage, files, device } = context;

  await storage.open();
  const preferences = { notifyHour: 7, currency: 'EUR', dateFormat: 'dd.MM.yyyy' } as const;
  await changeSettings(context, { ...preferences, disclaimerAccepted: true, isPremium: true });
  await insertDataset(context, await sampleStory(context));
  await addRareStates(context);
  await context.alerts.settled();

  const expected = {
    preferences: preferencesOf(await currentSettings(storage.db, device)),
    properties: await listProperties(storage.db),
    rooms: await listRooms(storage.db),
    records: await listRecords(storage.db, {}, NO_LIMIT),
  };
  const { file } = await createBackup(context, { onProgress: () => {} });
  const outputs = {
    'expected.json': `${JSON.stringify(expected, null, 2)}\n`,
    'backup.zip': await files.readBytes(file.path),
    'log-1.sqlite': services.databases.exportFile('log-1.sqlite'),
  };
  await files.remove('cache/');
  for (const [name, content] of Object.entries(outputs)) {
    fs.writeFileSync(path.join(FOLDER, name), content);
  }
  console.log(`Wrote ${path.relative(process.cwd(), FOLDER)}`);
}

void main();
