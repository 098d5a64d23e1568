import type { Invalid, LimitReached, Saved } from '../../../actions/changeData';
import type { SeriesLinks, SeriesQuestion } from '../../../actions/placeInSeries';
import { saveRecord, type SaveRequest } from '../../../actions/saveRecord';
import { useStores } from '../../../stores/useStores';
import { useSheets } from '../../../ui/sheets/useSheets';
import { seriesQuestionText } from './seriesQuestionText';

/** Saves a record, putting to the user whatever the save needs to ask. */
export function useSaveAsking() {
  const { context, settings } = useStores();
  const sheets = useSheets();

  const confirmPlanned = () =>
    sheets.confirm({
      title: 'Is this a planned treatment?',
      message:
        'Its date is in the future. It will be marked planned until you confirm that it was done.',
      confirmLabel: 'Save as planned',
      cancelLabel: 'Change the date',
    });

  const askToSupersede = (question: SeriesQuestion) => {
    const { yes, no, ...text } = seriesQuestionText(question, settings.format);
    const supersedes = question.earlier.map(record => record.id);
    return sheets.ask<SeriesLinks>({
      ...text,
      answers: [
        { label: yes, value: { supersedes, supersededById: question.later?.id } },
        { label: no, value: { supersedes: [] }, variant: 'plain' },
      ],
    });
  };

  return async function save(
    request: SaveRequest,
  ): Promise<Saved | Invalid | LimitReached | undefined> {
    const outcome = await saveRecord(context, request);
    if (outcome.status === 'askIfPlanned') {
      return (await confirmPlanned()) ? save({ ...request, plannedConfirmed: true }) : undefined;
    }
    if (outcome.status === 'askToSupersede') {
      const links = await askToSupersede(outcome);
      return links && save({ ...request, ...links });
    }
    return outcome;
  };
}
