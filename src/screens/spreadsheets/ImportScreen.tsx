import { useState } from 'react';
import type { ImportPreview, Spreadsheet } from '../../actions/importSpreadsheet';
import type { ImportChoices } from '../../domain/importing/choices';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { ChooseFileStep } from './ChooseFileStep';
import { DoneStep } from './DoneStep';
import { MatchStep } from './match/MatchStep';
import { PreviewStep } from './preview/PreviewStep';

interface Draft {
  file: Spreadsheet;
  choices: ImportChoices;
}

type Step =
  | { name: 'choose' }
  | ({ name: 'match' } & Draft)
  | ({ name: 'preview'; preview: ImportPreview } & Draft)
  | { name: 'done'; preview: ImportPreview };

export function ImportScreen() {
  const [step, setStep] = useState<Step>({ name: 'choose' });
  useLeaveGuard(step.name === 'match' || step.name === 'preview');

  if (step.name === 'choose') {
    return (
      <ChooseFileStep onOpened={(file, choices) => setStep({ name: 'match', file, choices })} />
    );
  }
  if (step.name === 'done') return <DoneStep preview={step.preview} />;

  const { file, choices } = step;
  // The choices change together with their preview, so that what is shown is what gets imported.
  const showPreview = (preview: ImportPreview, previewed: ImportChoices) =>
    setStep({ name: 'preview', file, choices: previewed, preview });
  return step.name === 'match' ? (
    <MatchStep
      file={file}
      initial={choices}
      onPreview={showPreview}
      onChangeFile={() => setStep({ name: 'choose' })}
    />
  ) : (
    <PreviewStep
      file={file}
      choices={choices}
      preview={step.preview}
      onPreview={showPreview}
      onChangeColumns={() => setStep({ name: 'match', file, choices })}
      onImported={() => setStep({ name: 'done', preview: step.preview })}
    />
  );
}
