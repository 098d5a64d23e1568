import Copy from 'lucide-react-native/icons/copy';
import Phone from 'lucide-react-native/icons/phone';
import Reply from 'lucide-react-native/icons/reply';
import { listRooms } from '../../../db/rooms';
import type { NamedRecord } from '../../../domain/records';
import { fold } from '../../../domain/text';
import { useStores } from '../../../stores/useStores';
import type { ActionRowProps } from '../../../ui/Row';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useAction } from '../../shared/useAction';
import { useOpenForm } from '../form/useOpenForm';
import { KIND_LOOKS } from '../kindLooks';

export interface RecordActions {
  main?: ActionRowProps;
  others: ActionRowProps[];
}

/** The actions that only one kind of record has. */
export function useKindActions(record: NamedRecord): RecordActions {
  const { context, platform, properties, clock } = useStores();
  const sheets = useSheets();
  const openForm = useOpenForm();
  const call = useAction('The call did not start', (phone: string) => context.device.call(phone));

  const copy = useAction('Not copied', async (treatment: NamedRecord<'treatment'>) => {
    const target = await sheets.choose({
      title: 'Copy to',
      options: properties.options.filter(option => option.value !== treatment.propertyId),
    });
    if (!target) return;
    const rooms = await listRooms(context.storage.db, target.value);
    const idOf = (name: string) => rooms.find(room => fold(room.name) === fold(name))?.id;
    const roomIds = treatment.roomNames.flatMap(name => idOf(name) ?? []);
    openForm.copy(treatment, { propertyId: target.value, roomIds });
    const missing = treatment.roomNames.filter(name => !idOf(name)).join(', ');
    if (missing)
      platform.toasts.show(`Check the rooms: ${target.label} has no ${missing}`, 'error');
  });

  if (record.type === 'treatment' && properties.all.length > 1) {
    return {
      others: [{ label: 'Copy to another property', icon: Copy, onPress: () => copy.run(record) }],
    };
  }
  if (record.type === 'contract' && record.phone) {
    const { phone } = record;
    return { others: [{ label: `Call ${phone}`, icon: Phone, onPress: () => call.run(phone) }] };
  }
  if (record.type === 'sighting') {
    const { propertyId, roomIds, pestType } = record;
    const onPress = () => openForm.add('notice', propertyId, { roomIds, pestType });
    return { main: { label: 'Log a notice', icon: KIND_LOOKS.notice.icon, onPress }, others: [] };
  }
  if (record.type === 'notice' && !record.replyDate) {
    const onPress = () => openForm.edit({ ...record, replyDate: clock.today });
    return { main: { label: 'Add reply', icon: Reply, onPress }, others: [] };
  }
  return { others: [] };
}
