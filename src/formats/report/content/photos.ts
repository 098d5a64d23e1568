import {
  pairBeforeAndAfter,
  PHOTO_TAGS,
  PHOTO_TIME_LABELS,
  photoPath,
  type Photo,
  type PhotoCopy,
} from '../../../domain/photo';
import { KINDS } from '../../../domain/records';
import type { ReportRecord } from '../../../domain/report/report';
import { counted, joined } from '../../../domain/text';
import { say, type Figure, type Row, type Section } from '../document';
import type { Voice } from './voice';

const THUMBNAILS_PER_RECORD = 2;

// A page takes two large photos that lie on their side, or one that stands upright.
const FRAMES = { small: { width: 92, height: 80 }, full: { width: 340, height: 540 } };
// Leaves room for the words that stand in for a missing photo, however thin it was.
const SMALLEST_SIDE = 40;

function figure(photo: Photo, copy: PhotoCopy, { format }: Voice, remark?: string | false): Figure {
  const frame = FRAMES[copy];
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height);
  return {
    path: photoPath(photo.id, copy),
    width: Math.max(photo.width * scale, SMALLEST_SIDE),
    height: Math.max(photo.height * scale, SMALLEST_SIDE),
    caption: [
      say(joined([PHOTO_TAGS[photo.tag], remark]), 'label'),
      say(photo.caption),
      say(`${PHOTO_TIME_LABELS[photo.source]} ${format.moment(photo.takenAt)}`, 'small'),
    ],
  };
}

const place = (photo: Photo, photos: Photo[]) =>
  `photo ${photos.indexOf(photo) + 1} of ${photos.length}`;

/** A before and after pair says most, so it comes first. */
export function thumbnails(photos: Photo[], voice: Voice): Figure[] {
  if (photos.length === 0) return [];
  const { paired, others } = pairBeforeAndAfter(photos);
  const hasMore = photos.length > THUMBNAILS_PER_RECORD;
  return [...paired, ...others]
    .slice(0, THUMBNAILS_PER_RECORD)
    .map(photo => figure(photo, 'small', voice, hasMore && place(photo, photos)));
}

function appendixRows(record: ReportRecord, voice: Voice): Row[] {
  const { type, date, pestType, roomNames, photos, planned } = record;
  return photos.map(photo => {
    const subject = [
      KINDS[type].label,
      planned && 'Planned',
      voice.format.day(date),
      pestType,
      roomNames.join(', '),
    ];
    return {
      cells: [[say(record.reference, 'small')], [say(joined(subject), 'strong')]],
      figures: [figure(photo, 'full', voice, photos.length > 1 && place(photo, photos))],
    };
  });
}

export function photoAppendix(records: ReportRecord[], voice: Voice): Section {
  const rows = records.flatMap(record => appendixRows(record, voice));
  const columns = [{ title: 'No.', width: 34 }, { title: 'Record and photo' }];
  return {
    title: 'Photo appendix',
    holds: counted(rows.length, 'photo'),
    tables: rows.length > 0 ? [{ columns, rows }] : [],
  };
}
