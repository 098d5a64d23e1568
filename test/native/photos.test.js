import fs from 'node:fs';
import { NativeModules } from 'react-native';
import sharp from 'sharp';
import { PHOTO_COPIES } from '../../src/domain/photo';
import { files } from '../../src/native/files';
import { photos } from '../../src/native/photos';
import { allFiles, androidTest, iosTest, phone } from './fakes/phone';

const SECRET = 'where-I-live';
const TARGET = 'data/photos/1.jpg';

const canvas = (width, height, background) => ({
  create: { width, height, channels: 3, background },
});
const plain = (width, height, format = 'jpeg') =>
  sharp(canvas(width, height, 'gray'))
    .toFormat(format)
    .toBuffer();

/** Black, with white in the first quarter of its stored pixels. */
const cameraPhoto = (width, height, orientation) =>
  sharp(canvas(width, height, 'black'))
    .composite([{ input: canvas(width / 2, height / 2, 'white'), gravity: 'northwest' }])
    .withMetadata({ orientation })
    .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1', GPSMapDatum: SECRET } })
    .jpeg()
    .toBuffer();

/** Which quarter a viewer shows white, in reading order. */
async function whiteQuarter(jpeg) {
  const upright = sharp(await sharp(jpeg).autoOrient().toBuffer());
  const quarters = await upright.resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
  return quarters.indexOf(Math.max(...quarters));
}

async function pickOne(image, source = 'gallery') {
  phone.images = [await image];
  return (await photos.pick(source, 1)).images[0];
}

const holdsLocation = file => fs.readFileSync(file).includes(SECRET);

test.each([
  ['camera', true],
  ['gallery', true],
  ['gallery', false],
])(
  'a sideways %s photo is stored upright, without location (picker resizes: %s)',
  async (source, resizes) => {
    phone.pickerCanResize = resizes;
    const original = await cameraPhoto(4032, 3024, 6);
    expect(original.includes(SECRET)).toBe(true);
    const write = jest.spyOn(NativeModules.ReactNativeBlobUtil, 'writeFile');

    const image = await pickOne(original, source);
    expect(await image.saveJpeg(TARGET, PHOTO_COPIES.full)).toEqual({ width: 1200, height: 1600 });
    await image.release();

    const stored = await files.readBytes(TARGET);
    expect((await sharp(stored).metadata()).autoOrient).toEqual({ width: 1200, height: 1600 });
    expect(await whiteQuarter(stored)).toBe(1);
    expect(allFiles().map(holdsLocation)).toEqual([false]);
    expect(write).toHaveBeenCalledTimes(1);
  },
);

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'the small copy of orientation %i looks like the original',
  async orientation => {
    const original = await cameraPhoto(800, 600, orientation);
    const size = await (await pickOne(original)).saveJpeg(TARGET, PHOTO_COPIES.small);
    expect(size).toEqual(
      orientation < 5 ? { width: 400, height: 300 } : { width: 300, height: 400 },
    );
    expect(await whiteQuarter(await files.readBytes(TARGET))).toBe(await whiteQuarter(original));
  },
);

test.each([
  [1600, 1067],
  [739, 1600],
  [1599, 1599],
  [1600, 1202],
])('%i by %i, which does not halve evenly, has a small copy', async (width, height) => {
  const size = await (await pickOne(plain(width, height))).saveJpeg(TARGET, PHOTO_COPIES.small);
  expect(Math.max(size.width, size.height)).toBe(400);
  expect(size.width / size.height).toBeCloseTo(width / height, 2);
});

test('a small PNG becomes a JPEG of the same size', async () => {
  const image = await pickOne(plain(301, 200, 'png'));
  expect(await image.saveJpeg(TARGET, PHOTO_COPIES.full)).toEqual({ width: 301, height: 200 });
  expect((await sharp(await files.readBytes(TARGET)).metadata()).format).toBe('jpeg');
});

test.each([
  ['no image', async () => Buffer.from('text')],
  ['cut short', async () => (await plain(800, 600)).subarray(0, 1000)],
])('a file that is %s is unreadable, and leaves nothing', async (_, content) => {
  phone.pickerCanResize = false;
  const image = await pickOne(content());
  expect(await image.saveJpeg(TARGET, PHOTO_COPIES.full)).toBeNull();
  await image.release();
  expect(allFiles()).toEqual([]);
});

test('a full disk is not mistaken for an unreadable image', async () => {
  const image = await pickOne(plain(80, 60));
  phone.diskIsFull = true;
  await expect(image.saveJpeg(TARGET, PHOTO_COPIES.full)).rejects.toThrow('ENOSPC');
});

test('emptying the cache removes the copies of an app that was killed', async () => {
  await pickOne(plain(80, 60));
  const area = { offset: { x: 0, y: 0 }, size: { width: 80, height: 60 } };
  await NativeModules.RNCImageEditor.cropImage(`file://${allFiles()[0]}`, area);
  expect(allFiles()).toHaveLength(2);
  await files.remove('cache/');
  expect(allFiles()).toEqual([]);
});

test('the gallery needs no permission, and is told the limit', async () => {
  phone.cameraPermission = 'blocked';
  phone.images = Array(3).fill(await plain(80, 60));
  expect((await photos.pick('gallery', 2)).images).toHaveLength(2);
});

test('reports a cancel, and a phone without a camera', async () => {
  expect(await photos.pick('camera', 1)).toEqual({ status: 'cancelled' });
  phone.hasCamera = false;
  expect(await photos.pick('camera', 1)).toEqual({ status: 'unavailable' });
});

iosTest('a refused camera is not opened', async () => {
  phone.cameraPermission = 'blocked';
  expect(await photos.pick('camera', 1)).toEqual({ status: 'denied' });
  expect(NativeModules.ImagePicker.launchCamera).not.toHaveBeenCalled();
});

androidTest('the camera opens without asking', async () => {
  expect(await pickOne(plain(80, 60), 'camera')).toBeDefined();
  expect(NativeModules.RNPermissions.request).not.toHaveBeenCalled();
});
