// Reads a PDF from standard input with Mozilla's PDF.js, and prints what it holds as JSON.
import { buffer } from 'node:stream/consumers';
import { getDocument, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, stopAtErrors: true, verbosity: 0 }).promise;

function drawings({ fnArray, argsArray }) {
  const strings = [];
  const images = [];
  const matrices = [[1, 0, 0, 1, 0, 0]];
  fnArray.forEach((operator, index) => {
    const args = argsArray[index];
    if (operator === OPS.save) matrices.push(matrices.at(-1));
    if (operator === OPS.restore) matrices.pop();
    if (operator === OPS.transform) matrices.push(Util.transform(matrices.pop(), args));
    if (operator === OPS.showText) strings.push(args[0].map(glyph => glyph.unicode).join(''));
    if (operator === OPS.paintImageXObject) {
      images.push({ pixels: args.slice(1, 3), matrix: matrices.at(-1) });
    }
  });
  return { strings, images };
}

const pages = [];
for (let number = 1; number <= pdf.numPages; number++) {
  const page = await pdf.getPage(number);
  const { items } = await page.getTextContent();
  pages.push({
    size: page.view.slice(2),
    text: items
      .map(item => item.str + (item.hasEOL ? ' ' : ''))
      .join('')
      .replace(/\s+/g, ' '),
    boxes: items
      .filter(item => item.str.trim())
      .map(({ str, transform: [, , , , x, y], width, height }) => ({ str, x, y, width, height })),
    ...drawings(await page.getOperatorList()),
  });
}

const flatten = items => items.flatMap(item => [item, ...flatten(item.items)]);
const bookmarks = [];
for (const { title, dest } of flatten((await pdf.getOutline()) ?? [])) {
  bookmarks.push({ title, page: (await pdf.getPageIndex(dest[0])) + 1 });
}

process.stdout.write(JSON.stringify({ pages, bookmarks }));
