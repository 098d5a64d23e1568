import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { backUp, pack, rehashed, restore, unpack } from '../support/backups';
import { startApp } from '../support/testApp';
import { furnish, storedBytes, wholeState } from '../support/wholeState';

const [PROPERTIES, ROOMS, RECORDS] = ['properties', 'rooms', 'records'].map(
  list => `${list}/000001.json`,
);

let app, untouched, zip, backedUp;
beforeAll(async () => {
  const old = await startApp();
  await furnish(old);
  [zip, backedUp] = [await backUp(old), await wholeState(old)];
  app = await startApp();
  await furnish(app, 'Sample cabin');
  await app.idle();
  untouched = await storedBytes(app.phone);
});

/** Why the file is refused. The user must not have been asked, and nothing may have changed. */
async function problemWith(content, { name, ...services } = {}) {
  const confirm = jest.fn();
  const { message } = await restore({ ...app, ...services }, content, { name, confirm });
  expect(confirm).not.toHaveBeenCalled();
  expect(await storedBytes(app.phone)).toEqual(untouched);
  expect(await app.files.list('cache/work')).toEqual([]);
  return message;
}

const withFiles = files => pack({ ...unzipSync(zip), ...files });
const withManifest = fields =>
  withFiles({ 'manifest.json': { ...unpack(zip)['manifest.json'], ...fields } });
const renamed = rename =>
  Object.fromEntries(Object.entries(unzipSync(zip)).map(([path, bytes]) => [rename(path), bytes]));
const aPhoto = () => Object.keys(unzipSync(zip)).find(path => path.endsWith('.jpg'));

test.each([
  ['cut short', () => zip.subarray(0, zip.length / 2), /cut short/],
  ['empty', () => '', /incomplete/],
  ['with other things in it', () => pack({ 'letter.txt': 'Dear' }), /not a backup/],
  ['of another app', () => pack({ 'manifest.json': { version: 9 } }), /not a backup/],
  ['of a newer version', () => withManifest({ version: 2, files: 'new' }), /Update the app/],
  ['with a changed photo', () => withFiles({ [aPhoto()]: 'other' }), /changed.*jpg differs/],
  ['with changed records', () => withFiles({ [RECORDS]: [] }), /changed.*json differs/],
  ['with added records', () => withFiles({ 'records/000002.json': [] }), /changed.*was added/],
  ['without a photo', () => pack(renamed(path => path.replace(aPhoto(), 'x'))), /jpg is missing/],
  [
    'with two backups',
    () => pack({ ...renamed(path => `a/${path}`), ...renamed(path => `b/${path}`) }),
    /more than one backup/,
  ],
  ['with Windows paths', () => pack(renamed(path => path.replace('/', '\\'))), /backslashes/],
  [
    'whose manifest points outside',
    () => withManifest({ files: { '../../../data/photos/a.jpg': '0' } }),
    /manifest\.json.*not allowed/,
  ],
])('a zip %s is refused with the cause', async (_, content, cause) => {
  expect(await problemWith(content())).toMatch(cause);
});

test('a file of another kind is refused as no backup', async () => {
  expect(await problemWith('%PDF-1.7', { name: 'report.pdf' })).toMatch(/not a backup/);
});

test.each(['../a', 'photos/../../a', '/a', '..\\a', 'C:/a'])(
  'a zip with the path %s is never unpacked',
  async path => {
    const archive = { ...app.archive, unzip: jest.fn() };
    expect(await problemWith(withFiles({ [path]: 'x' }), { archive })).toMatch(/lead out of/);
    expect(archive.unzip).not.toHaveBeenCalled();
  },
);

test.each([
  ['too many bytes', [{ path: 'a.jpg', size: 33e9 }]],
  ['too many files', Array(200_000).fill({ path: 'a.jpg', size: 1 })],
  ['too large a data file', [{ path: RECORDS, size: 65e6 }]],
])('a zip that lists %s is never unpacked', async (_, entries) => {
  const list = async path => (await app.archive.list(path)).concat(entries);
  const archive = { list, unzip: jest.fn() };
  expect(await problemWith(zip, { archive })).toMatch(/too large/);
  expect(archive.unzip).not.toHaveBeenCalled();
});

test('a data file that is larger than the zip said is never read', async () => {
  const files = { ...app.files, size: async () => 65e6, readText: jest.fn() };
  expect(await problemWith(zip, { files })).toMatch(/too large/);
  expect(files.readText).not.toHaveBeenCalled();
});

describe('well hashed, but ill-formed:', () => {
  const treatment = files => files[RECORDS].find(record => record.photos.length > 0);
  const set = (find, fields) => files => Object.assign(find(files), fields);
  const repeat = path => files => files[path].push(files[path][0]);
  const photo = files => treatment(files).photos[0];
  const settings = files => files['settings.json'];

  test.each([
    ['text that is not JSON', files => (files[RECORDS] = '[{'), /is not JSON/],
    ['a list that is none', files => (files[ROOMS] = {}), /must be an array/],
    ['a record that is none', files => files[RECORDS].push(null), /must be of type object/],
    ['an unknown kind', set(treatment, { type: 'constructor' }), /type" must be one of/],
    ['a missing field', files => delete treatment(files).products, /products" is required/],
    ['an unknown field', set(treatment, { color: 'red' }), /color" is not allowed/],
    ['a day that does not exist', set(treatment, { date: '2027-02-30' }), /date" contains an/],
    ['a number as text', set(treatment, { cost: { cents: '1', currency: 'USD' } }), /cents/],
    ['a currency that is none', set(treatment, { cost: { cents: 1, currency: '$' } }), /currency/],
    ['a NUL in text', set(treatment, { notes: 'a\0b' }), /NUL/],
    ['a photo id that is a path', set(photo, { id: '../../databases/log' }), /photo id/],
    ['a photo id with a dot', set(photo, { id: 'a.small' }), /photo id/],
    ['premium among the settings', set(settings, { isPremium: true }), /isPremium" is not/],
    ['an hour past 23', set(settings, { notifyHour: 24 }), /notifyHour/],
    ['no settings', files => delete files['settings.json'], /settings\.json is missing/],
    ['a property twice', repeat(PROPERTIES), /two properties/],
    ['a room twice', repeat(ROOMS), /two rooms/],
    ['a record twice', repeat(RECORDS), /two records/],
    ['a photo twice', files => treatment(files).photos.push(photo(files)), /two photos/],
    ['rooms without their property', files => delete files[PROPERTIES], /property of a room/],
    ['a record without its property', set(treatment, { propertyId: 'x' }), /property of a record/],
    ['a record in a foreign room', set(treatment, { roomIds: ['x'] }), /names a room/],
    ['a lost successor', set(treatment, { supersededById: 'x' }), /successor/],
    ['a lost planned successor', set(treatment, { plannedSuccessorId: 'x' }), /successor/],
  ])('%s', async (_, change, cause) => {
    expect(await problemWith(rehashed(zip, change))).toMatch(cause);
  });
});

test('with any one byte changed, it is refused or restores exactly', async () => {
  const other = await startApp();
  await restore(other, zip);
  const statuses = new Set();
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(zip.length - 1)), async index => {
      statuses.add((await restore(other, zip.with(index, zip[index] ^ 1))).status);
      expect(await wholeState(other)).toEqual(backedUp);
    }),
    { seed: 1, numRuns: 40 },
  );
  expect(statuses).toContain('refused');
});

test.each([
  [
    'in one folder, by a Mac',
    () => ({
      'Copia de año/': '',
      'Copia de año/.DS_Store': 'x',
      'Copia de año/photos/.DS_Store': 'x',
      ...renamed(path => `Copia de año/${path}`),
      ...renamed(path => `__MACOSX/Copia de año/${path.replace(/[^/]+$/, '._$&')}`),
    }),
  ],
  [
    'in two folders, by Windows',
    () => ({ ...renamed(path => `a/a/${path}`), 'a/a/photos/Thumbs.db': 'x' }),
  ],
  ['from inside its folder', () => renamed(path => `./${path}`)],
])(
  'a backup that was unpacked and zipped again %s restores like the original',
  async (_, files) => {
    const other = await startApp();
    expect(await restore(other, pack(files()))).toEqual({ status: 'restored' });
    expect(await wholeState(other)).toEqual(backedUp);
    expect(await other.photoFiles()).toHaveLength(4);
  },
);
