import type { Files } from '../../../src/ports/files';
import type { Photos, PickedImage } from '../../../src/ports/photos';
import { controls } from '../controls';
import { chooseFiles } from './chooseFiles';

/** Drawing on a canvas turns the image upright and drops its metadata. */
export function canvasImage(files: Files, source: ImageBitmapSource): PickedImage {
  return {
    async saveJpeg(to, { longEdge, quality }) {
      const bitmap = await createImageBitmap(source).catch(() => null);
      if (!bitmap) return null;
      const scale = Math.min(1, longEdge / Math.max(bitmap.width, bitmap.height));
      const width = Math.max(1, Math.round(bitmap.width * scale));
      const height = Math.max(1, Math.round(bitmap.height * scale));
      const canvas = new OffscreenCanvas(width, height);
      const pen = canvas.getContext('2d');
      if (!pen) throw new Error('This browser cannot draw images.');
      Object.assign(pen, { fillStyle: 'white', imageSmoothingQuality: 'high' });
      pen.fillRect(0, 0, width, height);
      pen.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      await files.write(to, new Uint8Array(await jpeg.arrayBuffer()));
      return { width, height };
    },
    release: async () => {},
  };
}

/** The file dialog stands for both the camera and the gallery. */
export function browserPhotos(files: Files): Photos {
  return {
    async pick(source, limit) {
      const isGallery = source === 'gallery';
      if (!(isGallery ? controls.allowsGallery : controls.allowsCamera))
        return { status: 'denied' };
      const chosen = await chooseFiles({ accept: 'image/*', multiple: isGallery && limit > 1 });
      if (chosen.length === 0) return { status: 'cancelled' };
      return { status: 'picked', images: chosen.map(file => canvasImage(files, file)) };
    },
  };
}
