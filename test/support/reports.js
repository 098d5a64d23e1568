import sharp from 'sharp';
import { generateDataset } from '../../dev/sampleData/generate';
import { insertDataset } from '../../dev/sampleData/insertDataset';
import { buildReport } from '../../src/actions/report';
import { PHOTO_COPIES, photoPath } from '../../src/domain/photo';
// Loaded here so that compiling pdfkit does not count against the first test's time limit.
import '../../src/formats/report';
import { readPdf } from './readPdf';

/** Builds the report of the property added last. */
export function build(app, options, job) {
  return buildReport(app, { propertyId: app.propertyId, ...options }, { onProgress() {}, ...job });
}

/** The report as a reader finds it, with `cover` for the text of its first page. */
export async function printed(app, options) {
  const outcome = await build(app, options);
  const pdf = readPdf(await app.files.readBytes(outcome.file.path));
  return {
    ...pdf,
    outcome,
    cover: pdf.pages[0].text,
    images: pdf.pages.flatMap(page => page.images),
  };
}

export async function addGeneratedProperty(app, records) {
  const dataset = generateDataset({ records, properties: 1, seed: 1, today: '2027-03-27' });
  await insertDataset(app, dataset);
  app.propertyId = dataset.properties[0].id;
  return dataset;
}

/** Grain all over, which compresses as badly as a detailed photograph. */
export async function grainyCopies() {
  const copies = {};
  for (const [copy, { longEdge, quality }] of Object.entries(PHOTO_COPIES)) {
    const noise = { type: 'gaussian', mean: 128, sigma: 30 };
    const create = { width: longEdge, height: longEdge * 0.75, channels: 3, noise };
    copies[copy] = await sharp({ create })
      .jpeg({ quality: quality * 100 })
      .toBuffer();
  }
  return copies;
}

/** For a form's `photos`. Only the `copies` that are given get a file. */
export async function storedPhoto(app, copies, fields) {
  const id = app.device.newId();
  for (const [copy, bytes] of Object.entries(copies))
    await app.files.write(photoPath(id, copy), bytes);
  const takenAt = '2027-03-20T21:15:00-04:00';
  return {
    id,
    tag: 'evidence',
    caption: null,
    source: 'camera',
    takenAt,
    width: 1600,
    height: 1200,
    ...fields,
  };
}
