import { observer } from 'mobx-react-lite';
import type { Formatter } from '../../domain/formatter';
import { KINDS, type NamedRecord } from '../../domain/records';
import { statusLabel } from '../../domain/status';
import { joined } from '../../domain/text';
import { useStores } from '../../stores/useStores';
import { RowFrame, RowLine } from '../../ui/Row';
import { Hint, Text } from '../../ui/Text';
import { useStackNavigation } from '../navigation/routes';
import { Thumbnail } from '../photos/PhotoImage';
import { KindTile } from './KindTile';
import { StatusBadges } from './StatusBadges';

const LEADING_SIZE = 40;

function describeRooms(names: string[]): string {
  return names.length > 2 ? `${names[0]} and ${names.length - 1} more` : names.join(', ');
}

function describeWhen(record: NamedRecord, asReminder: boolean, format: Formatter): string {
  if (record.type === 'contract') return `until ${format.day(record.expiryDate)}`;
  if (asReminder && record.nextDueDate) return `due ${format.day(record.nextDueDate)}`;
  return format.day(record.date);
}

interface Props {
  record: NamedRecord;
  /** For lists that span properties. */
  withProperty?: boolean;
  /** Shows the due date in place of the record's own. */
  asReminder?: boolean;
}

export const RecordRow = observer(function RecordRow({
  record,
  withProperty,
  asReminder = false,
}: Props) {
  const { clock, settings, properties } = useStores();
  const navigation = useStackNavigation();
  const kind = KINDS[record.type];
  const status = statusLabel(record, clock.today);
  const hasLapsed = status?.tone === 'danger';
  const [photo] = record.photos;
  const rooms = describeRooms(record.roomNames);
  const details = joined([
    withProperty && properties.all.length > 1 && record.propertyName,
    rooms,
    !(asReminder && rooms) && kind.summary(record),
  ]);

  return (
    <RowFrame
      onPress={() => navigation.navigate('Record', { recordId: record.id }, { pop: true })}
      leading={
        photo && !asReminder ? (
          <Thumbnail photo={photo} size={LEADING_SIZE} />
        ) : (
          <KindTile type={record.type} hasLapsed={hasLapsed} size={LEADING_SIZE} />
        )
      }
    >
      <RowLine>
        <Text variant="strong" color={hasLapsed ? 'danger' : 'text'} numberOfLines={2}>
          {kind.title(record)}
        </Text>
        <StatusBadges planned={record.planned} status={status} />
      </RowLine>
      <Hint numberOfLines={1}>{details}</Hint>
      <Text variant="caption" color="muted">
        {joined([kind.label, describeWhen(record, asReminder, settings.format)])}
      </Text>
    </RowFrame>
  );
});
