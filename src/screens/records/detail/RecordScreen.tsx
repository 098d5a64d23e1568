import FileX from 'lucide-react-native/icons/file-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import { findRecord } from '../../../db/records';
import { KINDS, type NamedRecord } from '../../../domain/records';
import { useLiveQuery } from '../../../stores/useLiveQuery';
import { useStores } from '../../../stores/useStores';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { ActionRow } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useHeader } from '../../navigation/useHeader';
import { RecordPhotos } from '../../photos/RecordPhotos';
import { useOpenForm } from '../form/useOpenForm';
import { RecordFacts } from './RecordFacts';
import { RecordHeading } from './RecordHeading';
import { Predecessors, Successor } from './SeriesLinks';
import { useRecordActions } from './useRecordActions';

const RecordDetail = observer(function RecordDetail({ record }: { record: NamedRecord }) {
  const { clock, settings } = useStores();
  const openForm = useOpenForm();
  const { main, others } = useRecordActions(record);
  useHeader(KINDS[record.type].label, {
    label: 'Edit',
    icon: Pencil,
    onPress: () => openForm.edit(record),
  });
  return (
    <Screen footer={main && <Button {...main} />}>
      <RecordHeading record={record} today={clock.today} format={settings.format} />
      <Successor record={record} />
      <RecordPhotos record={record} />
      <RecordFacts record={record} format={settings.format} />
      <Predecessors record={record} />
      <RowGroup>
        {others.map(action => (
          <ActionRow key={action.label} {...action} />
        ))}
      </RowGroup>
    </Screen>
  );
});

export function RecordScreen({ route, navigation }: ScreenProps<'Record'>) {
  const { recordId } = route.params;
  const record = useLiveQuery(async db => (await findRecord(db, recordId)) ?? 'gone', [recordId]);
  if (!record) return <Screen />;
  if (record !== 'gone') return <RecordDetail record={record} />;
  return (
    <Screen>
      <EmptyState
        icon={FileX}
        tone="neutral"
        title="This record was deleted"
        message="Go back to see the records that remain."
      >
        <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
