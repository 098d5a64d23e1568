import type { Invalid, LimitReached, Saved } from '../../../actions/changeData';
import { saveRecord, type SaveRequest } from '../../../actions/saveRecord';
import type { NamedRecord } from '../../../domain/records';
import { useSession } from '../../../stores/useSession';
import { useSheets } from '../../../ui/sheets/useSheets';

/** Saves a record, putting to the user whatever the save needs to ask. */
export function useSaveAsking() {
  const { context, settings } = useSession();
  const sheets = useSheets();

  const confirmPlanned = () =>
    sheets.confirm({
      title: 'Is this a planned treatment?',
      message:
        'Its date is in the future. It will be marked planned until you confirm that it was done.',
      confirmLabel: 'Save as planned',
      cancelLabel: 'Change the date',
    });

  const askToSupersede = (earlier: NamedRecord[]) => {
    const lines = earlier.map(
      record =>
        `${record.pestType} in ${record.roomNames.join(', ')} on ${settings.format.day(record.date)}`,
    );
    const reminders = earlier.length === 1 ? 'reminder' : 'reminders';
    return sheets.ask<string[]>({
      title: `Close the earlier ${reminders}?`,
      message: `This repeats what you logged before:\n${lines.join('\n')}`,
      answers: [
        { label: `Close the old ${reminders}`, value: earlier.map(record => record.id) },
        { label: `Keep the old ${reminders}`, value: [], variant: 'plain' },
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
      const supersedes = await askToSupersede(outcome.earlier);
      return supersedes && save({ ...request, supersedes });
    }
    return outcome;
  };
}
