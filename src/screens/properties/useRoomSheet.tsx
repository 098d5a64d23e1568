import { saveRoom } from '../../actions/rooms';
import { roomSchema, type Room } from '../../domain/room';
import { useStores } from '../../stores/useStores';
import { useSheets } from '../../ui/sheets/useSheets';
import { NameForm } from '../shared/NameForm';

/** Renames `existing`, or adds a room. Gives the room's id once it is saved. */
export function useRoomSheet(propertyId: string) {
  const { context, platform } = useStores();
  const { device, toasts } = platform;
  const sheets = useSheets();
  return async (existing?: Room) => {
    const room = existing ?? { id: device.newId(), propertyId, name: '' };
    const savedId = await sheets.show<string>(existing ? 'Rename room' : 'Add room', close => (
      <NameForm
        label="Room name"
        submitLabel="Save"
        schema={roomSchema}
        initial={{ name: room.name }}
        save={({ name }) => saveRoom(context, { ...room, name })}
        onSaved={() => close(room.id)}
      />
    ));
    if (savedId) toasts.show('Room saved', 'done');
    return savedId;
  };
}
