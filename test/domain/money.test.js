import fc from 'fast-check';
import { parseQuantity } from '../../src/domain/decimal';
import { formatAmount, formatMoney, parseMoney } from '../../src/domain/money';

describe.each(['.', ','])('where the decimal mark is "%s"', separator => {
  test.each([
    ['9,99', 999],
    ['19.99', 1999],
    ['1.234,56', 123456],
    ['$1,234.56', 123456],
    ['1 234,5', 123450],
    ['1,00,000.00', 10000000],
    [' 80 usd', 8000],
    ['.5', 50],
    ['１５．５', 1550],
    ['0', 0],
    ['1,000,000', 100000000],
  ])('%s is %i cents', (text, cents) => {
    expect(parseMoney(text, 'USD', separator).value).toEqual({ cents, currency: 'USD' });
  });

  test.each([
    ['-1', /0 or more/],
    ['-$1', /0 or more/],
    ['1000000.01', /at most 1,000,000/],
    ['9'.repeat(400), /at most 1,000,000/],
    ['0.001', /at most 2 decimals/],
    ...['abc', '$', '1e3', '1$2', '1,2,3', '12 34', '5 dollars-ish', '10-12'].map(text => [
      text,
      /as an amount/,
    ]),
  ])('%s is refused', (text, message) => {
    expect(parseMoney(text, 'USD', separator).message).toMatch(message);
  });

  test('a stored cost reopens in its form unchanged', () => {
    const money = fc.record({
      cents: fc.nat(1_000_000),
      currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    });
    const property = fc.property(money, cost => {
      expect(parseMoney(formatAmount(cost, separator), cost.currency, separator).value).toEqual({
        ...cost,
      });
    });
    fc.assert(property, { seed: 1 });
  });
});

test("three digits after a mark are thousands only by the phone's own convention", () => {
  expect(parseMoney('1,234', 'USD', '.').value.cents).toBe(123400);
  expect(parseMoney('1.234', 'EUR', ',').value.cents).toBe(123400);
  expect(parseMoney('1.234', 'USD', '.').message).toMatch(/at most 2 decimals/);
  expect(parseMoney('1.200', 'USD', '.').message).toMatch(/at most 2 decimals/);
});

test('yen have no cents', () => {
  expect(formatMoney(parseMoney('1500', 'JPY', '.').value, 'en-US')).toBe('¥1,500');
  expect(parseMoney('15.5', 'JPY', '.').message).toMatch(/no decimals/);
});

test('a sign overrides the usual currency, and $ is the local dollar', () => {
  expect(parseMoney('€23,07', 'USD', '.').value).toEqual({ cents: 2307, currency: 'EUR' });
  expect(parseMoney('$5', 'CAD', '.').value.currency).toBe('CAD');
  expect(parseMoney('$5', 'EUR', ',').value.currency).toBe('USD');
});

test('a quantity is a number above zero', () => {
  expect(['1.5', '1,5', '0.125', '1,200'].map(text => parseQuantity(text, '.').value)).toEqual([
    1.5, 1.5, 0.125, 1200,
  ]);
  expect(['0', '-2', 'two', '0.0000001'].filter(text => parseQuantity(text, '.').ok)).toEqual([]);
});
