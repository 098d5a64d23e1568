import { observer } from 'mobx-react-lite';
import type { ReminderFilter } from '../../db/reminders';
import { useStores } from '../../stores/useStores';
import { TextButton } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { Hint } from '../../ui/Text';
import { RecordSection } from '../records/RecordSection';
import { useOpenReminders } from '../reminders/useOpenReminders';

export const DueSections = observer(function DueSections() {
  const { reminders, clock } = useStores();
  const dashboard = reminders.dashboard.value;
  const openReminders = useOpenReminders();
  if (!dashboard) return null;

  const { planned, contracts, visits, counts } = dashboard;
  const passed = planned.filter(record => record.date < clock.today);
  const seeAll = (filter: ReminderFilter) => (
    <TextButton label="See all" onPress={() => openReminders(filter)} />
  );

  return (
    <>
      <RecordSection title="Was this done?" records={passed} withProperty />
      <RecordSection title="Planned visits" records={planned.slice(passed.length)} withProperty />
      <RecordSection
        title="Bonds and contracts"
        action={counts.expiring > contracts.length && seeAll({ group: 'expiring' })}
        records={contracts}
        withProperty
        asReminder
      />
      <RecordSection
        title="Next due"
        action={seeAll({})}
        records={visits}
        withProperty
        asReminder
      />
      {visits.length === 0 && (
        <Section title="Next due">
          <Card>
            <Hint>Nothing is due. Log a treatment with a repeat interval to be reminded.</Hint>
          </Card>
        </Section>
      )}
    </>
  );
});
