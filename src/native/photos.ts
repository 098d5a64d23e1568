import ImageEditor from '@react-native-community/image-editor';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type Asset } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { messageOf } from '../domain/errors';
import { PHOTO_COPIES } from '../domain/photo';
import type { ImageSize, PhotoPick, Photos, PickedImage } from '../ports/photos';
import { pathOf, remove } from './disk';
import { files } from './files';
import { stripMetadata } from './jpegMetadata';
import { removePickerCopies } from './pickerCopies';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO_COPIES.full.longEdge,
  maxHeight: PHOTO_COPIES.full.longEdge,
  // Below 1, so that even a small HEIC is decoded here. High, because it is encoded once more.
  quality: 0.9,
} as const;

function cropToFit({ width, height }: ImageSize, longEdge: number) {
  const shrinkBy = Math.max(width, height) / longEdge;
  if (shrinkBy <= 1) return { offset: { x: 0, y: 0 }, size: { width, height } };
  // Android rounds the area up but its subsampled bitmap down, and then fails on an odd width or
  // height. A margin of one pixel of the result keeps the area inside.
  const margin = Math.ceil(shrinkBy);
  return {
    offset: { x: margin, y: margin },
    size: { width: width - 2 * margin, height: height - 2 * margin },
    displaySize: { width: Math.round(width / shrinkBy), height: Math.round(height / shrinkBy) },
  };
}

function nullUnlessDiskIsFull(error: unknown): null {
  if (messageOf(error).includes('ENOSPC')) throw error;
  return null;
}

/** The picker's file may be a PNG, or the untouched original, so the editor always redraws it. */
function pickedImage({ uri = '', width = 0, height = 0 }: Asset): PickedImage {
  return {
    async saveJpeg(to, { longEdge, quality }) {
      if (width <= 0 || height <= 0) return null;
      const edited = await ImageEditor.cropImage(uri, {
        ...cropToFit({ width, height }, longEdge),
        format: 'jpeg',
        quality,
        includeBase64: true,
      }).catch(nullUnlessDiskIsFull);
      if (!edited) return null;
      await remove(edited.path);

      // On Android the editor copies the original's metadata, location included.
      const { bytes, isSideways } = stripMetadata(toByteArray(edited.base64));
      await files.write(to, bytes);
      const size = edited as ImageSize;
      return isSideways
        ? { width: size.height, height: size.width }
        : { width: size.width, height: size.height };
    },
    release: () => remove(pathOf(uri)),
  };
}

/** The picker never asks on iOS: it would show a black camera. Android's camera app needs no grant. */
async function cameraRefusal(): Promise<PhotoPick | null> {
  if (Platform.OS !== 'ios') return null;
  const answer = await request(PERMISSIONS.IOS.CAMERA);
  if (answer === RESULTS.GRANTED) return null;
  return { status: answer === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied' };
}

export const photos: Photos = {
  async pick(source, limit) {
    const refusal = source === 'camera' && (await cameraRefusal());
    if (refusal) return refusal;

    const {
      didCancel,
      errorCode,
      assets = [],
    } = await (source === 'camera'
      ? launchCamera({ ...PICKER_OPTIONS, presentationStyle: 'fullScreen' })
      : launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: limit }));
    // Android also makes a copy of each original, which it does not report.
    await removePickerCopies(assets.map(({ uri = '' }) => pathOf(uri)));

    if (didCancel) return { status: 'cancelled' };
    if (errorCode) return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
    return { status: 'picked', images: assets.map(pickedImage) };
  },
};
