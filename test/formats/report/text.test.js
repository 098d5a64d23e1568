import { build, printed } from '../../support/reports';
import { startApp } from '../../support/testApp';

async function withNote(notes, options) {
  const app = await startApp(options);
  await app.add('treatment', { notes, cost: '12.50' });
  return app;
}

test.each([
  'Кухня 厨房 Nguyễn Termidor® ½ oz',
  'Łódź İstanbul Þór Baño ẹ́ κατσαρίδες Їжак',
  '台所でゴキブリを見た。發現白蟻！ 바퀴벌레',
  '≤ 5 µg → ✓ ★ № ™ ° ± € ₹ ⅓ ① ☐ “quoted” (1) \\ <b>',
  '🐜 🪳 👍🏽 🇺🇸 👨‍👩‍👧',
])('%s is printed and can be extracted', async note => {
  const { pages, outcome } = await printed(await withNote(note));
  expect(pages[1].strings.join('')).toContain(note);
  expect(outcome.unprintable).toEqual([]);
});

test('accents typed apart are joined, and invisible characters leave no mark', async () => {
  const { text, outcome } = await printed(
    await withNote('Nguye\u0302\u0303n\tte\u00adrm\u200bite\r\n⚠\ufe0f'),
  );
  expect(text).toContain('Nguyễn termite ⚠');
  expect(outcome.unprintable).toEqual([]);
});

test('text that cannot be drawn is named, marked and explained', async () => {
  const { text, outcome } = await printed(await withNote('Said שלום and صرصور today'));
  expect(outcome.unprintable).toEqual(['שלום', 'صرصور']);
  expect(text).toContain('Said ���� and ����� today');
  expect(text).toContain('� marks a character that this report cannot print.');
});

test('costs are legible on a phone whose language has digits of its own', async () => {
  const app = await withNote('', { locale: { languageTag: 'ar-EG', country: 'EG' } });
  const { text, outcome } = await printed(app);
  expect(text).toContain('$12.50');
  expect(outcome.unprintable).toEqual([]);
});

test.each([
  ['Кухня Nguyễn® #1 ½', []],
  ['厨房', ['NotoSansSC-Regular.ttf']],
  ['바퀴 🐜', ['NotoEmoji-Regular.ttf', 'NotoSansKR-Regular.ttf']],
])('%s reads only the fallback fonts %j', async (note, fallbacks) => {
  const app = await withNote(note);
  const read = jest.spyOn(app.fonts, 'read');
  await build(app);
  expect(read.mock.calls.flat()).toEqual([
    'NotoSans-Regular.ttf',
    'NotoSans-SemiBold.ttf',
    ...fallbacks,
  ]);
});
