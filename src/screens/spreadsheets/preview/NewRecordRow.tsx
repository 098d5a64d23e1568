import { observer } from 'mobx-react-lite';
import { ScrollView } from 'react-native';
import { KINDS, type NamedRecord } from '../../../domain/records';
import { statusLabel } from '../../../domain/status';
import { joined } from '../../../domain/text';
import { useStores } from '../../../stores/useStores';
import { RowFrame, RowLine } from '../../../ui/Row';
import { useSheets } from '../../../ui/sheets/useSheets';
import { Hint, Text } from '../../../ui/Text';
import { RecordFacts } from '../../records/detail/RecordFacts';
import { StatusBadges } from '../../records/StatusBadges';

/** A record that is not saved yet, so pressing it shows its fields in a sheet. */
export const NewRecordRow = observer(function NewRecordRow({ record }: { record: NamedRecord }) {
  const { clock, settings } = useStores();
  const { format } = settings;
  const sheets = useSheets();
  const kind = KINDS[record.type];
  const showFields = () =>
    void sheets.show(kind.title(record), () => (
      <ScrollView>
        <RecordFacts record={record} format={format} />
      </ScrollView>
    ));
  return (
    <RowFrame onPress={showFields}>
      <RowLine>
        <Text variant="strong">{kind.title(record)}</Text>
        <StatusBadges planned={record.planned} status={statusLabel(record, clock.today)} />
      </RowLine>
      <Hint numberOfLines={2}>
        {joined([record.propertyName, record.roomNames.join(', '), kind.summary(record)])}
      </Hint>
      <Text variant="caption" color="muted">
        {joined([format.day(record.date), record.cost && format.money(record.cost)])}
      </Text>
    </RowFrame>
  );
});
