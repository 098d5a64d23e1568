import { cached } from '../../../domain/memoize';
import type { Face } from '../layout/FontSet';
import type { BatchedDocument } from './BatchedDocument';

// Fonts differ in height, so text is placed by its baseline and not by its top.
const ONE_LINE = { lineBreak: false, baseline: 'alphabetic' } as const;
// Numbers seldom repeat, so each digit counts as a word, unless it is part of a keycap emoji.
const WORD = /\d\p{M}*|[^ \d]+ *| +/gu;

const named = (name: 'Tf' | 'Tm' | 'TJ') => (operator: string) => operator.endsWith(name);

/**
 * Draws text in one font. pdfkit encodes every glyph each time it draws it, which was most of the
 * time of a report. Here it encodes each word once, and lines are put together from the results.
 */
export class Pen {
  /** For each word, and each line, TJ's operand; null if its glyphs need placing one by one. */
  private readonly words = new Map<string, string | null>();
  private readonly lines = new Map<string, string | null>();
  /** The Tf operator for each size. Asking pdfkit for one also lists the font on the page. */
  private readonly sizesOnPage = new Map<number, string>();

  constructor(
    private readonly pdf: BatchedDocument,
    private readonly face: Face,
  ) {
    pdf.registerFont(face.name, face.bytes);
  }

  startPage(): void {
    this.sizesOnPage.clear();
  }

  write(text: string, size: number, x: number, baseline: number): void {
    const glyphs = cached(this.lines, text, this.encodeLine);
    if (glyphs === null) return this.writeInFull(text, size, x, baseline);

    const font = cached(this.sizesOnPage, size, () =>
      this.operatorsFor(text, size).filter(named('Tf')).join(),
    );
    // pdfkit turns the page upside down so that y grows downward. The matrix turns the text back.
    const place = `1 0 0 -1 ${x.toFixed(2)} ${baseline.toFixed(2)} Tm`;
    this.pdf.addContent(`BT ${font} ${place} [${glyphs}] TJ ET`);
  }

  private readonly encodeLine = (text: string): string | null => {
    const words = (text.match(WORD) ?? []).map(word => cached(this.words, word, this.encodeWord));
    return words.includes(null) ? null : words.join('');
  };

  private readonly encodeWord = (word: string): string | null => {
    const operators = this.operatorsFor(word, 1);
    const isOnePiece = operators.filter(named('Tm')).length === 1;
    return (isOnePiece && operators.find(named('TJ'))?.slice('['.length, -'] TJ'.length)) || null;
  };

  private operatorsFor(text: string, size: number): string[] {
    return this.pdf.capture(() => this.writeInFull(text, size, 0, 0));
  }

  private writeInFull(text: string, size: number, x: number, baseline: number): void {
    this.pdf.font(this.face.name).fontSize(size).text(text, x, baseline, ONE_LINE);
  }
}
