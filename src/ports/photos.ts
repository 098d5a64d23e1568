import type { PhotoSource } from '../domain/photo';
import type { FilePath } from './files';

export interface ImageSize {
  width: number;
  height: number;
}

export interface JpegOptions {
  /** In pixels. A smaller image is not enlarged. */
  longEdge: number;
  /** From 0 to 1. */
  quality: number;
}

export interface PickedImage {
  /**
   * Writes the image as a JPEG and gives its upright size. Its only metadata is an orientation tag,
   * where the pixels cannot be turned (Android). Gives null, and writes nothing, if the image cannot
   * be decoded.
   */
  saveJpeg(to: FilePath, options: JpegOptions): Promise<ImageSize | null>;
  /** Deletes the picker's temporary copies, which may still hold a location. */
  release(): Promise<void>;
}

export type PhotoPick =
  { status: 'picked'; images: PickedImage[] } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface Photos {
  /** `limit` is at least 1. */
  pick(source: PhotoSource, limit: number): Promise<PhotoPick>;
}
