import { describeHoldings, totalOf, type RecordCounts } from './records';
import { counted } from './text';

/** How much there is in all, on this phone or in a backup. */
export interface Inventory {
  properties: number;
  records: RecordCounts;
  photos: number;
}

/** `2 properties with 4 records (3 treatments, 1 sighting) and 2 photos` */
export function describeInventory({ properties, records, photos }: Inventory): string {
  return `${counted(properties, 'property', 'properties')} with ${describeHoldings(records, photos)}`;
}

/** By the label that each has in a table. */
export function inventoryTotals({ properties, records, photos }: Inventory) {
  return { Properties: properties, Records: totalOf(records), Photos: photos };
}
