import { useState } from 'react';
import type { Spreadsheet } from '../../../actions/importSpreadsheet';
import {
  importedFields,
  missingFields,
  withType,
  type ImportChoices,
  type TableChoices,
} from '../../../domain/importing/choices';
import { IMPORTED_TYPES } from '../../../domain/importing/fields';
import { counted, joined } from '../../../domain/text';
import { Button } from '../../../ui/Button';
import { RowGroup, Section } from '../../../ui/Card';
import { ChipChoice } from '../../../ui/ChipChoice';
import { FilterChip } from '../../../ui/FilterChip';
import { Inline } from '../../../ui/layout';
import { SwitchRow } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { JobProgress } from '../../shared/JobProgress';
import { StepHeading } from '../StepHeading';
import { usePreviewJob, type OnPreview } from '../usePreviewJob';
import { ColumnMatches } from './ColumnMatches';
import { CurrencyRow } from './CurrencyRow';
import { GivenValues } from './GivenValues';

interface Props {
  file: Spreadsheet;
  initial: ImportChoices;
  onPreview: OnPreview;
  onChangeFile: () => void;
}

function tableOptions({ tables }: Spreadsheet, choices: ImportChoices) {
  return tables.map(({ name, header, rows }, value) => {
    const sharesItsSheet = tables.filter(other => other.name === name).length > 1;
    return {
      value,
      label: joined([name, sharesItsSheet && `From line ${header?.line ?? 1}`]),
      detail: joined([
        counted(rows.length, 'row'),
        !choices.tables[value]?.included && 'Not imported',
      ]),
    };
  });
}

export function MatchStep({ file, initial, onPreview, onChangeFile }: Props) {
  const [choices, setChoices] = useState(initial);
  const [shown, setShown] = useState(
    Math.max(
      0,
      initial.tables.findIndex(table => table.included),
    ),
  );
  const [hasTried, setHasTried] = useState(false);
  const reading = usePreviewJob(file, onPreview);
  const [table, match] = [file.tables[shown], choices.tables[shown]];
  if (!table || !match) throw new Error('The file has no such table.');

  const change = (changed: TableChoices) =>
    setChoices({
      ...choices,
      tables: choices.tables.map(each => (each === match ? changed : each)),
    });
  const preview = () => {
    const unready = choices.tables.findIndex(each => missingFields(each).length > 0);
    if (unready < 0) return reading.run(choices);
    setShown(unready);
    setHasTried(true);
  };
  const [missing] = hasTried ? missingFields(match) : [];
  const footer = reading.busy ? (
    <JobProgress label="Reading the rows" {...reading} />
  ) : (
    <>
      {missing && (
        <Text role="alert" variant="secondary" color="danger">
          {table.name || 'This file'} needs a {missing}. Match a column to it
          {missing === 'date' ? '.' : ', or choose one for all rows.'}
        </Text>
      )}
      <Button label="Preview" onPress={preview} />
    </>
  );

  return (
    <Screen footer={footer}>
      <StepHeading
        title="Match columns"
        message={file.name}
        back={{ label: 'Change file', onPress: onChangeFile }}
      />
      {file.tables.length > 1 && (
        <Section title={`Table ${shown + 1} of ${file.tables.length}`}>
          <Inline>
            <FilterChip
              title="Table"
              options={tableOptions(file, choices)}
              value={shown}
              onChange={setShown}
            />
          </Inline>
          <RowGroup>
            <SwitchRow
              label="Import this table"
              value={match.included}
              onChange={included => change({ ...match, included })}
            />
          </RowGroup>
        </Section>
      )}
      {match.included && (
        <>
          {!match.fields.includes('type') && (
            <Section title="These rows are">
              <ChipChoice
                label="These rows are"
                options={IMPORTED_TYPES}
                value={match.type}
                onChange={type => change(withType(match, type))}
              />
            </Section>
          )}
          <GivenValues table={table} match={match} onChange={change} />
          <ColumnMatches table={table} match={match} onChange={change} />
          {importedFields(match).includes('cost') && (
            <CurrencyRow
              value={choices.currency}
              onChange={currency => setChoices({ ...choices, currency })}
            />
          )}
        </>
      )}
    </Screen>
  );
}
