import { OpenDraft } from '../../src/actions/openDraft';
import { deletePhoto, pickPhotos, updatePhoto } from '../../src/actions/photos';
import { deleteRecord } from '../../src/actions/records';
import { listDrafts } from '../../src/db/drafts';
import { pairBeforeAndAfter } from '../../src/domain/photo';
import { startApp } from '../support/testApp';

let app;
beforeEach(async () => {
  app = await startApp();
});

const filesOf = (...photos) => photos.flatMap(({ id }) => [`${id}.jpg`, `${id}.small.jpg`]).sort();

/** Opens a form on `photos`, and adds one more to it. */
async function formWithNewPhoto(id, photos = []) {
  let form = { notes: 'Half typed', photos };
  const draft = new OpenDraft(app, { id, type: 'treatment', purpose: 'new', form }, () => form);
  await draft.whileAddingPhotos(async () => {
    form = { ...form, photos: [...photos, ...(await app.pick('new'))] };
  });
  return { draft, added: form.photos.at(-1) };
}

test('unreadable images and those past the limit are counted, and leave no file', async () => {
  app.phone.gallery = ['good', null, 'one too many'];
  const outcome = await pickPhotos(app, { source: 'gallery', tag: 'before', limit: 2 });
  expect(outcome).toMatchObject({
    photos: [{ tag: 'before', source: 'gallery' }],
    unreadable: 1,
    overLimit: 1,
  });
  expect(await app.photoFiles()).toEqual(filesOf(...outcome.photos));
});

test('a record takes ten photos and no more', async () => {
  const photos = await app.pick(...Array(10).fill('photo'));
  const { id } = await app.add('treatment', { photos });
  const outcome = await app.edit(id, { photos: [...photos, ...(await app.pick('eleventh'))] });
  expect(outcome.errors).toEqual({ photos: 'A record can have at most 10 photos.' });
});

test('files go with their photo, whether by an edit, the viewer or a delete', async () => {
  const [a, b, c] = await app.pick('a', 'b', 'c');
  const { id } = await app.add('treatment', { photos: [a, b, c] });
  await app.edit(id, { photos: [b, c] });
  expect(await app.photoFiles()).toEqual(filesOf(b, c));

  await deletePhoto(app, id, b.id);
  await updatePhoto(app, id, { ...c, tag: 'after', caption: 'Clean' });
  expect((await app.record(id)).photos).toEqual([{ ...c, tag: 'after', caption: 'Clean' }]);
  expect(await app.photoFiles()).toEqual(filesOf(c));

  await deleteRecord(app, id);
  expect(await app.photoFiles()).toEqual([]);
});

test('a form and its photos outlive the app being killed', async () => {
  const { added } = await formWithNewPhoto('open-form');
  app = await app.relaunch();
  expect(await listDrafts(app.storage.db)).toMatchObject([
    { form: { notes: 'Half typed', photos: [added] } },
  ]);
  expect(await app.photoFiles()).toEqual(filesOf(added));
});

test('a cancelled edit drops its new photo and keeps the saved one', async () => {
  const { id, photos } = await app.add('treatment', { photos: await app.pick('saved') });
  const { draft } = await formWithNewPhoto(id, photos);
  await draft.close();
  expect([await listDrafts(app.storage.db), await app.photoFiles()]).toEqual([
    [],
    filesOf(...photos),
  ]);
});

test('before and after photos pair up in order', () => {
  const [after, first, second, other] = ['after', 'before', 'before', 'evidence'].map(
    (tag, id) => ({ id, tag }),
  );
  expect(pairBeforeAndAfter([after, first, second, other])).toEqual({
    paired: [first, after],
    others: [second, other],
  });
});
