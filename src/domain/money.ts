import { currencyDecimals, currencyOf } from './currency';
import { readDecimal, type DecimalSeparator } from './decimal';
import { memoize } from './memoize';
import { parsed, refused, type Parsed } from './parsed';
import { halfWidth } from './text';

export interface Money {
  /** In the currency's smallest unit: cents of a dollar, but whole yen. */
  cents: number;
  currency: string;
}

const MAX_COST = 1_000_000;
const CURRENCY_SIGN = /[^-−+\d\s.,'’]+/;

/** A sign or code in the text, as in `€23,07`, overrides `usualCurrency`. */
export function parseMoney(
  typed: string,
  usualCurrency: string,
  separator: DecimalSeparator,
): Parsed<Money> {
  const text = halfWidth(typed);
  const sign = CURRENCY_SIGN.exec(text)?.[0];
  const currency = sign ? currencyOf(sign, usualCurrency) : usualCurrency;
  const signSplitsDigits = /\d[^\d]*[^-−+\d\s.,'’][^\d]*\d/.test(text);
  const decimal = readDecimal(text.replace(CURRENCY_SIGN, ''), separator);
  if (!currency || !decimal || signSplitsDigits) {
    const example = formatAmount({ cents: 1999, currency: usualCurrency }, separator);
    return refused(`Enter the cost as an amount, such as ${example}.`);
  }

  const decimals = currencyDecimals(currency);
  // `1.230` may be a thousand and more, so exactly three digits are never taken as padding.
  const looksGrouped = decimal.fraction.length === 3 && decimals < 3;
  if (looksGrouped || /[1-9]/.test(decimal.fraction.slice(decimals))) {
    const allowed = decimals === 0 ? 'has no decimals' : `can have at most ${decimals} decimals`;
    return refused(`A cost in ${currency} ${allowed}.`);
  }

  const cents = Number(decimal.whole + decimal.fraction.slice(0, decimals).padEnd(decimals, '0'));
  if (decimal.negative && cents > 0) return refused('Cost must be 0 or more.');
  if (cents > MAX_COST * 10 ** decimals) return refused('Cost can be at most 1,000,000.');
  return parsed({ cents, currency });
}

/** The bare amount, as in a form field or a spreadsheet cell: `1234.50`. */
export function formatAmount({ cents, currency }: Money, separator: DecimalSeparator): string {
  const decimals = currencyDecimals(currency);
  return (cents / 10 ** decimals).toFixed(decimals).replace('.', separator);
}

const moneyFormat = memoize(
  (languageTag: string, currency: string) =>
    new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: currencyDecimals(currency),
      maximumFractionDigits: currencyDecimals(currency),
    }),
);

export function formatMoney({ cents, currency }: Money, languageTag: string): string {
  return moneyFormat(languageTag, currency).format(cents / 10 ** currencyDecimals(currency));
}
