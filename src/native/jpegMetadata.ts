const EXIF = 0xe1;
const COLOR_PROFILE = 0xe2;
const START_OF_SCAN = 0xda;
const ORIENTATION_TAG = 0x0112;
const UPRIGHT = 1;

/** Exif, and the application segments and comments whose markers follow it. */
const isMetadata = (marker: number) => marker >= EXIF && marker !== COLOR_PROFILE;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function orientationIn(segment: Uint8Array): number | undefined {
  if (segment[1] !== EXIF || String.fromCharCode(...segment.subarray(4, 8)) !== 'Exif') return;
  const tiff = viewOf(segment.subarray(10));
  const littleEndian = tiff.getUint16(0) === 0x4949;
  const directory = tiff.getUint32(4, littleEndian);
  for (let index = 0; index < tiff.getUint16(directory, littleEndian); index++) {
    const entry = directory + 2 + index * 12;
    const tag = tiff.getUint16(entry, littleEndian);
    if (tag === ORIENTATION_TAG) return tiff.getUint16(entry + 8, littleEndian);
  }
}

// prettier-ignore
const exifWithOnly = (orientation: number) => [
  0xff, EXIF, 0, 34, 0x45, 0x78, 0x69, 0x66, 0, 0, // Marker, length, "Exif".
  0x4d, 0x4d, 0, 42, 0, 0, 0, 8, 0, 1, // A big-endian directory of one entry.
  0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, // The orientation tag: one short.
  0, 0, 0, 0, // No further directory.
];

/**
 * Drops all of a JPEG's metadata but its orientation. `isSideways` tells that viewers will swap its
 * width and height.
 */
export function stripMetadata(jpeg: Uint8Array): { bytes: Uint8Array; isSideways: boolean } {
  const view = viewOf(jpeg);
  let kept: number[] = [];
  let orientation = UPRIGHT;
  let offset = 2;
  while (view.getUint8(offset + 1) !== START_OF_SCAN) {
    const segment = jpeg.subarray(offset, offset + 2 + view.getUint16(offset + 2));
    if (isMetadata(view.getUint8(offset + 1))) orientation = orientationIn(segment) || orientation;
    else kept = [...kept, ...segment];
    offset += segment.length;
  }

  const exif = orientation === UPRIGHT ? [] : exifWithOnly(orientation);
  const header = [...jpeg.subarray(0, 2), ...exif, ...kept];
  const bytes = new Uint8Array(header.length + jpeg.length - offset);
  bytes.set(header);
  bytes.set(jpeg.subarray(offset), header.length);
  return { bytes, isSideways: orientation >= 5 };
}
