import { execFileSync } from 'node:child_process';
import path from 'node:path';

/**
 * What a reader that shares no code with the writer finds in a PDF: `{ text, pages, bookmarks }`.
 * `text` has single spaces and no line breaks. Each page has its own `text`, its `size`, the
 * `strings` exactly as drawn, their `boxes`, and its `images`.
 */
export function readPdf(bytes) {
  // PDF.js is an ES module that Jest cannot load, so it runs in a process of its own.
  const json = execFileSync(process.execPath, [path.join(__dirname, 'pdfContents.mjs')], {
    input: Buffer.from(bytes),
    maxBuffer: Infinity,
  });
  const { pages, bookmarks } = JSON.parse(json);
  return { text: pages.map(page => page.text).join(' '), pages, bookmarks };
}
