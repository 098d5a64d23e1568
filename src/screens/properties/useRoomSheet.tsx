import { saveRoom } from '../../actions/rooms';
import { roomSchema, type Room } from '../../domain/room';
import { useSession } from '../../stores/useSession';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { SheetBody } from '../../ui/sheets/SheetBody';
import { useSheets } from '../../ui/sheets/useSheets';
import { useSchemaForm } from '../shared/useSchemaForm';

interface Props {
  room: Pick<Room, 'id' | 'propertyId' | 'name'>;
  onSaved: () => void;
}

function RoomForm({ room, onSaved }: Props) {
  const { context } = useSession();
  const { form, submit } = useSchemaForm({
    schema: roomSchema,
    initial: { name: room.name },
    save: ({ name }) => saveRoom(context, { ...room, name }),
    onSaved,
  });
  return (
    <SheetBody>
      <TextField
        control={form.control}
        name="name"
        label="Room name"
        autoFocus
        onSubmitEditing={submit}
      />
      <Button label="Save" onPress={submit} />
    </SheetBody>
  );
}

/** Renames `existing`, or adds a room. Gives the room's id once it is saved. */
export function useRoomSheet(propertyId: string) {
  const { device, toasts } = useSession().platform;
  const sheets = useSheets();
  return async (existing?: Room) => {
    const room = existing ?? { id: device.newId(), propertyId, name: '' };
    const savedId = await sheets.show<string>(existing ? 'Rename room' : 'Add room', close => (
      <RoomForm room={room} onSaved={() => close(room.id)} />
    ));
    if (savedId) toasts.show('Room saved', 'done');
    return savedId;
  };
}
