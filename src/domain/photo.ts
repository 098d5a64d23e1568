import type { Timestamp } from './clock';

export const MAX_PHOTOS_PER_RECORD = 10;

/** Every photo is stored twice. The small copy serves lists and the report's thumbnails. */
export const PHOTO_COPIES = {
  full: { longEdge: 1600, quality: 0.8 },
  small: { longEdge: 400, quality: 0.7 },
};
export type PhotoCopy = keyof typeof PHOTO_COPIES;

export const PHOTO_TAGS = {
  before: 'Before',
  after: 'After',
  evidence: 'Evidence',
  document: 'Document',
};
export type PhotoTag = keyof typeof PHOTO_TAGS;

export type PhotoSource = 'camera' | 'gallery';

export interface Photo {
  id: string;
  tag: PhotoTag;
  caption: string | null;
  source: PhotoSource;
  /** For a gallery photo this is when it was added, because its capture time is not available. */
  takenAt: Timestamp;
  /** Of the full copy, in pixels. */
  width: number;
  height: number;
}

export const PHOTO_TIME_LABELS: Record<PhotoSource, string> = { camera: 'Taken', gallery: 'Added' };

export const PHOTO_FOLDER = 'data/photos';

export function photoFileName(id: string, copy: PhotoCopy): string {
  return copy === 'full' ? `${id}.jpg` : `${id}.${copy}.jpg`;
}

export function photoPath(id: string, copy: PhotoCopy) {
  return `${PHOTO_FOLDER}/${photoFileName(id, copy)}` as const;
}

export const photoIdOfFile = (fileName: string): string => fileName.replace(/\..*/, '');

/** The ids of those `candidates` that are not among `kept`. */
export function photoIdsMissingFrom(kept: Photo[], candidates: { id: string }[]): string[] {
  return candidates.map(({ id }) => id).filter(id => !kept.some(photo => photo.id === id));
}

/** `paired` alternates before and after photos, for as long as both last. */
export function pairBeforeAndAfter(photos: Photo[]) {
  const afters = photos.filter(photo => photo.tag === 'after');
  const paired = photos
    .filter(photo => photo.tag === 'before')
    .flatMap((before, index) => (afters[index] ? [before, afters[index]] : []));
  return { paired, others: photos.filter(photo => !paired.includes(photo)) };
}
