import { findProperty } from '../db/properties';
import { countRecords, forEachBatchOf, listRecords } from '../db/records';
import { inReport } from '../db/report';
import { listRooms } from '../db/rooms';
import { dayOf } from '../domain/clock';
import { validate } from '../domain/fields';
import { pacer, partOf, type Job } from '../domain/progress';
import { totalOf, type NamedRecord } from '../domain/records';
import { reportSchema, type ReportOptions } from '../domain/report/options';
import { ofType, toReportRecords, type Report } from '../domain/report/report';
import { termiteCover } from '../domain/report/termiteCover';
import type { WrittenReport } from '../formats/report';
import type { OutgoingFile } from '../ports/documents';
import type { Invalid } from './changeData';
import type { Context } from './context';
import { currentSettings, currentTime } from './current';
import { exportPath } from './exportPath';

export interface BuiltReport extends WrittenReport {
  status: 'built';
  file: OutgoingFile;
}

const READING_SHARE = 0.1;

async function readReport(
  { storage: { db }, device }: Context,
  options: Required<ReportOptions>,
  job: Job,
): Promise<Report> {
  const { propertyId } = options;
  const property = await findProperty(db, propertyId);
  if (!property) throw new Error('This property no longer exists.');

  const pace = pacer(job);
  const records: NamedRecord[] = [];
  await forEachBatchOf(db, inReport(db, options), (batch, progress) => {
    records.push(...batch);
    job.onProgress(progress);
    return pace();
  });
  const counts = await countRecords(db, { propertyId });
  const contracts = await listRecords(db, { propertyId, type: 'contract' }, counts.contract ?? 0);
  const generatedAt = currentTime(device);
  return {
    options,
    property,
    rooms: await listRooms(db, propertyId),
    records: toReportRecords(records, options),
    recordsAtProperty: totalOf(counts),
    termiteCover: termiteCover(ofType(contracts, 'contract'), dayOf(generatedAt)),
    generatedAt,
  };
}

/** What the report says. The records themselves are let go before the pages are laid out. */
export async function readDocument(context: Context, options: Required<ReportOptions>, job: Job) {
  const { describeReport } = await import('../formats/report');
  const { dateFormat } = await currentSettings(context.storage.db, context.device);
  const report = await readReport(context, options, job);
  return describeReport(report, dateFormat, context.device.locale());
}

/** Writes the PDF for Share or Save. A build that fails or is cancelled throws and leaves no file. */
export async function buildReport(
  context: Context,
  options: ReportOptions,
  job: Job,
): Promise<BuiltReport | Invalid | { status: 'locked' }> {
  const { storage, device, files, fonts } = context;
  const { isPremium } = await currentSettings(storage.db, device);
  if (!isPremium) return { status: 'locked' };
  const checked = validate(reportSchema, options);
  if (!checked.ok) return { status: 'invalid', errors: checked.errors };

  const { writePdf } = await import('../formats/report');
  const document = await readDocument(context, checked.value, partOf(job, 0, READING_SHARE));
  const path = exportPath(context, [document.propertyName, document.kind], 'pdf');
  try {
    const written = await writePdf(document, path, { files, fonts }, partOf(job, READING_SHARE, 1));
    return { status: 'built', file: { path, mimeType: 'application/pdf' }, ...written };
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}
