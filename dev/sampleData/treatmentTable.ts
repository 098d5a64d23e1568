import { describeInterval } from '../../src/domain/interval';
import { generateDataset } from './generate';

const HEADER =
  'Date,Property,Room,Pest,Product,Brand,EPA Reg No,Quantity,Unit,Technician,Cost,Repeat,Notes';

/** A landlord's own log of 12 units: a header, then `rows` treatments. */
export function treatmentTable(rows: number, seed: number): (string | number | null)[][] {
  // More than half of the generated records are treatments.
  const size = { records: 2 * rows + 100, properties: 12, seed, today: '2026-12-31' };
  const { properties, rooms, records } = generateDataset(size);
  const names = new Map([...properties, ...rooms].map(({ id, name }) => [id, name]));
  const treatments = records
    .filter(record => record.type === 'treatment')
    .sort((a, b) => a.date.localeCompare(b.date))
    .slice(-rows);
  return [
    HEADER.split(','),
    ...treatments.map(({ products: [first], ...treatment }) =>
      [
        treatment.date,
        names.get(treatment.propertyId),
        treatment.roomIds.map(id => names.get(id)).join(', '),
        treatment.pestType,
        first?.product,
        first?.brand,
        first?.registrationNo,
        first?.quantity,
        first?.unit,
        treatment.technician,
        treatment.cost && treatment.cost.cents / 100,
        treatment.interval && describeInterval(treatment.interval),
        treatment.notes,
      ].map(value => value ?? null),
    ),
  ];
}
