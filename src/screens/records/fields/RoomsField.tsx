import Plus from 'lucide-react-native/icons/plus';
import { useController, useWatch } from 'react-hook-form';
import { listRooms } from '../../../db/rooms';
import { useLiveQuery } from '../../../stores/useLiveQuery';
import { Chip } from '../../../ui/Chip';
import { Field } from '../../../ui/form/Field';
import { Inline } from '../../../ui/layout';
import { Hint } from '../../../ui/Text';
import { useRoomSheet } from '../../properties/useRoomSheet';

interface Form {
  propertyId: string;
  roomIds: string[];
}

export function RoomsField({ single = false }: { single?: boolean }) {
  const propertyId = useWatch<Form, 'propertyId'>({ name: 'propertyId' });
  const controller = useController<Form, 'roomIds'>({ name: 'roomIds' });
  const { value: chosen, onChange } = controller.field;
  const rooms = useLiveQuery(db => listRooms(db, propertyId), [propertyId]);
  const showRoomSheet = useRoomSheet(propertyId);

  const toggle = (id: string) => {
    if (single) return onChange([id]);
    onChange(chosen.includes(id) ? chosen.filter(other => other !== id) : [...chosen, id]);
  };
  const addRoom = () => void showRoomSheet().then(id => id && toggle(id));

  return (
    <Field controller={controller} label="Room" hint={single ? undefined : 'One or more'}>
      {propertyId ? (
        <Inline role="group" aria-label="Room">
          {rooms?.map(({ id, name }) => (
            <Chip
              key={id}
              role={single ? 'radio' : 'checkbox'}
              label={name}
              selected={chosen.includes(id)}
              onPress={() => toggle(id)}
            />
          ))}
          <Chip label="Add room" icon={Plus} onPress={addRoom} />
        </Inline>
      ) : (
        <Hint>Its rooms appear once you choose the property.</Hint>
      )}
    </Field>
  );
}
