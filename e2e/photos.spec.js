import { expect, test } from './support/fixtures';
import { jpegFile, phonePhotoFile } from './support/images';

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.addProperty();
  await app.fillRecord('Treatment', ['Kitchen', 'Ants'], { Notes: 'Half typed' });
});

test('a sideways photo with a location is stored upright, smaller and without it', async ({
  app,
  page,
}) => {
  await app.pick('Gallery', await phonePhotoFile(page));
  await app.save();

  const stored = await page.evaluate(
    names => {
      const inspect = async name => {
        const blob = new Blob([await window.dev.platform.files.readBytes(`data/photos/${name}`)]);
        const image = await createImageBitmap(blob);
        const pen = new OffscreenCanvas(image.width, image.height).getContext('2d');
        pen.drawImage(image, 0, 0);
        const [red, , blue] = pen.getImageData(image.width - 5, 5, 1, 1).data;
        const hasMetadata = /Exif|GPS-MARK/.test(await blob.text());
        return { size: [image.width, image.height], redOnTop: red > blue, hasMetadata };
      };
      return Promise.all(names.map(inspect));
    },
    await app.photoFiles(),
  );
  expect(stored).toEqual([
    { size: [1200, 1600], redOnTop: true, hasMetadata: false },
    { size: [300, 400], redOnTop: true, hasMetadata: false },
  ]);
});

test('before and after sit side by side, and the viewer swipes and deletes', async ({
  app,
  page,
}) => {
  const photo = await jpegFile(page);
  await app.pick('Gallery', [photo, photo]);
  await app.button('Before photo').last().click();
  await app.choose('After');
  await app.fill({ Caption: 'A week later' });
  await app.tap('Done');
  await app.save();

  await app.tap(/Ants/);
  const before = await app.button('Before photo').boundingBox();
  const after = await app.button('After photo: A week later').boundingBox();
  expect([after.y, after.x > before.x]).toEqual([before.y, true]);

  await app.tap('Before photo');
  await app.role('img', 'Before photo').hover({ force: true });
  await page.mouse.wheel(390, 0);
  await expect(app.text('A week later')).toBeVisible();
  await app.tap('Delete photo', 'Delete');
  await expect(app.text('Photo 1 of 1')).toBeVisible();
  await expect.poll(() => app.photoFiles()).toHaveLength(2);
});

test('a refused camera and an unreadable file are explained, and the form still saves', async ({
  app,
}) => {
  await app.setControls({ allowsCamera: false });
  await app.tap('Camera');
  await expect(app.text(/not allowed to use the camera/)).toBeVisible();
  await app.pick('Gallery', {
    name: 'broken.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('no'),
  });
  await expect(app.text(/1 file could not be read as an image/)).toBeVisible();
  await app.save();
  await expect(app.button(/^Ants/)).toBeVisible();
});

test('an eleventh photo is left out, and a cancelled form leaves no file', async ({
  app,
  page,
}) => {
  await app.pick('Gallery', Array(11).fill(await jpegFile(page)));
  await expect(app.text(/holds 10 photos, so 1 could not be added/)).toBeVisible();
  await expect(app.button('Gallery')).toBeHidden();
  await app.tap('Back', 'Discard');
  await expect.poll(() => app.photoFiles()).toEqual([]);
  await page.reload();
  await app.openProperty();
  await expect(app.text('No records yet')).toBeVisible();
});

test('the form comes back after the app is killed with the camera open', async ({ app, page }) => {
  await app.pick('Gallery', await jpegFile(page));
  await expect(app.button('Gallery')).not.toHaveAttribute('aria-busy', 'true');
  await Promise.all([page.waitForEvent('filechooser'), app.tap('Camera')]);
  await page.reload();

  await expect(app.field('Notes')).toHaveValue('Half typed');
  await expect(app.chip('Kitchen')).toBeChecked();
  await app.save();
  await app.openProperty();
  await expect(app.button(/Before photo.*Ants/)).toBeVisible();
});

test('a missing file shows a placeholder', async ({ app, page }) => {
  await app.pick('Camera', await jpegFile(page));
  await app.save();
  await page.evaluate(() => window.dev.platform.files.remove('data/photos'));
  await app.tap(/Ants/);
  await expect(app.role('img', 'Photo missing')).toBeVisible();
  await app.tap('Before photo');
  await expect(app.text('This photo’s file is missing.')).toBeVisible();
});
