import { saveRoom } from '../../src/actions/rooms';
import { search } from '../../src/db/search';
import { suggestNames, suggestProducts } from '../../src/db/suggestions';
import { BLANK_PRODUCT } from '../../src/domain/records/product';
import { startApp } from '../support/testApp';

let app, propertyId;
beforeEach(async () => {
  app = await startApp();
  propertyId = await app.addProperty('Sample house', { addressText: '1 Example Straße' });
});

async function found(text) {
  const hits = await search(app.storage.db, text, 50);
  return hits.map(({ property, room, record }) => (property ?? room)?.name ?? record.id);
}

test.each([
  ['Baño', 'bano'],
  ['Кухня', 'кухня'],
  ['100% cedar closet', '100%'],
  ['Kid’s room', "KID'S"],
])('the room %s and its records are found by "%s"', async (name, text) => {
  await saveRoom(app, { id: 'room', propertyId, name });
  const { id } = await app.add('sighting', { rooms: [name] });
  await app.add('sighting', { note: '1000 of them' });
  expect(await found(text)).toEqual([name, id]);
});

test.each(['%', '_', '\\', '*', `' or 1=1 --`, '  '])('%j is no wildcard', async text => {
  await app.add('treatment', { notes: 'Plain words' });
  expect(await found(text)).toEqual([]);
});

test.each([
  ...['company', 'technician', 'licenseNo', 'notes', 'pestType'].map(field => ['treatment', field]),
  ...['company', 'contractNo', 'phone', 'coverage'].map(field => ['contract', field]),
  ...['company', 'inspector', 'damageNotes'].map(field => ['inspection', field]),
  ...['recipient', 'message', 'reply'].map(field => ['notice', field]),
  ['sighting', 'note'],
])('a %s is found by its %s', async (type, field) => {
  const { id } = await app.add(type, {
    [field]: 'Nguyễn',
    ...(type === 'notice' && { replyDate: '2027-03-27' }),
  });
  expect(await found('NGUYEN')).toEqual([id]);
});

test('every word must match, in products, captions, rooms or the property', async () => {
  const [photo] = await app.pick('photo');
  const products = [
    { ...BLANK_PRODUCT, product: 'Gel', brand: 'Acme', registrationNo: '7969-210' },
  ];
  const { id } = await app.add('treatment', {
    products,
    photos: [{ ...photo, caption: 'Mud tube' }],
  });
  await app.addProperty('Sample cabin');
  await app.add('treatment', { products });
  expect(await found('gel acme 7969-210 tube kitchen strasse')).toEqual([id]);
  expect(await found('gel attic')).toEqual([]);
  expect(await found('strasse')).toEqual(['Sample house', id]);
});

test('earlier names and products are suggested once each, newest first', async () => {
  const gel = { ...BLANK_PRODUCT, product: 'Sample Gel', brand: 'Old brand' };
  await app.add('treatment', {
    company: 'Éxample Pest',
    products: [gel, { ...gel, product: 'Dust' }],
  });
  await app.add('treatment', {
    company: 'Éxample Pest',
    products: [{ ...gel, brand: 'New brand' }],
  });
  await app.add('contract', { company: 'Sample Termite' });
  await app.add('treatment', { notes: 'An example' });

  const { db } = app.storage;
  expect(await suggestNames(db, 'company', '')).toEqual(['Sample Termite', 'Éxample Pest']);
  expect(await suggestNames(db, 'company', 'exam')).toEqual(['Éxample Pest']);
  expect(await suggestNames(db, 'technician', '')).toEqual([]);
  expect(await suggestProducts(db, 'gel')).toMatchObject([
    { product: 'Sample Gel', brand: 'New brand' },
  ]);
});
