import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { findProperty } from '../../db/properties';
import { KINDS, RECORD_TYPES, type RecordType } from '../../domain/records';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { FloatingButton } from '../../ui/FloatingButton';
import { Screen } from '../../ui/Screen';
import { useSheets } from '../../ui/sheets/useSheets';
import { TabStrip } from '../../ui/TabStrip';
import type { ScreenProps } from '../navigation/routes';
import { useHeader } from '../navigation/useHeader';
import { useOpenForm } from '../records/form/useOpenForm';
import { KIND_LOOKS } from '../records/kindLooks';
import { RecordList } from '../records/RecordList';
import { RoomsTab } from './RoomsTab';
import { TimelineTab } from './TimelineTab';
import { usePropertyMenu } from './usePropertyMenu';

const TABS = {
  timeline: 'Timeline',
  treatment: KINDS.treatment.plural,
  sighting: KINDS.sighting.plural,
  contract: KINDS.contract.plural,
  rooms: 'Rooms',
};
type Tab = keyof typeof TABS;

const hasOwnTab = (type: RecordType): type is RecordType & Tab => type in TABS;

export const PropertyScreen = observer(function PropertyScreen({
  route,
  navigation,
}: ScreenProps<'Property'>) {
  const { propertyId, roomId } = route.params;
  const property = useStores().properties.find(propertyId);
  const sheets = useSheets();
  const openForm = useOpenForm();
  const { showMenu } = usePropertyMenu();
  const [tab, setTab] = useState<Tab>('timeline');
  useHeader(property?.name ?? 'Property', {
    label: 'More actions',
    icon: Ellipsis,
    onPress: () => property && showMenu(property),
  });

  const isDeleted = useLiveQuery(async db => !(await findProperty(db, propertyId)), [propertyId]);
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);
  if (!property) return <Screen />;

  const add = (type: RecordType) => {
    // The tab behind the form is one that will show the new record.
    setTab(tab !== 'timeline' && hasOwnTab(type) ? type : 'timeline');
    openForm.add(type, propertyId);
  };
  const showAddMenu = () =>
    sheets.menu(
      'Add a record',
      RECORD_TYPES.map(type => ({
        label: KINDS[type].label,
        detail: KIND_LOOKS[type].purpose,
        icon: KIND_LOOKS[type].icon,
        value: () => add(type),
      })),
    );

  return (
    <Screen scrolls={false}>
      <TabStrip tabs={TABS} selected={tab} onSelect={setTab} />
      {tab === 'timeline' ? (
        <TimelineTab property={property} initialRoomId={roomId} />
      ) : tab === 'rooms' ? (
        <RoomsTab propertyId={propertyId} />
      ) : (
        <RecordList key={tab} propertyId={propertyId} type={tab} />
      )}
      <FloatingButton label="Add record" onPress={showAddMenu} />
    </Screen>
  );
});
