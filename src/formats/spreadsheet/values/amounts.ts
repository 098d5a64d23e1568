import { readDecimal, type DecimalSeparator } from '../../../domain/decimal';
import { joined } from '../../../domain/text';
import { textOf, type Cell } from '../sheet';
import { inAnyStyle, type Readings } from './readings';

/** A number and what is written around it, as in `$1,200.00` or `1 1/2 gal`. */
export interface Amount {
  before: string;
  /** Each is plain digits with a decimal point. */
  readings: Readings;
  after: string;
}

const LONGEST_AMOUNT = 100;
const AMOUNT = /^(\D*?)([.,]?\d(?:[\d .,'’/]*\d)?(?:e[-+]?\d+)?)(?:[.,][-–]*)?(.*)$/i;
const FRACTION = /^(?:(\d+) )?(\d+)\/([1-9]\d*)$/;
const SCIENTIFIC = /^\d+([.,]\d+)?e[-+]?\d+$/i;

function withMark(digits: string, mark: DecimalSeparator): string | null {
  const decimal = readDecimal(digits, mark);
  // `readDecimal` falls back on the other mark, which is no reading in this style.
  if (decimal?.fraction !== (digits.split(mark)[1] ?? '')) return null;
  return joined([decimal.whole || '0', decimal.fraction], '.');
}

function readingsOf(digits: string): Readings {
  if (SCIENTIFIC.test(digits)) return inAnyStyle(textOf(Number(digits.replace(',', '.'))));
  const [, whole = 0, top, bottom] = FRACTION.exec(digits) ?? [];
  if (Number(top) < Number(bottom)) {
    return inAnyStyle(textOf(Number(whole) + Number(top) / Number(bottom)));
  }
  return { american: withMark(digits, '.'), european: withMark(digits, ',') };
}

/** Wide digits, unusual spaces and signs such as ½ become ordinary ones. */
function plainDigits(text: string): string {
  if (!/[^ -~]/.test(text)) return text;
  // Without the space, 1½ would become 11/2.
  return text
    .replace(/(\d)(?=[¼-¾⅐-⅞])/g, '$1 ')
    .replace(/[¼-¾⅐-⅞！-～\s]/g, sign => sign.normalize('NFKC'))
    .replace('⁄', '/');
}

export function splitAmount(cell: Cell): Amount {
  if (typeof cell === 'number')
    return { before: '', readings: inAnyStyle(textOf(cell)), after: '' };
  const text = typeof cell === 'string' && cell.length <= LONGEST_AMOUNT ? plainDigits(cell) : '';
  const [, before = '', digits = '', after = ''] = AMOUNT.exec(text.trim()) ?? [];
  return { before: before.trim(), readings: readingsOf(digits), after: after.trim() };
}
