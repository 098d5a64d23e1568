import {
  PHOTO_COPIES,
  photoIdsMissingFrom,
  photoPath,
  type Photo,
  type PhotoSource,
  type PhotoTag,
} from '../domain/photo';
import type { PhotoPick, PickedImage } from '../ports/photos';
import { removePhotoFiles } from './cleanUp';
import type { Context } from './context';
import { currentTime } from './current';
import { amendRecord } from './records';

export type PhotosPicked =
  | { status: 'picked'; photos: Photo[]; unreadable: number; overLimit: number }
  | Exclude<PhotoPick, { status: 'picked' }>;

interface PhotoRequest {
  source: PhotoSource;
  tag: PhotoTag;
  limit: number;
}

async function storeCopies(image: PickedImage, id: string) {
  const size = await image.saveJpeg(photoPath(id, 'full'), PHOTO_COPIES.full);
  const smallSize = size && (await image.saveJpeg(photoPath(id, 'small'), PHOTO_COPIES.small));
  return smallSize && size;
}

/** Copies the user's choice into private storage. The photos belong to a form until it is saved. */
export async function pickPhotos(
  context: Context,
  { source, tag, limit }: PhotoRequest,
): Promise<PhotosPicked> {
  const pick = await context.photos.pick(source, limit);
  if (pick.status !== 'picked') return pick;

  // Older Android galleries ignore the limit.
  const chosen = pick.images.slice(0, limit).map(image => ({ image, id: context.device.newId() }));
  const takenAt = currentTime(context.device);
  let photos: Photo[] = [];
  try {
    for (const { image, id } of chosen) {
      const size = await storeCopies(image, id);
      if (size) photos.push({ id, tag, caption: null, source, takenAt, ...size });
    }
  } catch (error) {
    photos = [];
    throw error;
  } finally {
    await removePhotoFiles(context, photoIdsMissingFrom(photos, chosen));
    await Promise.allSettled(pick.images.map(image => image.release()));
  }
  return {
    status: 'picked',
    photos,
    unreadable: chosen.length - photos.length,
    overLimit: pick.images.length - chosen.length,
  };
}

/** Changes the tag or caption of a saved photo. */
export function updatePhoto(context: Context, recordId: string, changed: Photo) {
  return amendRecord(context, recordId, record => ({
    ...record,
    photos: record.photos.map(photo => (photo.id === changed.id ? changed : photo)),
  }));
}

export async function deletePhoto(context: Context, recordId: string, photoId: string) {
  await amendRecord(context, recordId, record => ({
    ...record,
    photos: record.photos.filter(photo => photo.id !== photoId),
  }));
  await removePhotoFiles(context, [photoId]);
}
