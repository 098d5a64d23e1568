import { parseQuantity } from '../../../domain/decimal';
import { parsed, refused, type Parsed } from '../../../domain/parsed';
import type { ProductForm } from '../../../domain/records/product';
import { textOf } from '../sheet';
import { splitAmount } from '../values/amounts';
import { unguardText } from '../values/text';
import { wordKey } from '../values/words';
import type { RowReader, Value } from './RowReader';

const PRODUCT_FIELDS = ['product', 'brand', 'registrationNo', 'quantity', 'unit'] as const;
const ADVICE = 'Write one number, such as 1.5 or 2 oz.';
// A third of a cup has no end of decimals.
const KEPT_DECIMALS = 6;

type Measure = Pick<ProductForm, 'quantity' | 'unit'>;

function readMeasure(reader: RowReader, value: Value, unit: string): Parsed<Measure> {
  const { before, readings, after } = splitAmount(value.cell);
  if (before || !/^(\p{L}\D*)?$/u.test(after)) return refused(ADVICE);
  const singular = (name: string) => wordKey(name).replace(/s$/, '');
  if (after && unit && singular(after) !== singular(unit))
    return refused(`The row’s unit is ${unit}.`);

  // Where commas part the cells, a point is a decimal point.
  const isDecimalPoint = reader.context.separator === ',' && readings.american?.includes('.');
  const hasAmericanDates = reader.value('date')?.source.style === 'american';
  const digits = reader.settle(
    value,
    readings,
    ADVICE,
    isDecimalPoint || hasAmericanDates ? 'american' : undefined,
  );
  if (!digits.ok) return digits;
  const rounded = reader.round(value, digits.value, KEPT_DECIMALS);
  const quantity = parseQuantity(rounded, '.');
  return quantity.ok
    ? parsed({ quantity: rounded, unit: unit || after || value.source.headerUnit })
    : quantity;
}

/** Exactly as written: not trimmed, and "N/A" is kept too. */
function readRegistrationNo(reader: RowReader, number: number): string {
  const source = reader.context.layout.get('registrationNo')?.find(each => each.number === number);
  const cell = source && reader.cells[source.index];
  if (!(cell instanceof Date)) return unguardText(textOf(cell));
  reader.optional(reader.value('registrationNo', number), () =>
    refused(
      'The spreadsheet has turned it into a date. Format the column as text and type it again.',
    ),
  );
  return '';
}

export function readProducts(reader: RowReader): ProductForm[] {
  const sources = PRODUCT_FIELDS.flatMap(field => reader.context.layout.get(field) ?? []);
  const numbers = [...new Set(sources.map(source => source.number))].sort((a, b) => a - b);
  return numbers
    .map(number => {
      const unit = reader.text('unit', number);
      const measure = reader.optional(reader.value('quantity', number), value =>
        readMeasure(reader, value, unit),
      );
      return {
        product: reader.text('product', number),
        brand: reader.text('brand', number),
        registrationNo: readRegistrationNo(reader, number),
        ...(measure ?? { quantity: '', unit }),
      };
    })
    .filter(product => Object.values(product).some(Boolean));
}
