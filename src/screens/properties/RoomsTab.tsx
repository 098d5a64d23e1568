import DoorOpen from 'lucide-react-native/icons/door-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { deleteRoom } from '../../actions/rooms';
import { countRecordsByRoom, listRooms } from '../../db/rooms';
import type { Room } from '../../domain/room';
import { counted } from '../../domain/text';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { Row } from '../../ui/Row';
import { useSheets } from '../../ui/sheets/useSheets';
import { useAction } from '../shared/useAction';
import { useRoomSheet } from './useRoomSheet';

type CountedRoom = Room & { records: number };

export function RoomsTab({ propertyId }: { propertyId: string }) {
  const { context, platform } = useStores();
  const sheets = useSheets();
  const showRoomSheet = useRoomSheet(propertyId);
  const rooms = useLiveQuery(
    async db => {
      const counts = await countRecordsByRoom(db, propertyId);
      const all = await listRooms(db, propertyId);
      return all.map(room => ({ ...room, records: counts.get(room.id) ?? 0 }));
    },
    [propertyId],
  );

  const remove = useAction('Not deleted', async (room: CountedRoom) => {
    if (room.records === 0) {
      if (!(await sheets.confirmDelete(room.name, 'No record uses this room.'))) return;
      const outcome = await deleteRoom(context, room);
      if (outcome === 'deleted') return platform.toasts.show('Room deleted', 'done');
    }
    await sheets.ask({
      title: `${room.name} cannot be deleted`,
      message: 'This room has records. Move them to another room or delete them first.',
      answers: [{ label: 'OK', value: true }],
    });
  });

  const showMenu = (room: CountedRoom) =>
    sheets.menu(room.name, [
      { label: 'Rename', icon: Pencil, value: () => void showRoomSheet(room) },
      { label: 'Delete', icon: Trash, destructive: true, value: () => remove.run(room) },
    ]);

  return (
    <GroupedList
      items={rooms}
      header={
        <Button
          label="Add room"
          icon={Plus}
          variant="secondary"
          onPress={() => void showRoomSheet()}
        />
      }
      renderRow={room => (
        <Row
          label={room.name}
          value={room.records > 0 ? counted(room.records, 'record') : undefined}
          onPress={() => showMenu(room)}
        />
      )}
      empty={
        <EmptyState icon={DoorOpen} title="No rooms" message="Add a room to log records in." />
      }
    />
  );
}
