import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { listReminders, type ReminderGroup } from '../../db/reminders';
import { KINDS, RECORD_TYPES, type RecordType } from '../../domain/records';
import { DUE_SOON_DAYS, dueBand } from '../../domain/status';
import { usePagedQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { Inline } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { TabStrip } from '../../ui/TabStrip';
import { TabTitle } from '../../ui/TabTitle';
import { space } from '../../ui/theme';
import { useCalendarSheet } from '../calendar/useCalendarSheet';
import type { TabRoutes } from '../navigation/routes';
import { RecordRow } from '../records/RecordRow';
import { PropertyChip } from '../shared/PropertyChip';

const TYPE_TABS = Object.fromEntries([
  ['all', 'All'],
  ...RECORD_TYPES.filter(type => KINDS[type].reminder).map(type => [type, KINDS[type].plural]),
]) as Record<RecordType | 'all', string>;

const GROUP_LABELS: Record<ReminderGroup, string> = {
  overdue: 'Overdue only',
  dueSoon: 'Due soon only',
  expiring: 'Expiring only',
  visits: 'No contracts',
};

const BAND_TITLES = {
  overdue: 'Overdue',
  'due soon': `Next ${DUE_SOON_DAYS} days`,
  scheduled: 'Later',
};

export const RemindersScreen = observer(function RemindersScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Reminders'>) {
  const { clock, properties } = useStores();
  const showCalendarSheet = useCalendarSheet();
  const { type, group } = route.params ?? {};
  const { today } = clock;
  const propertyId = properties.filterId;
  const reminders = usePagedQuery(
    (db, limit) => listReminders(db, today, { propertyId, type, group }, limit),
    [today, propertyId, type, group],
  );
  const canChooseProperty = properties.all.length > 1;

  const filters = (
    <Inline>
      {canChooseProperty && (
        <PropertyChip value={propertyId} onChange={id => properties.filterBy(id)} />
      )}
      {group && (
        <Chip
          selected
          icon={X}
          label={GROUP_LABELS[group]}
          accessibleName={`Remove filter: ${GROUP_LABELS[group]}`}
          onPress={() => navigation.setParams({ group: undefined })}
        />
      )}
    </Inline>
  );

  return (
    <Screen scrolls={false}>
      <View style={styles.title}>
        <TabTitle title="Reminders">
          {Boolean(reminders.items?.length) && (
            <IconButton
              label="Add to calendar"
              icon={CalendarPlus}
              onPress={() => showCalendarSheet()}
            />
          )}
        </TabTitle>
      </View>
      <TabStrip
        tabs={TYPE_TABS}
        selected={type ?? 'all'}
        onSelect={tab =>
          navigation.setParams({ type: tab === 'all' ? undefined : tab, group: undefined })
        }
      />
      <GroupedList
        key={[propertyId, type, group].join()}
        {...reminders}
        header={(canChooseProperty || group) && filters}
        groupTitleOf={record => BAND_TITLES[dueBand(record.nextDueDate ?? today, today)]}
        renderRow={record => <RecordRow record={record} withProperty asReminder />}
        empty={
          <EmptyState
            icon={Bell}
            title="No reminders here"
            message={
              group
                ? 'Remove the filter to see every reminder.'
                : 'Give a treatment or an inspection a repeat interval, or add a contract.'
            }
          />
        }
      />
    </Screen>
  );
});

const styles = StyleSheet.create({ title: { padding: space.lg, paddingBottom: 0 } });
