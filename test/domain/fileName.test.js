import { safeFileName } from '../../src/domain/fileName';

test.each([
  ['Mom’s house, Unit #2', 'Moms-house-Unit-2-2027-03-27.pdf'],
  ['../../up: 100% "sure"?\n', 'up-100-sure-2027-03-27.pdf'],
  ['Baño Кухня 厨房', 'Baño-Кухня-厨房-2027-03-27.pdf'],
  ['🏠', '2027-03-27.pdf'],
])('%j stays a plain name', (name, fileName) => {
  expect(safeFileName([name, '2027-03-27'], 'pdf')).toBe(fileName);
});

test('the longest property name fits a file system', () => {
  const fileName = safeFileName(['Pest history', '𠮷'.repeat(60), '2027-03-27'], 'pdf');
  expect(Buffer.byteLength(fileName)).toBeLessThan(255);
});
