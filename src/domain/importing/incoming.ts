import type { Day } from '../day';
import { KINDS, type RecordContent } from '../records';
import type { FormDefaults } from '../records/base';
import { fold } from '../text';
import type { ImportedType } from './fields';

/** Where in the file. `sheet` is empty unless the file has several. */
export interface Origin {
  sheet: string;
  line: number;
}

export const describeOrigin = ({ sheet, line }: Origin) =>
  sheet ? `${sheet}, line ${line}` : `Line ${line}`;

export function byFileOrder(sheets: { name: string }[]) {
  const positionOf = (origin: Origin) => sheets.findIndex(({ name }) => name === origin.sheet);
  return (a: Origin, b: Origin) =>
    a.sheet === b.sheet ? a.line - b.line : positionOf(a) - positionOf(b);
}

/** Something that the user is told about one row. */
export interface RowMessage extends Origin {
  message: string;
  /** The start of the row, to know it by. */
  text?: string;
}

/** A row that its form's schema accepts. Its content still has names in place of ids. */
export interface Incoming extends Origin {
  type: ImportedType;
  content: RecordContent;
  propertyName: string;
  roomNames: string[];
  /** Absent where the file does not say, as is `planned`. */
  reminder?: 'open' | 'superseded' | 'stopped';
  planned?: boolean;
  stoppedOn?: Day;
  /** These two link the rows of one file, and are not stored. */
  recordId?: string;
  followedBy?: string;
}

export const nameKey = (name: string) => fold(name).replace(/\s+/g, ' ').trim();

const ANY_DEFAULTS: FormDefaults = { now: '', currency: '', decimalSeparator: '.' };

/** The same for records that say the same thing, whatever has become of their reminders. */
export function fingerprint(
  record: Pick<Incoming, 'type' | 'content' | 'propertyName' | 'roomNames'>,
): string {
  const { roomIds, pestType, ...fields } = {
    roomIds: [],
    ...KINDS[record.type].toForm(record.content, ANY_DEFAULTS),
  };
  const names = [record.propertyName, record.roomNames.join(', '), pestType].map(nameKey);
  return JSON.stringify([names, Object.values(fields)]);
}
