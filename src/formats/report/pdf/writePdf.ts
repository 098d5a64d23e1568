import { APP_NAME } from '../../../domain/disclaimers';
import { pacer, partOf, progressBetween, type Job } from '../../../domain/progress';
import type { FilePath } from '../../../ports/files';
import type { Services } from '../../../ports/platform';
import { textsOf, type ReportDocument } from '../document';
import { FontSet } from '../layout/FontSet';
import { layOut } from '../layout/layOut';
import { Typesetter } from '../layout/Typesetter';
import { BatchedDocument } from './BatchedDocument';
import { FileSink } from './FileSink';
import { Painter } from './Painter';

export interface WrittenReport {
  pages: number;
  bytes: number;
  /** The words in which a character could not be drawn, and is marked. */
  unprintable: string[];
  /** Whether a placeholder stands in for any photo. */
  lacksPhotos: boolean;
}

const LAYOUT_SHARE = 0.2;

/** Writes the document a page at a time. On failure, part of the file may be left. */
export async function writePdf(
  document: ReportDocument,
  path: FilePath,
  { files, fonts }: Pick<Services, 'files' | 'fonts'>,
  job: Job,
): Promise<WrittenReport> {
  const typesetter = new Typesetter(await FontSet.for(textsOf(document), fonts));
  const pages = await layOut(document, typesetter, partOf(job, 0, LAYOUT_SHARE));

  const pdf = new BatchedDocument({
    size: [document.paper.width, document.paper.height],
    margin: 0,
    autoFirstPage: false,
    font: null,
    pdfVersion: '1.7',
    lang: 'en-US',
    displayTitle: true,
    info: {
      Title: `${document.kind}: ${document.propertyName}`,
      Creator: APP_NAME,
      CreationDate: new Date(document.createdAt),
    },
  });
  const sink = new FileSink(files, path);
  pdf.on('data', chunk => sink.take(chunk));
  const ended = new Promise<void>(resolve => pdf.on('end', resolve));

  const painter = new Painter(pdf, files);
  const onPainted = progressBetween(job.onProgress, LAYOUT_SHARE, 1);
  const pace = pacer(job);
  for (const [index, page] of pages.entries()) {
    await painter.paint(page);
    await sink.flushIfFull();
    onPainted((index + 1) / pages.length);
    await pace();
  }
  pdf.end();
  await ended;
  await sink.flush();
  await pace();
  return {
    pages: pages.length,
    bytes: sink.bytesWritten,
    unprintable: [...typesetter.unprintable],
    lacksPhotos: painter.missingPhotos.size > 0,
  };
}
