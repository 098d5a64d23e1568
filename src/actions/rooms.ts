import { countRecordsByRoom, insertRooms, listRooms, removeRoom, renameRoom } from '../db/rooms';
import { validate } from '../domain/fields';
import { roomSchema, type Room } from '../domain/room';
import { fold } from '../domain/text';
import { changeData, type Invalid, type Saved } from './changeData';
import type { Context } from './context';

/** Adds a custom room, or renames the room if `id` exists. */
export async function saveRoom(
  context: Context,
  { id, propertyId, name: typedName }: Pick<Room, 'id' | 'propertyId' | 'name'>,
): Promise<Saved | Invalid> {
  const content = validate(roomSchema, { name: typedName });
  if (!content.ok) return { status: 'invalid', errors: content.errors };
  const { name } = content.value;
  return changeData(context, async (tx): Promise<Saved | Invalid> => {
    const rooms = await listRooms(tx, propertyId);
    if (rooms.some(room => room.id !== id && fold(room.name) === fold(name))) {
      return {
        status: 'invalid',
        errors: { name: 'This property already has a room of that name.' },
      };
    }
    if (rooms.some(room => room.id === id)) {
      await renameRoom(tx, id, name);
    } else {
      const sortOrder = (rooms.at(-1)?.sortOrder ?? -1) + 1;
      await insertRooms(tx, [{ id, propertyId, name, isDefault: false, sortOrder }]);
    }
    return { status: 'saved' };
  });
}

export function deleteRoom(context: Context, room: Room): Promise<'deleted' | 'hasRecords'> {
  return changeData(context, async tx => {
    if ((await countRecordsByRoom(tx, room.propertyId)).has(room.id)) return 'hasRecords';
    await removeRoom(tx, room.id);
    return 'deleted';
  });
}
