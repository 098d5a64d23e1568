import Columns3 from 'lucide-react-native/icons/columns-3';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileInput from 'lucide-react-native/icons/file-input';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { pickSpreadsheet, type Spreadsheet } from '../../actions/importSpreadsheet';
import type { ImportChoices } from '../../domain/importing/choices';
import { formatCount } from '../../domain/text';
import { IMPORT_LIMITS } from '../../formats/spreadsheet/limits';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { JobProgress } from '../shared/JobProgress';
import { useJob } from '../shared/useJob';

interface Props {
  onOpened: (file: Spreadsheet, choices: ImportChoices) => void;
}

export function ChooseFileStep({ onOpened }: Props) {
  const { context } = useStores();
  const [refusal, setRefusal] = useState<string>();
  const opening = useJob('Not opened', async job => {
    setRefusal(undefined);
    const picked = await pickSpreadsheet(context, job);
    if (picked.status === 'unreadable') setRefusal(picked.message);
    if (picked.status === 'opened') onOpened(picked.file, picked.choices);
  });
  const { rows, megabytes } = IMPORT_LIMITS;
  return (
    <Screen
      footer={
        opening.busy ? (
          <JobProgress label="Opening the file" {...opening} />
        ) : (
          <Button label="Choose file" onPress={opening.run} />
        )
      }
    >
      {refusal && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title="That file cannot be read"
          message={refusal}
        />
      )}
      <EmptyState
        icon={FileInput}
        title="Bring in your history"
        message={`Treatments and sightings from a CSV, TSV or .xlsx file of up to ${formatCount(rows)} rows and ${megabytes} MB.`}
      />
      <RowGroup>
        <Row
          icon={Columns3}
          label="Your own columns"
          detail="Names such as Date, Property, Room and Pest are matched for you."
        />
        <Row
          icon={ListChecks}
          label="A preview first"
          detail="See every record, and any row that cannot be read."
        />
        <Row
          icon={CopyCheck}
          label="Nothing twice"
          detail="Import a file again, and only its new rows are added."
        />
      </RowGroup>
    </Screen>
  );
}
