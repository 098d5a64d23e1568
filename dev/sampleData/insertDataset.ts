import { changeData } from '../../src/actions/changeData';
import type { Context } from '../../src/actions/context';
import { insertProperties } from '../../src/db/properties';
import { insertRecords } from '../../src/db/recordWrites';
import { insertRooms } from '../../src/db/rooms';
import type { Dataset } from './generate';

/** Adds it whole, whatever the free limits. */
export function insertDataset(context: Context, dataset: Dataset): Promise<void> {
  return changeData(context, async tx => {
    await insertProperties(tx, dataset.properties);
    await insertRooms(tx, dataset.rooms);
    await insertRecords(tx, dataset.records);
  });
}
