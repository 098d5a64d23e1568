// The part of pdfkit that the report uses. @types/pdfkit describes an older release that needed
// Node's streams and buffers, and would bring Node's globals into code that runs on a phone.
declare module 'pdfkit' {
  interface DocumentOptions {
    size: [width: number, height: number];
    margin: number;
    autoFirstPage: boolean;
    /** Null loads no standard font. */
    font: null;
    pdfVersion: '1.7';
    lang: string;
    displayTitle: boolean;
    info: { Title: string; Creator: string; CreationDate: Date };
  }

  export interface Outline {
    /** Points at the current page. */
    addItem(title: string, options?: { expanded: boolean }): Outline;
  }

  export default class PDFDocument {
    constructor(options: DocumentOptions);
    outline: Outline;
    on(event: 'data', listener: (chunk: Uint8Array) => void): this;
    on(event: 'end', listener: () => void): this;
    addPage(): this;
    registerFont(name: string, bytes: Uint8Array): this;
    font(name: string): this;
    fontSize(size: number): this;
    fillColor(color: string): this;
    text(
      text: string,
      x: number,
      y: number,
      options: { lineBreak: false; baseline: 'alphabetic' },
    ): this;
    addContent(operators: string | Uint8Array): this;
    rect(x: number, y: number, width: number, height: number): this;
    fill(): this;
    lineWidth(width: number): this;
    strokeColor(color: string): this;
    moveTo(x: number, y: number): this;
    lineTo(x: number, y: number): this;
    stroke(): this;
    image(bytes: Uint8Array, x: number, y: number, options: { fit: [number, number] }): this;
    end(): void;
  }
}
