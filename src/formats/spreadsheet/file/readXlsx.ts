import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { pacer, type Job } from '../../../domain/progress';
import { IMPORT_LIMITS, MEGABYTE } from '../limits';
import { isFilled, overLimit, UnreadableFile, type Cell, type Sheet } from '../sheet';

function unpack(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/^xl\/.*\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += originalSize;
      if (unpackedBytes <= IMPORT_LIMITS.unpackedMegabytes * MEGABYTE) return true;
      throw new UnreadableFile(
        `This workbook holds more than ${IMPORT_LIMITS.unpackedMegabytes} MB once unpacked. Split it into smaller files.`,
      );
    },
  });
}

/** The reader fills a grid up to the farthest cell, so one that is too far is refused beforehand. */
function checkExtent(sheetXml: string): void {
  const lastValue = Math.max(sheetXml.lastIndexOf('</v>'), sheetXml.lastIndexOf('</is>'));
  const lastRow = sheetXml.slice(sheetXml.lastIndexOf('<row ', lastValue), lastValue);
  if (Number(/ r="(\d+)"/.exec(lastRow)?.[1]) > IMPORT_LIMITS.rows) throw overLimit('rows');
  if (/<c r="[A-Z]{3}\d+"[^/>]*>/.test(sheetXml)) throw overLimit('columns');
}

/** Uncompressed, because the reader wants a Worker to inflate a large sheet and Hermes has none. */
function repack(bytes: Uint8Array): Uint8Array {
  const parts = unpack(bytes);
  for (const [name, part] of Object.entries(parts)) {
    if (!name.startsWith('xl/worksheets/')) continue;
    const xml = strFromU8(part);
    checkExtent(xml);
    // The reader would give an error cell, such as #REF!, as an empty one.
    if (xml.includes(' t="e"')) parts[name] = strToU8(xml.replace(/(<c [^>]*)t="e"/g, '$1t="str"'));
  }
  return zipSync(parts, { level: 0 });
}

async function orRefuse<Value>(read: () => Promise<Value> | Value): Promise<Value> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof UnreadableFile) throw error;
    throw new UnreadableFile(
      'This file is damaged, or is not an .xlsx workbook. Open it in your spreadsheet app and save it as .xlsx or CSV.',
    );
  }
}

function toCell(value: unknown): Cell {
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  return (value ?? '') as Cell;
}

export async function readXlsx(bytes: Uint8Array, job: Job): Promise<Sheet[]> {
  const pace = pacer(job);
  const repacked = await orRefuse(() => repack(bytes));
  job.onProgress(0.25);
  await pace();
  const sheets = await orRefuse(() => readWorkbook(repacked, { trim: false }));
  job.onProgress(1);
  await pace();
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .map((values, index) => ({ line: index + 1, cells: values.map(toCell) }))
      .filter(row => row.cells.some(isFilled)),
  }));
}
