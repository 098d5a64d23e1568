import { useState } from 'react';
import { listRooms } from '../../db/rooms';
import { describeProperty, type Property } from '../../domain/property';
import { KINDS, RECORD_TYPES, type RecordType } from '../../domain/records';
import { joined } from '../../domain/text';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { FilterChip, withAll } from '../../ui/FilterChip';
import { Inline } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { RecordList } from '../records/RecordList';
import { PestChip } from '../shared/PestChip';

const KIND_OPTIONS = RECORD_TYPES.map(type => ({ value: type, label: KINDS[type].plural }));

interface Props {
  property: Property;
  initialRoomId?: string;
}

export function TimelineTab({ property, initialRoomId }: Props) {
  const propertyId = property.id;
  const [type, setType] = useState<RecordType>();
  const [roomId, setRoomId] = useState(initialRoomId);
  const [pestType, setPestType] = useState<string>();
  const rooms = useLiveQuery(db => listRooms(db, propertyId), [propertyId]) ?? [];
  const roomOptions = rooms.map(room => ({ value: room.id, label: room.name }));

  return (
    <RecordList {...{ propertyId, type, roomId, pestType }}>
      <Hint numberOfLines={5}>{joined([describeProperty(property), property.notes], '\n')}</Hint>
      <Inline>
        <FilterChip
          title="Kind"
          options={withAll('All kinds', KIND_OPTIONS)}
          value={type}
          onChange={setType}
        />
        <FilterChip
          title="Room"
          options={withAll('All rooms', roomOptions)}
          value={roomId}
          onChange={setRoomId}
        />
        <PestChip propertyId={propertyId} value={pestType} onChange={setPestType} />
      </Inline>
    </RecordList>
  );
}
