import Check from 'lucide-react-native/icons/check';
import Sheet from 'lucide-react-native/icons/sheet';
import { useState } from 'react';
import { View } from 'react-native';
import { exportCsv, type CsvRequest } from '../../actions/exportCsv';
import { countRecords } from '../../db/records';
import { KINDS, RECORD_TYPES, type RecordType } from '../../domain/records';
import { counted } from '../../domain/text';
import type { OutgoingFile } from '../../ports/documents';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon, IconTile } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { RowFrame } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import type { ScreenProps } from '../navigation/routes';
import { KIND_LOOKS } from '../records/kindLooks';
import { JobProgress } from '../shared/JobProgress';
import { PropertyChip } from '../shared/PropertyChip';
import { ShareButtons } from '../shared/ShareButtons';
import { useJob } from '../shared/useJob';

export function ExportScreen({ route }: ScreenProps<'SpreadsheetExport'>) {
  const { context } = useStores();
  const [propertyId, setPropertyId] = useState(route.params.propertyId);
  const [chosenType, setChosenType] = useState<RecordType>();
  const [made, setMade] = useState<CsvRequest & { file: OutgoingFile }>();
  const counts = useLiveQuery(db => countRecords(db, { propertyId }), [propertyId]);
  const exporting = useJob('Not exported', async (job, request: CsvRequest) =>
    setMade({ ...request, file: await exportCsv(context, request, job) }),
  );

  const types = RECORD_TYPES.filter(each => counts?.[each]);
  const type = types.find(each => each === chosenType) ?? types[0];

  function footer() {
    if (!type) return null;
    if (exporting.busy) return <JobProgress label="Writing the file" {...exporting} />;
    if (made?.type !== type || made.propertyId !== propertyId) {
      return <Button label="Create CSV" onPress={() => exporting.run({ type, propertyId })} />;
    }
    return (
      <>
        <Hint centered aria-live="polite">
          {made.file.path.split('/').at(-1)} is ready.
        </Hint>
        <ShareButtons file={made.file} />
      </>
    );
  }

  return (
    <Screen footer={footer()}>
      <Inline>
        <PropertyChip value={propertyId} onChange={setPropertyId} />
      </Inline>
      {counts && !type && (
        <EmptyState
          icon={Sheet}
          title="Nothing to export"
          message="Log a record first, or choose another property."
        />
      )}
      {type && (
        <Section title="Records to export">
          <View role="radiogroup" aria-label="Records to export">
            <RowGroup>
              {types.map(each => (
                <RowFrame
                  key={each}
                  role="radio"
                  aria-checked={each === type}
                  onPress={() => setChosenType(each)}
                  leading={<IconTile glyph={KIND_LOOKS[each].icon} />}
                  trailing={each === type && <Icon glyph={Check} color="accent" />}
                >
                  <Text>{KINDS[each].plural}</Text>
                  <Hint>{counted(counts?.[each] ?? 0, 'record')}</Hint>
                </RowFrame>
              ))}
            </RowGroup>
          </View>
          <Hint>
            One row per record, for Excel, Numbers or Google Sheets. Photos are not included: a
            backup keeps those.
          </Hint>
        </Section>
      )}
    </Screen>
  );
}
