import { findProperty } from '../db/properties';
import { forEachRecordBatch } from '../db/records';
import { mostProducts } from '../db/spreadsheets';
import { pacer, type Job } from '../domain/progress';
import { KINDS, type RecordType } from '../domain/records';
import type { OutgoingFile } from '../ports/documents';
import type { Context } from './context';
import { currentFormContext } from './current';
import { exportPath } from './exportPath';

export interface CsvRequest {
  type: RecordType;
  /** Absent for all properties. */
  propertyId?: string;
}

export async function exportCsv(
  context: Context,
  request: CsvRequest,
  job: Job,
): Promise<OutgoingFile> {
  const { storage, device, files } = context;
  const { type, propertyId } = request;
  const { csvWriter } = await import('../formats/spreadsheet');
  const property = propertyId ? await findProperty(storage.db, propertyId) : undefined;
  const products = type === 'treatment' ? await mostProducts(storage.db, propertyId) : 0;
  const csv = csvWriter({ type, products, ...currentFormContext(device) });

  const path = exportPath(context, [KINDS[type].plural, property?.name ?? ''], 'csv');
  const pace = pacer(job);
  await files.write(path, csv.start);
  await forEachRecordBatch(storage.db, request, async (records, progress) => {
    await files.append(path, csv.rows(records));
    job.onProgress(progress);
    await pace();
  });
  return { path, mimeType: 'text/csv' };
}
