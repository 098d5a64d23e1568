import type { Context } from '../../src/actions/context';
import { currentDay, currentTime } from '../../src/actions/current';
import { pickPhotos } from '../../src/actions/photos';
import { addDays } from '../../src/domain/day';
import { validate } from '../../src/domain/fields';
import type { Photo, PhotoTag } from '../../src/domain/photo';
import type { PropertyType } from '../../src/domain/property';
import { KINDS, type LogRecord, type RecordForm, type RecordType } from '../../src/domain/records';
import { buildRecord } from '../../src/domain/records/build';
import { intervalForm } from '../../src/domain/records/sharedFields';
import { defaultRooms } from '../../src/domain/room';
import type { Dataset } from './generate';

const GEL = {
  product: 'Sample Gel Bait',
  brand: 'Sample Brand',
  registrationNo: '00000-101',
  quantity: '1.1',
  unit: 'oz',
};
const BARRIER = {
  ...GEL,
  product: 'Sample Barrier SC',
  registrationNo: '00000-202',
  quantity: '2',
  unit: 'gal',
};
const SERVICE = {
  company: 'Sample Pest Co.',
  technician: 'Sample technician',
  licenseNo: 'SAMPLE-1',
};
const TERMITE_COMPANY = 'Example Termite Services';

const everyMonths = (count: number) => intervalForm({ count, unit: 'months' });

function chain(records: LogRecord[]): void {
  records.forEach((record, index) => (record.supersededById = records[index + 1]?.id ?? null));
}

/** A homeowner's house and a renter's apartment, with something in every state as of today. */
export async function sampleStory(context: Context): Promise<Dataset> {
  const { device } = context;
  const today = currentDay(device);
  const ago = (days: number) => addDays(today, -days);
  const enteredAt = (days: number) => `${ago(days)}T10:30:00${currentTime(device).slice(19)}`;
  const dataset: Dataset = { properties: [], rooms: [], records: [] };

  async function photo(days: number, tag: PhotoTag, caption: string): Promise<Photo[]> {
    const pick = await pickPhotos(context, { source: 'camera', tag, limit: 1 });
    if (pick.status !== 'picked') return [];
    return pick.photos.map(picked => ({ ...picked, caption, takenAt: enteredAt(days) }));
  }

  function addProperty(name: string, type: PropertyType, addressText: string) {
    const propertyId = device.newId();
    const rooms = defaultRooms(propertyId, () => device.newId());
    const createdAt = enteredAt(800);
    dataset.properties.push({
      id: propertyId,
      name,
      type,
      addressText,
      notes: null,
      createdAt,
      updatedAt: createdAt,
    });
    dataset.rooms.push(...rooms);

    return <Type extends RecordType>(
      type: Type,
      days: number,
      roomNames: string[],
      fields: Partial<RecordForm<Type>>,
    ) => {
      const now = enteredAt(days);
      const blank = KINDS[type].blankForm({ now, currency: 'USD', decimalSeparator: '.' });
      const roomIds = rooms.filter(room => roomNames.includes(room.name)).map(room => room.id);
      const form = {
        ...blank,
        propertyId,
        photos: [],
        ...(roomIds.length && { roomIds }),
        ...fields,
      };
      const content = validate(KINDS[type].schema, form, { today, decimalSeparator: '.' });
      if (!content.ok) throw new Error(JSON.stringify(content.errors));
      const record = buildRecord({ id: device.newId(), type, content: content.value, now });
      dataset.records.push(record);
      return record;
    };
  }

  const house = addProperty('Sample house', 'house', '1 Example Street');
  const fiveRooms = ['Kitchen', 'Bathroom', 'Basement', 'Garage', 'Exterior'];
  const visit = {
    pestType: 'General pests',
    interval: everyMonths(3),
    products: [BARRIER, GEL],
    cost: '129',
    ...SERVICE,
  };
  chain([352, 261, 170, 79].map(days => house('treatment', days, fiveRooms, visit)));
  house('treatment', 43, ['Kitchen'], {
    pestType: 'Ants',
    interval: everyMonths(1),
    products: [GEL],
    cost: '18.50',
    notes: 'Dots of gel along the baseboard behind the stove.',
    photos: [
      ...(await photo(43, 'before', 'Trail behind the stove')),
      ...(await photo(36, 'after', 'A week later')),
    ],
  });
  for (const days of [240, 96, 88, 71, 62, 55, 50, 45, 9]) {
    house('sighting', days, [days % 2 ? 'Kitchen' : 'Bathroom'], {
      pestType: 'Ants',
      evidence: 'live',
    });
  }
  house('treatment', 686, ['Crawl space', 'Exterior'], {
    pestType: 'Termites',
    interval: everyMonths(60),
    products: [{ ...BARRIER, quantity: '140' }],
    cost: '1450',
    company: TERMITE_COMPANY,
  });
  chain(
    [685, 320].map(days =>
      house('contract', days, [], {
        company: TERMITE_COMPANY,
        startDate: ago(days),
        expiryDate: ago(days - 364),
        cost: '325',
        contractNo: 'SAMPLE-2041',
        phone: '555-0100',
        remedy: 'retreatmentAndRepair',
        transferable: 'yes',
        coverage: 'Main house and garage. Depends on a yearly inspection.',
      }),
    ),
  );
  house('inspection', 322, ['Whole property'], {
    pestType: 'Termites',
    finding: 'nothing',
    interval: everyMonths(12),
    company: TERMITE_COMPANY,
    stationsChecked: '14',
    stationsActive: '0',
  });

  const apartment = addProperty('Sample apartment', 'apartment', '2 Example Avenue, Apt 4');
  const roaches = { pestType: 'Cockroaches' };
  apartment('sighting', 26, ['Kitchen'], {
    ...roaches,
    count: '3',
    note: 'Under the sink at night.',
    photos: await photo(26, 'evidence', 'Under the sink'),
  });
  apartment('notice', 25, ['Kitchen'], {
    ...roaches,
    recipient: 'Landlord',
    method: 'email',
    message: 'Roaches under the kitchen sink. Photo attached.',
    reply: 'Sending someone next week.',
    replyDate: ago(22),
  });
  apartment('treatment', 17, ['Kitchen', 'Bathroom'], { ...roaches, products: [GEL], ...SERVICE });
  apartment('sighting', 6, ['Bathroom'], { ...roaches, evidence: 'live', count: '1' });
  apartment('notice', 5, ['Bathroom'], {
    ...roaches,
    recipient: 'Landlord',
    method: 'text',
    message: 'They are back, now in the bathroom.',
  });
  return dataset;
}
