import { deleteProperty, saveProperty } from '../../src/actions/properties';
import { deleteRoom, saveRoom } from '../../src/actions/rooms';
import { listProperties } from '../../src/db/properties';
import { listRooms } from '../../src/db/rooms';
import { propertyForm } from '../../src/domain/property';
import { DEFAULT_ROOMS } from '../../src/domain/room';
import { startApp } from '../support/testApp';

let app, propertyId;
beforeEach(async () => {
  app = await startApp();
  propertyId = await app.addProperty();
});

const rooms = () => listRooms(app.storage.db, propertyId);
const namesOf = async items => (await items).map(item => item.name);

test.each([
  ['  ', 'Enter a name.'],
  ['x'.repeat(61), 'Name can have at most 60 characters.'],
])('the name %j is refused', async (name, message) => {
  expect(await saveProperty(app, 'new', { ...propertyForm(), name })).toEqual({
    status: 'invalid',
    errors: { name: message },
  });
});

test('a property gets the default rooms once, and an edit keeps its records', async () => {
  await app.add('treatment');
  await saveProperty(app, propertyId, { ...propertyForm(), name: 'Renamed' });
  expect(await namesOf(rooms())).toEqual(DEFAULT_ROOMS);
  expect(await app.records()).toMatchObject([{ propertyName: 'Renamed' }]);
});

test('properties are listed as a person would sort them', async () => {
  for (const name of ['Unit 10', 'unit 2', 'Étage']) await app.addProperty(name);
  expect(await namesOf(listProperties(app.storage.db))).toEqual([
    'Étage',
    'Sample house',
    'unit 2',
    'Unit 10',
  ]);
});

test('deleting a property takes its rooms, records and photos, and no others', async () => {
  const first = await app.add('treatment', { photos: await app.pick('gone') });
  await app.add('treatment', {}, { supersedes: [first.id] });
  await app.addProperty('Sample cabin');
  const kept = await app.add('sighting', { photos: await app.pick('kept') });

  await deleteProperty(app, propertyId);
  expect([await rooms(), await app.records()]).toEqual([[], [kept]]);
  const { id } = kept.photos[0];
  expect(await app.photoFiles()).toEqual([`${id}.jpg`, `${id}.small.jpg`]);
});

test('rooms can be added and renamed, but not to a name in use', async () => {
  const { id } = await app.add('treatment');
  const [kitchen] = await rooms();
  await saveRoom(app, { id: 'shed', propertyId, name: ' Shed ' });
  await saveRoom(app, { ...kitchen, name: 'Galley' });
  expect(await saveRoom(app, { ...kitchen, name: 'SHED' })).toMatchObject({ status: 'invalid' });
  expect(await namesOf(rooms())).toEqual(['Galley', ...DEFAULT_ROOMS.slice(1), 'Shed']);
  expect((await app.record(id)).roomNames).toEqual(['Galley']);
});

test('only a room without records can be deleted', async () => {
  await app.add('sighting', { rooms: ['Kitchen'] });
  const [kitchen, bathroom] = await rooms();
  expect([await deleteRoom(app, kitchen), await deleteRoom(app, bathroom)]).toEqual([
    'hasRecords',
    'deleted',
  ]);
  expect((await namesOf(rooms())).slice(0, 2)).toEqual(['Kitchen', 'Bedroom']);
});
