import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { confirmDone, deleteRecord, resumeReminder, stopReminder } from '../../../actions/records';
import { listPredecessors } from '../../../db/records';
import { KINDS, type NamedRecord } from '../../../domain/records';
import { hasOpenReminder } from '../../../domain/status';
import { counted, joined } from '../../../domain/text';
import { useStores } from '../../../stores/useStores';
import type { ActionRowProps } from '../../../ui/Row';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useCalendarSheet } from '../../calendar/useCalendarSheet';
import { useStackNavigation } from '../../navigation/routes';
import { useUpgradeSheet } from '../../premium/useUpgradeSheet';
import { useAction } from '../../shared/useAction';
import { useOpenForm } from '../form/useOpenForm';
import { useKindActions, type RecordActions } from './useKindActions';

/** What can be done with a record in its present state. */
export function useRecordActions(record: NamedRecord): RecordActions {
  const { context, platform } = useStores();
  const navigation = useStackNavigation();
  const sheets = useSheets();
  const openForm = useOpenForm();
  const showUpgradeSheet = useUpgradeSheet();
  const showCalendarSheet = useCalendarSheet();
  const ofKind = useKindActions(record);
  const { label, reminder } = KINDS[record.type];

  const amend = useAction(
    'Not saved',
    async (change: typeof stopReminder, id: string = record.id) => {
      const outcome = await change(context, id);
      if (outcome.status === 'limitReached') await showUpgradeSheet(outcome.limit);
      else platform.toasts.show(`${label} updated`, 'done');
    },
  );

  const remove = useAction('Not deleted', async () => {
    const earlier = await listPredecessors(context.storage.db, record.id);
    const consequences = [
      record.photos.length > 0 && `Its ${counted(record.photos.length, 'photo')} will go with it.`,
      earlier.length > 0 && !record.supersededById && 'The reminder before it will open again.',
      'This cannot be undone.',
    ];
    const what = `this ${label.toLowerCase()}`;
    if (!(await sheets.confirmDelete(what, joined(consequences, ' ')))) return;
    await deleteRecord(context, record.id);
    navigation.goBack();
    platform.toasts.show(`${label} deleted`, 'done');
  });

  function mainAction(): ActionRowProps | undefined {
    const plannedId = record.planned ? record.id : record.plannedSuccessorId;
    if (plannedId) {
      const onPress = () => amend.run(confirmDone, plannedId);
      return {
        label: record.planned ? 'Mark done' : 'Mark the planned one done',
        icon: Check,
        onPress,
      };
    }
    if (!reminder || record.supersededById) return ofKind.main;
    return {
      label: reminder.followUpLabel,
      icon: RotateCw,
      onPress: () => openForm.followUp(record),
    };
  }

  function reminderActions(): ActionRowProps[] {
    if (!reminder || !record.nextDueDate || record.supersededById) return [];
    if (!hasOpenReminder(record)) {
      return [
        { label: reminder.resumeLabel, icon: Bell, onPress: () => amend.run(resumeReminder) },
      ];
    }
    return [
      { label: 'Add to calendar', icon: CalendarPlus, onPress: () => showCalendarSheet(record.id) },
      { label: reminder.stopLabel, icon: BellOff, onPress: () => amend.run(stopReminder) },
    ];
  }

  return {
    main: mainAction(),
    others: [
      ...ofKind.others,
      ...reminderActions(),
      { label: 'Delete', icon: Trash, destructive: true, onPress: remove.run },
    ],
  };
}
