import PDFDocument from 'pdfkit';

/** Collects a page's PDF operators and writes them at once. pdfkit would convert each by itself. */
export class BatchedDocument extends PDFDocument {
  private readonly operators: string[] = [];

  override addContent(operator: string): this {
    this.operators.push(operator);
    return this;
  }

  /** Gives the operators that `draw` produces, and keeps them off the page. */
  capture(draw: () => void): string[] {
    const start = this.operators.length;
    draw();
    return this.operators.splice(start);
  }

  finishPage(): void {
    super.addContent(new TextEncoder().encode(`${this.operators.splice(0).join('\n')}\n`));
  }
}
