import {
  previewImport,
  type ImportPreview,
  type Spreadsheet,
} from '../../actions/importSpreadsheet';
import type { ImportChoices } from '../../domain/importing/choices';
import { useStores } from '../../stores/useStores';
import { useJob } from '../shared/useJob';

export type OnPreview = (preview: ImportPreview, choices: ImportChoices) => void;

export function usePreviewJob(file: Spreadsheet, onPreview: OnPreview) {
  const { context } = useStores();
  return useJob('Not read', async (job, choices: ImportChoices) =>
    onPreview(await previewImport(context, file, choices, job), choices),
  );
}
