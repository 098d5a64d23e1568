import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { folders, isIos, pathOfUri, phone, putFile } from './phone';

function putPickerCopy(bytes, format) {
  const name = isIos ? randomUUID().toUpperCase() : `rn_image_picker_lib_temp_${randomUUID()}`;
  const file = path.join(folders.temporary, `${name}.${format === 'png' ? 'png' : 'jpg'}`);
  return pathToFileURL(putFile(file, bytes)).href;
}

/** Android's code knows the rotations, but takes the mirrored orientations for upright. */
const swapsSides = orientation => (isIos ? orientation >= 5 : [6, 8].includes(orientation));

const turned = ({ width, height }, orientation) =>
  swapsSides(orientation) ? { width: height, height: width } : { width, height };

/** iOS redraws the pixels upright. Android leaves them, and copies the orientation tag. */
async function resized(original, { maxWidth, maxHeight }) {
  const { orientation = 1 } = await sharp(original).metadata();
  const redrawn = await sharp(original, { autoOrient: isIos })
    .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
  return isIos ? redrawn : sharp(redrawn).withMetadata({ orientation }).toBuffer();
}

async function toAsset(original, options) {
  const bytes = phone.pickerCanResize ? await resized(original, options) : original;
  const unknown = isIos ? 0 : -1;
  const image = await sharp(bytes)
    .metadata()
    .catch(() => ({ width: unknown, height: unknown }));
  return { uri: putPickerCopy(bytes, image.format), ...turned(image, image.orientation) };
}

async function pickerResponse(options) {
  if (phone.images.length === 0) return { didCancel: true };
  const chosen = phone.images.slice(0, options.selectionLimit || undefined);
  return { assets: await Promise.all(chosen.map(image => toAsset(image, options))) };
}

export const ImagePicker = {
  launchCamera: jest.fn(async (options, callback) =>
    callback(phone.hasCamera ? await pickerResponse(options) : { errorCode: 'camera_unavailable' }),
  ),
  async launchImageLibrary(options, callback) {
    // Android's `getOriginalFilePath` copies each original once more, and forgets the copy.
    if (!isIos) phone.images.forEach(image => putPickerCopy(image));
    callback(await pickerResponse(options));
  },
};

async function cropOnIos(source, { offset, size, displaySize = size }) {
  const area = { left: offset.x, top: offset.y, ...size };
  return sharp(source).autoOrient().extract(area).resize(displaySize);
}

function sampleSize(size, target) {
  const stillCovers = (sample, side) => Math.floor(size[side] / 2 / sample) >= target[side];
  let sample = 1;
  while (stillCovers(sample, 'width') && stillCovers(sample, 'height')) sample *= 2;
  return sample;
}

/** Follows `cropAndResizeTask` for an area in the middle: pixels stay unturned and Exif is copied. */
async function cropOnAndroid(source, options) {
  const stored = await sharp(source).metadata();
  const size = turned(options.size, stored.orientation);
  const target = turned(options.displaySize ?? options.size, stored.orientation);
  const sample = sampleSize(size, target);
  const scale = Math.max(target.width / size.width, target.height / size.height);
  const [width, height] = ['width', 'height'].map(side => {
    const exactLength = target[side] / scale;
    const start = Math.round((stored[side] - exactLength) / 2 / sample);
    const length = Math.round(exactLength / sample);
    if (start + length > Math.floor(stored[side] / sample)) {
      throw new Error(`offset + ${side} must be <= bitmap.${side}()`);
    }
    return Math.round(length * scale * sample);
  });
  return sharp(source).resize(width, height).keepExif();
}

export const RNCImageEditor = {
  async cropImage(uri, options) {
    const source = fs.readFileSync(pathOfUri(uri));
    const image = await (isIos ? cropOnIos : cropOnAndroid)(source, options);
    if (options.format) image.toFormat(options.format, { quality: options.quality * 100 });
    const { data, info } = await image.toBuffer({ resolveWithObject: true });
    const name = `ReactNative_cropped_image_${isIos ? '/' : ''}${randomUUID()}.jpg`;
    return {
      path: putFile(path.join(folders.cache, name), data),
      width: info.width,
      height: info.height,
      ...(options.includeBase64 && { base64: data.toString('base64') }),
    };
  },
};
