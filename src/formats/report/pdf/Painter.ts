import type PDFDocument from 'pdfkit';
import type { Outline } from 'pdfkit';
import type { FilePath, Files } from '../../../ports/files';
import type { Mark } from '../layout/boxes';
import type { Face } from '../layout/FontSet';
import type { Page } from '../layout/PageFlow';
import { COLORS, SPACE } from '../look';

// Fonts differ in height, so runs line up on the baseline and not on their tops.
const ONE_LINE = { lineBreak: false, baseline: 'alphabetic' } as const;
const BASELINE = 0.75;
const RULE_THICKNESS = 0.5;

/** Draws pages that are already laid out. */
export class Painter {
  readonly missingPhotos = new Set<FilePath>();
  private section?: Outline;
  private face?: Face;
  private color?: string;

  constructor(
    private readonly pdf: PDFDocument,
    private readonly files: Files,
  ) {}

  async paint({ boxes, bookmarks }: Page): Promise<void> {
    this.pdf.addPage().lineWidth(RULE_THICKNESS).strokeColor(COLORS.rule);
    this.color = undefined;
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
        this.useFace(run.face);
        this.pdf.fontSize(size).text(run.text, x, y + mark.height * BASELINE, ONE_LINE);
        x += run.width * size;
      }
    }
  }

  private useColor(color: string): void {
    if (color !== this.color) this.pdf.fillColor((this.color = color));
  }

  private useFace(face: Face): void {
    if (face !== this.face) this.pdf.registerFont(face.name, face.bytes).font(face.name);
    this.face = face;
  }
}
