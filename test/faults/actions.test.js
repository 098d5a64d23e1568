import { isDeepStrictEqual } from 'node:util';
import { deleteAllData } from '../../src/actions/allData';
import { createBackup } from '../../src/actions/backup';
import { OpenDraft } from '../../src/actions/openDraft';
import { deletePhoto } from '../../src/actions/photos';
import { deleteProperty } from '../../src/actions/properties';
import { deleteRecord } from '../../src/actions/records';
import { listDrafts } from '../../src/db/drafts';
import { backUp, QUIET_JOB, rehashed, restore } from '../support/backups';
import { importFile } from '../support/spreadsheets';
import { every, startApp } from '../support/testApp';
import { furnish, wholeState } from '../support/wholeState';
import { copyOf, forEveryFault, inTheApp } from './everyFault';
import { FAULT_KINDS } from './injectFault';

let original, propertyId, treatment, zip;

/** Of the backup's photos the phone has one as it is, one with other bytes, and one not at all. */
beforeAll(async () => {
  original = await startApp();
  ({ propertyId, treatment } = await furnish(original));
  const gone = await original.add('sighting', { photos: await original.pick('only backed up') });
  zip = rehashed(await backUp(original), files => {
    files[`photos/${treatment.photos[0].id}.jpg`] = 'other bytes';
  });
  await deleteRecord(original, gone.id);
  await original.addProperty('Sample cabin');
  await original.add('contract', { photos: await original.pick('not backed up') });
  await original.idle();
});

const SPREADSHEET = `Date,Property,Room,Pest,Repeat
2027-03-27,Sample house,Kitchen,Ants,monthly
2027-03-20,Sample barn,Loft,Mice,quarterly`;

const ACTIONS = {
  async 'saving a record with photos'(app) {
    const id = app.device.newId();
    const form = { propertyId, interval: every('monthly'), photos: [] };
    const draft = new OpenDraft(app, { id, type: 'treatment', purpose: 'new', form }, () => form);
    await draft.whileAddingPhotos(async () => (form.photos = await app.pick('one', 'two')));
    await app.save('treatment', form, { id, supersedes: [treatment.id] });
  },

  async 'editing a record and swapping a photo'(app) {
    const photos = [treatment.photos[1], ...(await app.pick('swapped in'))];
    await app.edit(treatment.id, { photos, interval: every('annual') });
  },

  'deleting a photo': app => deletePhoto(app, treatment.id, treatment.photos[0].id),
  'deleting a record': app => deleteRecord(app, treatment.id),
  'adding a property': app => app.addProperty('Sample barn'),
  'deleting a property': app => deleteProperty(app, propertyId),
  'deleting all data': app => deleteAllData(app),
  'importing a spreadsheet': app => importFile(app, SPREADSHEET),
  'restoring a backup': app => restore(app, zip),
};

/** The state after a restart, which must have left no file that nothing needs. */
async function stateAfterRestart(phone) {
  const app = await startApp({ phone });
  const state = await wholeState(app);
  const forms = (await listDrafts(app.storage.db)).map(draft => draft.form);
  const needed = [...state.records, ...forms]
    .flatMap(owner => owner.photos)
    .flatMap(({ id }) => [`${id}.jpg`, `${id}.small.jpg`]);
  expect((await app.photoFiles()).sort()).toEqual(needed.sort());
  expect(await app.files.list('cache/')).toEqual([]);
  expect(await app.databases.list()).toHaveLength(1);
  expect(await app.settings()).toMatchObject({ isPremium: true });
  await app.storage.close();
  return state;
}

describe.each(FAULT_KINDS)('a %s', kind => {
  test.each(Object.keys(ACTIONS))('while %s leaves the old state or the new', async name => {
    const act = inTheApp(ACTIONS[name]);
    const unharmed = await copyOf(original.phone);
    await act(unharmed);
    const states = { old: await wholeState(original), new: await stateAfterRestart(unharmed) };
    expect(states.new).not.toEqual(states.old);

    const reached = new Set();
    await forEveryFault(original.phone, kind, act, async (phone, outcome) => {
      const state = await stateAfterRestart(phone);
      const either = isDeepStrictEqual(state, states.old) ? 'old' : 'new';
      const expected = { rejected: 'old', done: 'new', killed: either }[outcome];
      expect(state).toEqual(states[expected]);
      reached.add(expected);
    });
    expect(reached).toEqual(new Set(['old', 'new']));
  });
});

test('a full disk while backing up changes nothing', async () => {
  const before = await wholeState(original);
  const act = inTheApp(app => createBackup(app, QUIET_JOB));
  await forEveryFault(original.phone, 'full disk', act, async phone => {
    expect(await stateAfterRestart(phone)).toEqual(before);
  });
});
