import { useMemo, useState } from 'react';
import {
  commitImport,
  type ImportPreview,
  type Spreadsheet,
} from '../../../actions/importSpreadsheet';
import type { ImportChoices } from '../../../domain/importing/choices';
import { counted, formatCount } from '../../../domain/text';
import { useStores } from '../../../stores/useStores';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { SwitchRow } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { TabStrip } from '../../../ui/TabStrip';
import { Hint } from '../../../ui/Text';
import { useUpgradeSheet } from '../../premium/useUpgradeSheet';
import { JobProgress } from '../../shared/JobProgress';
import { useJob } from '../../shared/useJob';
import { StepHeading } from '../StepHeading';
import { usePreviewJob, type OnPreview } from '../usePreviewJob';
import { messageItems, PreviewList } from './PreviewList';
import { PreviewSummary } from './PreviewSummary';
import { QuestionCard } from './QuestionCard';

interface Props {
  file: Spreadsheet;
  choices: ImportChoices;
  preview: ImportPreview;
  onPreview: OnPreview;
  onChangeColumns: () => void;
  onImported: () => void;
}

const WHEN_EMPTY = {
  records: 'This file adds no records.',
  problems: 'Every row can be read.',
  leftOut: 'No row or column is left out.',
};
type Tab = keyof typeof WHEN_EMPTY;

const listsOf = (preview: ImportPreview) => ({
  records: preview.records,
  problems: [
    ...messageItems('Cannot be imported', preview.problems),
    ...messageItems('Imported with a change', preview.changes),
  ],
  leftOut: [
    ...messageItems('', preview.leftOut),
    ...messageItems('Already in the app', preview.duplicates),
  ],
});

export function PreviewStep({
  file,
  choices,
  preview,
  onPreview,
  onChangeColumns,
  onImported,
}: Props) {
  const { context } = useStores();
  const showUpgradeSheet = useUpgradeSheet();
  const [chosenTab, setTab] = useState<Tab>();
  const lists = useMemo(() => listsOf(preview), [preview]);
  const reading = usePreviewJob(file, onPreview);
  const importing = useJob('Nothing was imported', async job => {
    const outcome = await commitImport(context, preview, job);
    if (outcome.status === 'saved') onImported();
    else void showUpgradeSheet(outcome.limit);
  });

  const { records, problems, questions } = preview;
  const isAsking = questions.some(({ topic }) => !choices.answers[topic]);
  const tab = chosenTab ?? (lists.problems.length > 0 ? 'problems' : 'records');
  const sizeOf = (list: Tab) => formatCount(lists[list].length);
  const change = (changes: Partial<ImportChoices>) => {
    if (!importing.busy) reading.run({ ...choices, ...changes });
  };

  function footer() {
    if (reading.busy) return <JobProgress label="Reading the rows" {...reading} />;
    if (importing.busy) return <JobProgress label="Importing" {...importing} />;
    if (isAsking) return <Hint centered>Answer above to see the records.</Hint>;
    if (records.length === 0) return <Hint centered>There is nothing new to import.</Hint>;
    return (
      <>
        {problems.length > 0 && (
          <Hint centered>{counted(problems.length, 'row')} will not be imported.</Hint>
        )}
        <Button label={`Import ${counted(records.length, 'record')}`} onPress={importing.run} />
      </>
    );
  }

  const header = (
    <>
      <StepHeading
        title="Preview"
        message="Nothing is saved until you import."
        back={{ label: 'Change columns', onPress: onChangeColumns }}
      />
      {questions.map(question => (
        <QuestionCard
          key={question.topic}
          question={question}
          answer={choices.answers[question.topic]}
          onAnswer={style => change({ answers: { ...choices.answers, [question.topic]: style } })}
        />
      ))}
      {!isAsking && (
        <>
          <PreviewSummary preview={preview} />
          <TabStrip<Tab>
            tabs={{
              records: `New (${sizeOf('records')})`,
              problems: `Problems (${sizeOf('problems')})`,
              leftOut: `Left out (${sizeOf('leftOut')})`,
            }}
            selected={tab}
            onSelect={setTab}
          />
          {tab === 'problems' && preview.hasUnread && (
            <RowGroup>
              <SwitchRow
                label="Keep unreadable values in notes"
                detail="Imports a row even if a cost, quantity, repeat, count or time cannot be read."
                value={choices.keepsUnreadInNotes}
                onChange={keepsUnreadInNotes => change({ keepsUnreadInNotes })}
              />
            </RowGroup>
          )}
        </>
      )}
    </>
  );

  return (
    <Screen scrolls={false} footer={footer()}>
      <PreviewList
        items={isAsking ? undefined : lists[tab]}
        header={header}
        whenEmpty={WHEN_EMPTY[tab]}
      />
    </Screen>
  );
}
