import type { Day } from '../../../domain/day';
import type { ImportChoices, Style, Topic } from '../../../domain/importing/choices';
import type { Field } from '../../../domain/importing/fields';
import { parsed, refused, type Parsed } from '../../../domain/parsed';
import { excerpt, textOf, type Cell } from '../sheet';
import type { Readings } from '../values/readings';
import { hasValue, unguardText } from '../values/text';
import { TOPICS, type Layout, type Source } from './layout';

/** A value that the file leaves open, as an example of all such values of its topic. */
export interface Question {
  topic: Topic;
  text: string;
  readings: Record<Style, string>;
}

export interface ReadingContext extends Omit<ImportChoices, 'tables'> {
  today: Day;
  /** How this phone writes numbers. */
  phoneStyle: Style;
}

export interface TableContext extends ReadingContext {
  layout: Layout;
  separator?: string;
  /** The first of each topic, answered or not. Reading adds to it. */
  questions: Map<Topic, Question>;
}

/** A cell that has a value. */
export interface Value {
  cell: Cell;
  text: string;
  source: Source;
}

/** A refusal that has been reported already, as a question. */
const UNANSWERED = refused('');
const NONE = /^(none|nil|null)$/i;

/** Reads the cells of one row, and keeps account of every one that does not become a field. */
export class RowReader {
  /** Any of these stops the row. */
  readonly problems: string[] = [];
  readonly changes: string[] = [];
  /** Lines to add to the record's notes. */
  readonly asides: string[] = [];
  /** Whether it has an optional value that cannot be read. */
  hasUnread = false;

  constructor(
    readonly cells: Cell[],
    readonly context: TableContext,
  ) {}

  values(field: Field): Value[] {
    return (this.context.layout.get(field) ?? []).flatMap(source => {
      const cell = this.cells[source.index];
      return hasValue(cell) ? { cell, text: unguardText(textOf(cell)).trim(), source } : [];
    });
  }

  /** `number` chooses among the products. */
  value(field: Field, number?: number): Value | undefined {
    return this.values(field).find(({ source }) => (number ?? source.number) === source.number);
  }

  text(field: Field, number?: number): string {
    return this.value(field, number)?.text ?? '';
  }

  /** For a value that the record would be wrong without. */
  essential<Result>(value: Value | undefined, read: (value: Value) => Parsed<Result>) {
    const result = value && read(value);
    if (result?.ok) return result.value;
    if (value && result && result !== UNANSWERED)
      this.refuse(value, `cannot be read. ${result.message}`);
    return undefined;
  }

  /** For a value that may go to the notes if it cannot be read. */
  optional<Result>(value: Value | undefined, read: (value: Value) => Parsed<Result>) {
    const result = value && read(value);
    if (!value || !result || NONE.test(value.text)) return undefined;
    const isUnread = !result.ok && result !== UNANSWERED;
    this.hasUnread ||= isUnread;
    if (!isUnread || !this.context.keepsUnreadInNotes) return this.essential(value, () => result);
    this.moveToNotes(value, 'cannot be read');
    return undefined;
  }

  moveToNotes(value: Value, reason: string): void {
    this.asides.push(`${value.source.name}: ${value.text}`);
    this.changes.push(`${quote(value)} ${reason}, so it is kept in the notes.`);
  }

  /** Rounds plain digits, and says so if that changes them. */
  round(value: Value, digits: string, decimals: number): string {
    const rounded = Number(Number(digits).toFixed(decimals));
    if (rounded === Number(digits) || rounded <= 0) return digits;
    this.changes.push(`${quote(value)} is rounded to ${rounded}.`);
    return String(rounded);
  }

  /** Chooses between two readings: by the file, then by `likely`, then by the user's answer. */
  settle(value: Value, readings: Readings, advice: string, likely?: Style): Parsed<string> {
    const { american, european } = readings;
    const topic = TOPICS[value.source.field];
    if (!american || !european || american === european || !topic) {
      const only = american ?? european;
      return only ? parsed(only) : refused(advice);
    }
    const both = { american, european };
    const known = value.source.style ?? likely;
    const { questions, answers } = this.context;
    if (!known && !questions.has(topic)) {
      questions.set(topic, { topic, text: excerpt(value.text), readings: both });
    }
    const style = known ?? answers[topic];
    if (style) return parsed(both[style]);
    this.refuse(value, `is ambiguous: it could be ${american} or ${european}. ${ASKED[topic]}`);
    return UNANSWERED;
  }

  private refuse(value: Value, reason: string): void {
    this.problems.push(`${quote(value)} ${reason}`);
  }
}

const ASKED: Record<Topic, string> = {
  dates: 'Does the month or the day come first?',
  numbers: 'Is the decimal mark a point or a comma?',
};

const quote = ({ source, text }: Value) => `${source.name} “${excerpt(text)}”`;
