import { observer } from 'mobx-react-lite';
import type { ReminderFilter } from '../../db/reminders';
import type { NamedRecord } from '../../domain/records';
import { useSession } from '../../stores/useSession';
import { TextButton } from '../../ui/Button';
import { Card, RowGroup, Section } from '../../ui/Card';
import { Hint } from '../../ui/Text';
import { RecordRow } from '../records/RecordRow';
import { useOpenReminders } from '../reminders/useOpenReminders';

export const DueSections = observer(function DueSections() {
  const dashboard = useSession().reminders.dashboard.value;
  const openReminders = useOpenReminders();
  if (!dashboard) return null;

  const { unconfirmed, contracts, visits, counts } = dashboard;
  const seeAll = (filter: ReminderFilter) => (
    <TextButton label="See all" onPress={() => openReminders(filter)} />
  );
  const rows = (records: NamedRecord[], asReminder = true) => (
    <RowGroup>
      {records.map(record => (
        <RecordRow key={record.id} record={record} withProperty asReminder={asReminder} />
      ))}
    </RowGroup>
  );

  return (
    <>
      {unconfirmed.length > 0 && (
        <Section title="Was this done?">{rows(unconfirmed, false)}</Section>
      )}
      {contracts.length > 0 && (
        <Section
          title="Bonds and contracts"
          action={counts.expiring > contracts.length && seeAll({ group: 'expiring' })}
        >
          {rows(contracts)}
        </Section>
      )}
      <Section title="Next due" action={visits.length > 0 && seeAll({})}>
        {visits.length > 0 ? (
          rows(visits)
        ) : (
          <Card>
            <Hint>Nothing is due. Log a treatment with a repeat interval to be reminded.</Hint>
          </Card>
        )}
      </Section>
    </>
  );
});
