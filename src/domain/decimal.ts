import type { Locale } from './locale';
import { parsed, refused, type Parsed } from './parsed';
import { halfWidth } from './text';

export type DecimalSeparator = Locale['decimalSeparator'];

/** Digits stay text, so that money never passes through a float. */
export interface Decimal {
  negative: boolean;
  whole: string;
  fraction: string;
}

// Thousands come in groups of three, or in India in groups of two before a last three.
const READINGS: Record<DecimalSeparator, RegExp> = {
  '.': /^([-−+]?)(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{2,3})*[,'’\s]\d{3})(?:\.(\d*))?$/,
  ',': /^([-−+]?)(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{2,3})*[.'’\s]\d{3})(?:,(\d*))?$/,
};

/** Takes either decimal mark. `preferred` settles text such as `1,234`, which reads both ways. */
export function readDecimal(text: string, preferred: DecimalSeparator): Decimal | null {
  const other = preferred === '.' ? ',' : '.';
  const match = READINGS[preferred].exec(text.trim()) ?? READINGS[other].exec(text.trim());
  const [, sign = '', whole = '', fraction = ''] = match ?? [];
  if (!whole && !fraction) return null;
  return { negative: sign === '-' || sign === '−', whole: whole.replace(/\D/g, ''), fraction };
}

const MAX_QUANTITY = 1_000_000_000;
const MAX_QUANTITY_DECIMALS = 6;

export function parseQuantity(text: string, separator: DecimalSeparator): Parsed<number> {
  const decimal = readDecimal(halfWidth(text), separator);
  if (!decimal) return refused(`Enter the quantity as a number, such as 1${separator}5.`);
  const quantity = Number(`${decimal.whole}.${decimal.fraction}`);
  if (decimal.negative || quantity === 0) return refused('Quantity must be greater than 0.');
  if (quantity > MAX_QUANTITY) return refused('Quantity can be at most 1,000,000,000.');
  if (/[1-9]/.test(decimal.fraction.slice(MAX_QUANTITY_DECIMALS))) {
    return refused(`Quantity can have at most ${MAX_QUANTITY_DECIMALS} decimals.`);
  }
  return parsed(quantity);
}

export function formatDecimal(value: number, separator: DecimalSeparator): string {
  return String(value).replace('.', separator);
}
