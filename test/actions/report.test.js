import { countInReport } from '../../src/db/report';
import { addGeneratedProperty, build, storedPhoto } from '../support/reports';
import { startApp } from '../support/testApp';

async function exportedFiles({ files }) {
  const folders = await files.list('cache/exports');
  return (await Promise.all(folders.map(name => files.list(`cache/exports/${name}`)))).flat();
}

test('the report is locked without premium', async () => {
  const app = await startApp({ premium: false });
  await app.add('treatment');
  expect(await build(app)).toEqual({ status: 'locked' });
  expect(await exportedFiles(app)).toEqual([]);
});

test('a period that ends before it starts is refused', async () => {
  const app = await startApp();
  await app.addProperty();
  expect(await build(app, { from: '2027-02-01', to: '2027-01-31' })).toEqual({
    status: 'invalid',
    errors: { to: 'The end of the period cannot come before its start.' },
  });
});

test('the file is named after the property and the day, and says when it is partial', async () => {
  const app = await startApp();
  await app.addProperty('Unit 2/B');
  const { file, bytes } = await build(app);
  expect(file.path).toMatch(/\/Unit-2-B-Pest-history-2027-03-27\.pdf$/);
  expect(file.mimeType).toBe('application/pdf');
  expect(await app.files.size(file.path)).toBe(bytes);
  expect((await build(app, { pests: ['Ants'] })).file.path).toContain('-Partial-pest-history-');
});

test('the preview counts what the options leave in', async () => {
  const app = await startApp();
  await app.add('treatment');
  await app.addProperty('Another');
  await app.add('treatment', { date: '2026-05-01', photos: [await storedPhoto(app, {})] });
  await app.add('treatment', { pestType: 'Mice' });
  await app.add('notice');
  const count = scope => countInReport(app.storage.db, { propertyId: app.propertyId, ...scope });
  expect(await count({})).toEqual({ records: { treatment: 2, notice: 1 }, photos: 1 });
  expect(await count({ to: '2026-05-01' })).toEqual({ records: { treatment: 1 }, photos: 1 });
  expect(await count({ pests: ['Mice'] })).toEqual({
    records: { treatment: 1, notice: 1 },
    photos: 0,
  });
});

describe('a long report', () => {
  let app;
  beforeEach(async () => {
    app = await startApp();
    await addGeneratedProperty(app, 2500);
  });

  test('reaches the file while its pages are still being drawn, and reports its progress', async () => {
    const progress = [];
    const { write } = app.files;
    let progressAtFirstWrite;
    jest.spyOn(app.files, 'write').mockImplementation((...args) => {
      progressAtFirstWrite = progress.at(-1);
      return write(...args);
    });
    await build(app, {}, { onProgress: fraction => progress.push(fraction) });
    expect(progressAtFirstWrite).toBeLessThan(1);
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
    expect(progress.at(-1)).toBe(1);
  });

  test('leaves no file when it is cancelled partway', async () => {
    const controller = new AbortController();
    const write = jest.spyOn(app.files, 'write');
    const onProgress = () => write.mock.calls.length > 0 && controller.abort();
    await expect(build(app, {}, { onProgress, signal: controller.signal })).rejects.toThrow(
      'Cancelled',
    );
    expect(await exportedFiles(app)).toEqual([]);
  });

  test('leaves no file when the disk fills up', async () => {
    jest.spyOn(app.files, 'append').mockRejectedValue(new Error('ENOSPC'));
    await expect(build(app)).rejects.toThrow('ENOSPC');
    expect(await exportedFiles(app)).toEqual([]);
  });
});
