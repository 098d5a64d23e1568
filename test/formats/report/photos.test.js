import sharp from 'sharp';
import { build, grainyCopies, printed, storedPhoto } from '../../support/reports';
import { startApp } from '../../support/testApp';

let app, copies;
beforeAll(async () => {
  copies = await grainyCopies();
});
beforeEach(async () => {
  app = await startApp();
});

async function addTreatmentWithThreePhotos() {
  const photos = [
    await storedPhoto(app, copies, { tag: 'document', caption: 'Label', source: 'gallery' }),
    await storedPhoto(app, copies, { tag: 'after', caption: 'Clean' }),
    await storedPhoto(app, copies, { tag: 'before', caption: 'Trail' }),
  ];
  await app.add('treatment', { photos });
}

test('a record has two thumbnails, before and after first, and says that there are more', async () => {
  await addTreatmentWithThreePhotos();
  const { images, text, outcome } = await printed(app);
  expect(images.map(({ pixels: [width] }) => width)).toEqual([400, 400]);
  expect(text).toMatch(/Before · photo 3 of 3 Trail .* After · photo 2 of 3 Clean/);
  expect(outcome.lacksPhotos).toBe(false);
});

test('the appendix has every photo large, with its caption and date', async () => {
  await addTreatmentWithThreePhotos();
  const { images, text } = await printed(app, { photoAppendix: true });
  const large = images.filter(({ matrix: [width] }) => width > 300);
  expect(large.map(({ pixels: [width] }) => width)).toEqual([1600, 1600, 1600]);
  expect(text).toContain('Label Added Mar 20, 2027, 9:15 PM');
  expect(text).toContain('Trail Taken Mar 20, 2027, 9:15 PM');
});

test('a photo stored on its side is turned upright', async () => {
  const small = await sharp(copies.small).withMetadata({ orientation: 6 }).toBuffer();
  await app.add('sighting', {
    photos: [await storedPhoto(app, { small }, { width: 1200, height: 1600 })],
  });
  const [{ matrix }] = (await printed(app)).images;
  // Its stored left-to-right runs 80 points down the page, and its bottom-to-top 60 to the right.
  expect(matrix.slice(0, 4)).toEqual([0, -80, 60, 0]);
});

test('a missing or damaged photo becomes a placeholder', async () => {
  const photos = [await storedPhoto(app, {}), await storedPhoto(app, { small: 'not a JPEG' })];
  await app.add('sighting', { photos });
  const { images, text, outcome } = await printed(app);
  expect(images).toEqual([]);
  expect(text.match(/Photo missing/g)).toHaveLength(2);
  expect(outcome.lacksPhotos).toBe(true);
});

test('a default report with 100 photos is under 5 MB', async () => {
  for (let count = 0; count < 50; count++) {
    await app.add('treatment', {
      photos: [await storedPhoto(app, copies), await storedPhoto(app, copies)],
    });
  }
  const { bytes } = await build(app);
  expect(bytes).toBeGreaterThan(100 * copies.small.length);
  expect(bytes).toBeLessThan(5_000_000);
});
