/** EXIF with orientation 6 (turn right) and a GPS block whose map datum reads `GPS-MARK`. */
function exifSegment() {
  const tiff = Buffer.concat([
    Buffer.from('4d4d002a00000008', 'hex'),
    Buffer.from(
      ['0002', '011200030000000100060000', '882500040000000100000026', '00000000'].join(''),
      'hex',
    ),
    Buffer.from(['0001', '001200020000000900000038', '00000000'].join(''), 'hex'),
    Buffer.from('GPS-MARK\0'),
  ]);
  const payload = Buffer.concat([Buffer.from('Exif\0\0'), tiff]);
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, payload.length + 2]), payload]);
}

/** A JPEG whose stored left half is red and right half blue. */
export async function jpegFile(page, { width = 800, height = 600 } = {}) {
  const dataUrl = await page.evaluate(
    size => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d');
      ['#c0392b', '#2e6fb5'].forEach((color, half) => {
        pen.fillStyle = color;
        pen.fillRect((half * size.width) / 2, 0, size.width / 2, size.height);
      });
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** As a phone held upright saves it: 4032x3024, sideways, with a location. Red belongs on top. */
export async function phonePhotoFile(page) {
  const { buffer, ...file } = await jpegFile(page, { width: 4032, height: 3024 });
  return {
    ...file,
    buffer: Buffer.concat([buffer.subarray(0, 2), exifSegment(), buffer.subarray(2)]),
  };
}
