import fc from 'fast-check';
import { addDays } from '../../../src/domain/day';
import { termiteCover } from '../../../src/domain/report/termiteCover';

const TODAY = '2027-03-27';

const term = (startDate, expiryDate, fields) => ({
  pestType: 'Termites',
  date: startDate,
  startDate,
  expiryDate,
  stoppedOn: null,
  ...fields,
});
const cover = (...terms) => termiteCover(terms, TODAY);

test.each([
  ['runs through today', term('2026-03-28', TODAY), 1],
  ['starts today', term(TODAY, '2028-03-26'), 1],
  ['is renewed ahead of its end', term('2026-06-01', '2027-05-31', { supersededById: 'next' }), 1],
  [
    'names termites in other words',
    term('2027-01-01', '2027-12-31', { pestType: 'Drywood termite' }),
    1,
  ],
  ['has no start date', term(null, '2027-12-31', { date: '2027-02-01' }), 1],
  ['expired yesterday', term('2026-03-27', '2027-03-26'), 0],
  ['starts tomorrow', term('2027-03-28', '2028-03-27'), 0],
  ['was marked ended today', term('2027-01-01', '2027-12-31', { stoppedOn: TODAY }), 0],
  ['is for ants', term('2027-01-01', '2027-12-31', { pestType: 'Ants' }), 0],
  ['names no pest', term('2027-01-01', '2027-12-31', { pestType: null }), 0],
])('cover now, for a contract that %s', (_, contract, inForce) => {
  expect(cover(contract).inForce).toHaveLength(inForce);
});

test('an ended contract covers only until the day it was ended', () => {
  const ended = term('2026-01-01', '2026-12-31', { stoppedOn: '2026-06-30' });
  expect(cover(ended, term('2027-04-01', '2028-03-31'))).toMatchObject({
    inForce: [],
    endedOn: '2026-06-30',
    startsOn: '2027-04-01',
    gaps: [{ from: '2026-07-01', to: '2027-03-31', isCertain: true }],
  });
});

test('a contract that was ended before it began was never a term', () => {
  expect(cover(term('2027-06-01', '2028-05-31', { stoppedOn: '2027-03-01' })).terms).toBe(0);
});

test('a gap before a contract without a start date is only possible', () => {
  const { gaps } = cover(
    term('2025-01-01', '2025-12-31'),
    term(null, '2027-12-31', { date: '2027-02-01' }),
  );
  expect(gaps).toEqual([{ from: '2026-01-01', to: '2027-01-31', isCertain: false }]);
});

test('the gaps are exactly the uncovered days between the first term and the last', () => {
  const day = offset => addDays('2027-01-01', offset);
  const span = fc.tuple(fc.nat(120), fc.integer({ min: 1, max: 40 }));
  fc.assert(
    fc.property(fc.array(span, { minLength: 1, maxLength: 6 }), spans => {
      const terms = spans.map(([start, length]) => term(day(start), day(start + length)));
      const days = Array.from({ length: 162 }, (_, offset) => day(offset));
      const covered = days.filter(each =>
        terms.some(t => t.startDate <= each && each <= t.expiryDate),
      );
      const uncovered = days.filter(
        each => covered[0] < each && each < covered.at(-1) && !covered.includes(each),
      );
      const { gaps } = cover(...terms);
      expect(days.filter(each => gaps.some(gap => gap.from <= each && each <= gap.to))).toEqual(
        uncovered,
      );
      expect(gaps.filter(gap => gap.from > gap.to)).toEqual([]);
    }),
  );
});
