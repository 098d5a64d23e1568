import type { FilePath } from '../../../ports/files';
import {
  say,
  type Column,
  type Figure,
  type Margin,
  type Paragraph,
  type Passage,
  type Row,
} from '../document';
import { COLORS, SPACE, STYLES, type TextStyle } from '../look';
import type { Run } from './FontSet';
import type { Typesetter } from './Typesetter';

/** One thing to draw. `y` counts from the top of its box, and in a placeholder from the photo's. */
export type Mark = { x: number; y: number; height: number } & (
  | { kind: 'text'; runs: Run[]; style: TextStyle }
  | { kind: 'rule'; width: number }
  | { kind: 'fill'; width: number; color: string }
  | { kind: 'photo'; width: number; path: FilePath; placeholder: Mark[] }
);

/** A strip across the page's whole text width. */
export interface Box {
  marks: Mark[];
  height: number;
}

/** Where text goes across the page. */
export interface Slot {
  x: number;
  width: number;
  alignRight?: boolean;
}

const MARGIN_RIGHT_WIDTH = { header: 190, footer: 80 };

/** Measures the parts of a document into boxes of one width. */
export class BoxMaker {
  constructor(
    private readonly typesetter: Typesetter,
    private readonly width: number,
  ) {}

  bar(height: number, color: string): Box {
    return { marks: [this.fill(0, height, color)], height };
  }

  passage({ paragraphs, tint }: Passage): Box {
    const inset = tint ? SPACE.panel : 0;
    const marks: Mark[] = [];
    const slot = { x: inset, width: this.width - 2 * inset };
    const height = this.write(marks, paragraphs, slot, inset) + inset;
    return { marks: tint ? [this.fill(0, height, tint), ...marks] : marks, height };
  }

  margin({ left, right }: Margin, place: keyof typeof MARGIN_RIGHT_WIDTH): Box {
    const width = MARGIN_RIGHT_WIDTH[place];
    const x = this.width - width;
    const marks: Mark[] = [];
    const slots = [
      { x: 0, width: x },
      { x, width, alignRight: true },
    ];
    return { marks, height: this.writeCells(marks, [left, right], slots, 0) };
  }

  slots(columns: Column[]): Slot[] {
    const spare = columns.reduce((left, { width = 0 }) => left - width, this.width);
    const share = spare / columns.filter(column => !column.width).length;
    let edge = 0;
    return columns.map(({ width = share, alignRight }) => {
      const slot = { x: edge + SPACE.cell, width: width - 2 * SPACE.cell, alignRight };
      edge += width;
      return slot;
    });
  }

  /** A plain rule, if the columns have no titles. */
  tableHead(columns: Column[]): Box {
    if (!columns.some(column => column.title)) return { marks: [this.rule(0)], height: 0 };
    const marks: Mark[] = [];
    const titles = columns.map(column => [say(column.title, 'label')]);
    const height = this.writeCells(marks, titles, this.slots(columns), SPACE.cell) + SPACE.cell;
    return { marks: [this.fill(0, height, COLORS.neutralTint), ...marks], height };
  }

  row({ cells, notes, figures }: Row, slots: Slot[]): Box {
    const marks: Mark[] = [];
    let y = this.writeCells(marks, cells, slots, SPACE.cell);
    const x = slots[1]?.x ?? 0;
    const below = { x, width: this.width - SPACE.cell - x };
    if (notes?.some(note => note.text)) y = this.write(marks, notes, below, y + SPACE.belowCells);
    if (figures?.length)
      y = this.placeFigures(marks, figures, below, y + SPACE.cell) + SPACE.belowCells;
    y += SPACE.cell;
    marks.push(this.rule(y));
    return { marks, height: y };
  }

  private rule(y: number): Mark {
    return { kind: 'rule', x: 0, y, width: this.width, height: 0 };
  }

  private fill(y: number, height: number, color: string): Mark {
    return { kind: 'fill', x: 0, y, width: this.width, height, color };
  }

  // The methods below add to `marks` from `top` down, and give the y where they stopped.

  private write(marks: Mark[], paragraphs: Paragraph[], slot: Slot, top: number): number {
    let y = top;
    for (const paragraph of paragraphs) {
      if (!paragraph.text) continue;
      const style = STYLES[paragraph.style];
      for (const line of this.typesetter.wrap(paragraph.text, style, slot.width)) {
        const x = slot.alignRight ? slot.x + slot.width - line.width * style.size : slot.x;
        marks.push({ kind: 'text', x, y, height: style.lineHeight, runs: line.runs, style });
        y += style.lineHeight;
      }
    }
    return y;
  }

  private writeCells(marks: Mark[], cells: Paragraph[][], slots: Slot[], top: number): number {
    return Math.max(
      ...slots.map((slot, index) => this.write(marks, cells[index] ?? [], slot, top)),
    );
  }

  private placeFigures(marks: Mark[], figures: Figure[], slot: Slot, top: number): number {
    const share = slot.width / figures.length;
    const bottoms = figures.map(({ path, width, height, caption }, index) => {
      const area = { x: slot.x + index * share, y: top, width, height };
      const placeholder: Mark[] = [{ kind: 'fill', ...area, y: 0, color: COLORS.neutralTint }];
      const inside = { x: area.x + SPACE.cell, width: width - 2 * SPACE.cell };
      this.write(placeholder, [say('Photo missing', 'small')], inside, SPACE.cell);
      marks.push({ kind: 'photo', ...area, path, placeholder });
      const beside = {
        x: area.x + width + SPACE.besidePhoto,
        width: share - width - 2 * SPACE.besidePhoto,
      };
      return Math.max(top + height, this.write(marks, caption, beside, top));
    });
    return Math.max(...bottoms);
  }
}
