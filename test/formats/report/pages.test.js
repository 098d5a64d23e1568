import { RECORD_TOOL_NOTICE } from '../../../src/domain/disclaimers';
import { PESTS } from '../../../src/domain/pests';
import { addGeneratedProperty, printed, storedPhoto } from '../../support/reports';
import { startApp } from '../../support/testApp';

/** Text that leaves the margins, or runs into other text. */
function clipped({ boxes, size: [width, height] }) {
  const overlap = (a, b) =>
    a !== b &&
    a.x < b.x + b.width - 0.5 &&
    b.x < a.x + a.width - 0.5 &&
    a.y <= b.y &&
    b.y < a.y + a.height;
  const isOutside = box =>
    box.x < 43 || box.x + box.width > width - 43 || box.y < 30 || box.y > height - 30;
  return boxes.filter(box => isOutside(box) || boxes.some(other => overlap(box, other)));
}

describe('a report of 500 records', () => {
  let pdf, records;
  beforeAll(async () => {
    const app = await startApp();
    ({ records } = await addGeneratedProperty(app, 500));
    pdf = await printed(app);
  });

  test('has the notice and "page x of y" on every page', () => {
    expect(pdf.outcome.pages).toBe(pdf.pages.length);
    pdf.pages.forEach((page, index) => {
      expect(page.text).toContain(`${RECORD_TOOL_NOTICE} Page ${index + 1} of ${pdf.pages.length}`);
    });
  });

  test('has every record', () => {
    expect(new Set(pdf.text.match(/\b[TSCIN]\d+\b/g)).size).toBe(500);
    const notes = records.flatMap(
      each => each.notes ?? each.note ?? each.coverage ?? each.damageNotes ?? each.message ?? [],
    );
    expect(notes.length).toBeGreaterThan(200);
    expect(notes.filter(note => !pdf.text.includes(note))).toEqual([]);
  });

  test('repeats the table header above the first row of each page', () => {
    for (const { strings } of pdf.pages.slice(1)) {
      expect(strings.find(text => /^(No\.|[TSCIN]\d+)$/.test(text))).toBe('No.');
    }
  });

  test('has bookmarks that lead to their headings', () => {
    expect(pdf.bookmarks.map(({ title }) => title)).toEqual(
      expect.arrayContaining(['Summary', 'Treatments by room', 'Attic', 'Contracts', 'Notices']),
    );
    for (const { title, page } of pdf.bookmarks)
      expect(pdf.pages[page - 1].strings).toContain(title);
  });

  test('clips nothing', () => {
    expect(pdf.pages.flatMap(clipped)).toEqual([]);
  });
});

test('the contents give the right pages after a cover of more than one', async () => {
  const app = await startApp();
  for (const pestType of [...PESTS, ...PESTS.map(pest => `Other ${pest}`)])
    await app.add('treatment', { pestType });
  await app.add('sighting');
  const { text, cover, bookmarks } = await printed(app);
  const pageOf = name => bookmarks.find(({ title }) => title === name).page;
  expect(cover).not.toContain('From page');
  expect(text).toContain(`32 treatments From page ${pageOf('Treatments by room')} `);
  expect(text).toContain(`1 sighting From page ${pageOf('Sightings')} `);
});

test.each([
  ['US', [612, 792]],
  ['CA', [612, 792]],
  ['DE', [595.28, 841.89]],
])('the paper in %s is %j', async (country, size) => {
  const app = await startApp({ locale: { country } });
  await app.addProperty();
  expect((await printed(app)).pages[0].size).toEqual(size);
});

test('2,000-character notes wrap across pages, and lose no word', async () => {
  const app = await startApp();
  const words = Array.from({ length: 333 }, (_, index) => `w${1000 + index}`);
  for (let count = 0; count < 3; count++)
    await app.add('treatment', { notes: `${words.join(' ')} END` });
  const { text, pages } = await printed(app);
  expect(text.match(/w\d{4}|END/g)).toEqual([1, 2, 3].flatMap(() => [...words, 'END']));
  expect(pages.some(page => /w\d{4} This is a record tool/.test(page.text))).toBe(true);
  expect(pages.flatMap(clipped)).toEqual([]);
});

test.each([
  ['without a space', length => 'W'.repeat(length)],
  ['of line breaks', length => 'W\n'.repeat(Math.min(length, 400) / 2)],
])('the longest text %s in every field clips nothing on A4', async (_, text) => {
  const app = await startApp({ locale: { country: 'GB' } });
  const [name, line, notes] = [60, 200, 10_000].map(text);
  await app.addProperty(name, { addressText: line });
  const product = { product: line, brand: line, registrationNo: line, quantity: '1', unit: name };
  const photo = size => storedPhoto(app, {}, { caption: line, ...size });
  await app.add('treatment', {
    pestType: name,
    products: [product, product, product],
    company: line,
    technician: line,
    cost: 'CHF 1000000',
    notes,
    photos: [await photo({ width: 100, height: 1600 }), await photo({ height: 20 })],
  });
  await app.add('contract', { company: line, contractNo: line });
  await app.add('notice', { recipient: line, message: notes });
  const { pages } = await printed(app, { byDate: true, photoAppendix: true });
  expect(pages.flatMap(clipped)).toEqual([]);
});
