import type { Timestamp } from '../../domain/clock';
import type { FilePath } from '../../ports/files';
import type { Paper, StyleName } from './look';

// What a report says, before anything is measured or drawn.

/** One without text takes no room. */
export interface Paragraph {
  text: string;
  style: StyleName;
}

const NOTHING: Paragraph = { text: '', style: 'body' };

export function say(text: string | null | undefined | false, style: StyleName = 'body'): Paragraph {
  return text ? { text, style } : NOTHING;
}

/** A photo, fitted into `width` by `height`, with its caption beside it. */
export interface Figure {
  path: FilePath;
  width: number;
  height: number;
  caption: Paragraph[];
}

export interface Column {
  title?: string;
  /** Columns without a width share what is left. */
  width?: number;
  alignRight?: boolean;
}

/** Notes and figures go under the cells, across every column but the first. */
export interface Row {
  cells: Paragraph[][];
  notes?: Paragraph[];
  figures?: Figure[];
}

export interface Table {
  title?: string;
  columns: Column[];
  rows: Row[];
}

/** A few paragraphs that stay on one page. */
export interface Passage {
  paragraphs: Paragraph[];
  tint?: string;
}

export type Block = Table | Passage;

export interface Section {
  title: string;
  /** For the table of contents, such as "3 treatments". */
  holds: string;
  intro?: string;
  /** A section without tables is named in the table of contents and nowhere else. */
  tables: Table[];
}

/** The running header or footer. */
export interface Margin {
  left: Paragraph[];
  right: Paragraph[];
}

export interface ReportDocument {
  /** Such as "Pest history". */
  kind: string;
  propertyName: string;
  createdAt: Timestamp;
  paper: Paper;
  cover: (pageOf: (section: Section) => number) => Block[];
  sections: Section[];
  /** On every page but the first. */
  header: Margin;
  footer: (page: number, pages: number) => Margin;
}

/** Every different text in the document that a user may have typed. */
export function textsOf({ cover, sections }: ReportDocument): string[] {
  const texts = new Set<string>();
  const collect = (paragraphs?: Paragraph[]) => paragraphs?.forEach(({ text }) => texts.add(text));
  for (const block of [...cover(() => 0), ...sections.flatMap(section => section.tables)]) {
    if ('paragraphs' in block) {
      collect(block.paragraphs);
      continue;
    }
    texts.add(block.title ?? '');
    for (const { cells, notes, figures } of block.rows) {
      cells.forEach(collect);
      collect(notes);
      figures?.forEach(figure => collect(figure.caption));
    }
  }
  return [...texts];
}
