import { StyleSheet, View } from 'react-native';
import type { Day } from '../../../domain/day';
import type { Formatter } from '../../../domain/formatter';
import { KINDS, type NamedRecord } from '../../../domain/records';
import { hasOpenReminder, statusLabel } from '../../../domain/status';
import { Card } from '../../../ui/Card';
import { RowLine } from '../../../ui/Row';
import { Hint, Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { KindTile } from '../KindTile';
import { StatusBadges } from '../StatusBadges';

interface Props {
  record: NamedRecord;
  today: Day;
  format: Formatter;
}

function describeDueDate(record: NamedRecord, format: Formatter): string | null {
  if (!record.nextDueDate) return null;
  if (record.stoppedOn) return `Since ${format.day(record.stoppedOn)}`;
  const day = format.day(record.nextDueDate);
  if (record.type === 'contract') return `Until ${day}`;
  return hasOpenReminder(record) ? `Next due ${day}` : `Was due ${day}`;
}

export function RecordHeading({ record, today, format }: Props) {
  const status = statusLabel(record, today);
  const hasLapsed = status?.tone === 'danger';
  const dueDate = describeDueDate(record, format);
  return (
    <Card>
      <View style={styles.top}>
        <KindTile type={record.type} hasLapsed={hasLapsed} size={52} />
        <View style={styles.names}>
          <Text role="heading" aria-level={2} variant="title">
            {KINDS[record.type].title(record)}
          </Text>
          <Hint>{record.propertyName}</Hint>
        </View>
      </View>
      {(status !== null || record.planned) && (
        <RowLine>
          <StatusBadges planned={record.planned} status={status} />
          {dueDate && (
            <Text variant="label" color={hasLapsed ? 'danger' : 'text'}>
              {dueDate}
            </Text>
          )}
        </RowLine>
      )}
      {record.planned && (
        <Hint>Mark it done once it has been. If the day moves, edit the date.</Hint>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
});
