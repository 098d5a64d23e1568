import type { Outline } from 'pdfkit';
import { cached } from '../../../domain/memoize';
import type { FilePath, Files } from '../../../ports/files';
import type { Mark } from '../layout/boxes';
import type { Face } from '../layout/FontSet';
import type { Page } from '../layout/PageFlow';
import { COLORS, SPACE } from '../look';
import type { BatchedDocument } from './BatchedDocument';
import { Pen } from './Pen';

const BASELINE = 0.75;
const RULE_THICKNESS = 0.5;

/** Draws pages that are already laid out. */
export class Painter {
  readonly missingPhotos = new Set<FilePath>();
  private section?: Outline;
  private readonly pens = new Map<Face, Pen>();
  private color?: string;

  constructor(
    private readonly pdf: BatchedDocument,
    private readonly files: Files,
  ) {}

  async paint({ boxes, bookmarks }: Page): Promise<void> {
    this.pdf.addPage().lineWidth(RULE_THICKNESS).strokeColor(COLORS.rule);
    this.color = undefined;
    this.pens.forEach(pen => pen.startPage());
    for (const { title, nested } of bookmarks) {
      if (nested) this.section?.addItem(title);
      else this.section = this.pdf.outline.addItem(title, { expanded: true });
    }
    for (const { box, top } of boxes) {
      for (const mark of box.marks) {
        if (mark.kind === 'photo') await this.drawPhoto(mark, top);
        else this.draw(mark, top);
      }
    }
    this.pdf.finishPage();
  }

  private async drawPhoto(photo: Mark & { kind: 'photo' }, top: number): Promise<void> {
    const y = top + photo.y;
    try {
      const bytes = await this.files.readBytes(photo.path);
      this.pdf.image(bytes, SPACE.sideMargin + photo.x, y, { fit: [photo.width, photo.height] });
    } catch {
      // A lost or damaged photo must not cost the user the whole report.
      this.missingPhotos.add(photo.path);
      for (const mark of photo.placeholder) this.draw(mark, y);
    }
  }

  private draw(mark: Mark, top: number): void {
    let x = SPACE.sideMargin + mark.x;
    const y = top + mark.y;
    if (mark.kind === 'rule') {
      this.pdf
        .moveTo(x, y)
        .lineTo(x + mark.width, y)
        .stroke();
    } else if (mark.kind === 'fill') {
      this.useColor(mark.color);
      this.pdf.rect(x, y, mark.width, mark.height).fill();
    } else if (mark.kind === 'text') {
      const { size, color } = mark.style;
      this.useColor(color);
      for (const run of mark.runs) {
        cached(this.pens, run.face, this.newPen).write(
          run.text,
          size,
          x,
          y + mark.height * BASELINE,
        );
        x += run.width * size;
      }
    }
  }

  private useColor(color: string): void {
    if (color !== this.color) this.pdf.fillColor((this.color = color));
  }

  private readonly newPen = (face: Face) => new Pen(this.pdf, face);
}
