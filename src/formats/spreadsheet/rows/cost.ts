import { currencyDecimals, currencyOf } from '../../../domain/currency';
import { parseMoney, type Money } from '../../../domain/money';
import { parsed, refused, type Parsed } from '../../../domain/parsed';
import { splitAmount } from '../values/amounts';
import type { RowReader, Value } from './RowReader';

const ADVICE = 'Write an amount, such as 19.99.';
// The accounting format shows zero as a sign and a dash.
const NO_CHARGE = /^(?:free|no charge|n\/c|([^\d\s-]{1,3})\s*-|-\s*([^\d\s-]{1,3}))$/i;
const SMALL_UNIT = /\b(cents|pence)\b/i;
const NEGATIVE = /[-−–(]/;

function readCurrency(text: string, usual: string): Parsed<string> {
  const currency = currencyOf(text, usual) ?? (/^[A-Z]{3}$/.test(text) ? text : undefined);
  return currency ? parsed(currency) : refused('Write a currency code, such as USD.');
}

function readMoney(reader: RowReader, value: Value, stated: string | undefined): Parsed<Money> {
  const { context } = reader;
  if (SMALL_UNIT.test(value.source.headerUnit))
    return refused('Its column is in cents. Write 19.99 for 1999, and rename the column.');
  const zero = NO_CHARGE.exec(value.text);
  const { before, readings, after } = splitAmount(
    zero ? `${zero[1] ?? zero[2] ?? ''}0` : value.cell,
  );
  if (NEGATIVE.test(before) || after === '-') return refused('Cost must be 0 or more.');

  const usual = stated ?? currencyOf(value.source.headerUnit, context.currency) ?? context.currency;
  // In "$85 CAD", the code says which dollar is meant.
  const named = currencyOf(after, usual) ?? usual;
  const currencies = new Set([before, after].filter(Boolean).map(sign => currencyOf(sign, named)));
  const [currency = usual] = currencies;
  if (currencies.has(undefined) || currencies.size > 1) return refused(ADVICE);
  if (stated && currency !== stated) return refused(`The row’s currency is ${stated}.`);

  // Most money has no third decimal, so `1,200` needs no question where it reads as a thousand.
  const isPlainlyWhole =
    currencyDecimals(currency) < 3 && !readings[context.phoneStyle]?.includes('.');
  const amount = reader.settle(
    value,
    readings,
    ADVICE,
    isPlainlyWhole ? context.phoneStyle : undefined,
  );
  if (!amount.ok) return amount;

  // A workbook shows =100/3 as 33.33. Exactly three decimals may be a misread thousand instead.
  const isComputed = typeof value.cell === 'number' && /\.\d{4}/.test(amount.value);
  const digits = isComputed
    ? reader.round(value, amount.value, currencyDecimals(currency))
    : amount.value;
  // Only the user's answer makes `1,200` one and a fifth. A `€23,07` in another row does not.
  const unpadded = value.source.style ? digits : digits.replace(/(\.\d\d)0$/, '$1');
  return parseMoney(unpadded, currency, '.');
}

/** In the currency of its sign, else of its row, else of its header, else the one chosen. */
export function readCost(reader: RowReader): Money | null {
  const stated = reader.essential(reader.value('currency'), ({ text }) =>
    readCurrency(text, reader.context.currency),
  );
  return reader.optional(reader.value('cost'), value => readMoney(reader, value, stated)) ?? null;
}
