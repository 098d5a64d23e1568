import { addDays, type Day } from '../../src/domain/day';
import type { Interval } from '../../src/domain/interval';
import { PESTS, TERMITES } from '../../src/domain/pests';
import type { Property } from '../../src/domain/property';
import type { LogRecord, RecordContent, RecordType } from '../../src/domain/records';
import { buildRecord } from '../../src/domain/records/build';
import { defaultRooms, type Room } from '../../src/domain/room';
import { seededRandom, type Random } from './random';

export interface Dataset {
  properties: Property[];
  rooms: Room[];
  records: LogRecord[];
}

export interface DatasetSize {
  records: number;
  properties: number;
  seed: number;
  today: Day;
}

/** 50,000 records make 200 properties. */
export const propertiesFor = (records: number) => Math.ceil(records / 250);

const HISTORY_DAYS = 5 * 365;
const PRODUCTS = ['Sample Gel Bait', 'Sample Barrier SC', 'Sample Dust', 'Sample Granules'];
const COMPANIES = ['Sample Pest Co.', 'Example Termite Services', 'Demo Exterminators'];
const PHRASES = [
  'Checked under the sink and behind the stove.',
  'Sealed the gap around the dryer vent.',
  'Tenant was home and let us in.',
  'Trail along the north baseboard.',
  'Replaced two bait stations by the back door.',
  'Damp wood near the downspout.',
  'No new activity since the last visit.',
];
const INTERVALS: Interval[] = [1, 3, 3, 12].map(count => ({ count, unit: 'months' }));
// Roughly the mix of a landlord's log.
const MIX: [RecordType, number][] = [
  ['treatment', 12],
  ['sighting', 5],
  ['inspection', 1],
  ['notice', 1],
  ['contract', 1],
];
const TYPES = MIX.flatMap(([type, share]) => Array<RecordType>(share).fill(type));

function contentOf(type: RecordType, date: Day, rooms: Room[], pests: string[], random: Random) {
  const { propertyId, id: roomId } = random.pick(rooms);
  const shared = { propertyId, photos: [], roomIds: [roomId], pestType: random.pick(pests) };
  const cost = { cents: random.between(20, 400) * 100, currency: 'USD' };
  const company = random.pick(COMPANIES);
  const notes = random.chance(0.6)
    ? `${random.some(PHRASES, random.between(1, 3)).join(' ')} Ref. ${random.between(1, 99_999)}`
    : null;
  const contents: Record<RecordType, () => RecordContent> = {
    treatment: () => ({
      ...shared,
      roomIds: random.chance(0.8) ? [roomId] : random.some(rooms, 3).map(room => room.id),
      date,
      interval: random.chance(0.7) ? random.pick(INTERVALS) : null,
      products: random.some(PRODUCTS, random.chance(0.8) ? 1 : 2).map(product => ({
        product,
        brand: 'Sample Brand',
        registrationNo: `00000-${random.between(1, 999)}`,
        quantity: random.between(1, 40) / 2,
        unit: 'oz',
      })),
      cost,
      company,
      technician: `Sample technician ${random.between(1, 9)}`,
      licenseNo: null,
      notes,
    }),
    sighting: () => ({
      ...shared,
      seenAt: `${date}T${random.between(10, 23)}:15`,
      count: random.between(1, 12),
      evidence: 'live',
      note: notes,
    }),
    contract: () => ({
      propertyId,
      photos: [],
      company,
      kind: 'termiteBond',
      pestType: TERMITES,
      startDate: date,
      expiryDate: addDays(date, 364),
      cost,
      coverage: notes,
      contractNo: `SAMPLE-${random.between(1000, 9999)}`,
      phone: null,
      remedy: 'retreatment',
      transferable: 'yes',
    }),
    inspection: () => ({
      ...shared,
      pestType: TERMITES,
      finding: random.chance(0.8) ? 'nothing' : 'oldSigns',
      date,
      interval: { count: 12, unit: 'months' },
      company,
      inspector: 'Sample inspector',
      cost,
      stationsChecked: 12,
      stationsActive: 0,
      damageNotes: notes,
    }),
    notice: () => ({
      ...shared,
      recipient: 'Sample tenant',
      method: 'email',
      date,
      message: notes,
      reply: null,
      replyDate: random.chance(0.8) ? date : null,
    }),
  };
  return contents[type]();
}

function history(count: number, rooms: Room[], today: Day, random: Random): LogRecord[] {
  const pests = random.some(PESTS, 6);
  const days = Array.from({ length: count }, () =>
    addDays(today, -random.between(0, HISTORY_DAYS)),
  );
  const openBySeries = new Map<string, LogRecord>();
  return days.sort().map(date => {
    const type = random.pick(TYPES);
    const content = contentOf(type, date, rooms, pests, random);
    const record = buildRecord({ id: random.id(), type, content, now: `${date}T23:30:00-05:00` });
    if (record.nextDueDate) {
      const series = `${type} ${record.pestType}`;
      const earlier = openBySeries.get(series);
      if (earlier) earlier.supersededById = record.id;
      openBySeries.set(series, record);
    }
    return record;
  });
}

/** Five years of every kind of record, spread evenly over the properties. A seed fixes it all. */
export function generateDataset(size: DatasetSize): Dataset {
  const random = seededRandom(size.seed);
  const createdAt = `${addDays(size.today, -HISTORY_DAYS)}T08:00:00-05:00`;
  const dataset: Dataset = { properties: [], rooms: [], records: [] };
  for (let number = 1; number <= size.properties; number++) {
    const id = random.id();
    const rooms = defaultRooms(id, random.id);
    const count = Math.round((size.records * number) / size.properties) - dataset.records.length;
    dataset.properties.push({
      id,
      name: `Sample unit ${number}`,
      type: 'rentalUnit',
      addressText: `${number} Example Street`,
      notes: null,
      createdAt,
      updatedAt: createdAt,
    });
    dataset.rooms.push(...rooms);
    for (const record of history(count, rooms, size.today, random)) dataset.records.push(record);
  }
  return dataset;
}
