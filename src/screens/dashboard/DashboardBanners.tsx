import Archive from 'lucide-react-native/icons/archive';
import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import { observer } from 'mobx-react-lite';
import { hasReminderAfter } from '../../db/reminders';
import { addDays } from '../../domain/day';
import { needsBackupNudge } from '../../domain/settings';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useSession } from '../../stores/useSession';
import { Banner } from '../../ui/Banner';
import { useStackNavigation } from '../navigation/routes';
import { useAction } from '../shared/useAction';
import { useChangeSettings } from '../shared/useChangeSettings';

const AlertHealthBanner = observer(function AlertHealthBanner() {
  const { context, reminders } = useSession();
  const open = useAction('Settings did not open', () => context.notifications.openSettings());
  if (reminders.alertHealth === 'working') return null;
  return reminders.alertHealth === 'notPermitted' ? (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Notifications are off"
      message="Your reminders are saved and shown here, but the phone will not alert you."
      action={{ label: 'Open system settings', onPress: open.run }}
    />
  ) : (
    <Banner
      tone="danger"
      icon={BellOff}
      title="Some alerts could not be scheduled"
      message="Your reminders are saved and shown here."
      action={{ label: 'Try again', onPress: () => context.alerts.sync() }}
    />
  );
});

// Android pauses an app after about 90 days without use.
const DISTANT_ALERT_DAYS = 75;

const UnusedAppBanner = observer(function UnusedAppBanner(props: { open: () => Promise<void> }) {
  const { today } = useSession().clock;
  const changeSettings = useChangeSettings();
  const open = useAction('Settings did not open', props.open);
  const hasDistantAlert = useLiveQuery(
    db => hasReminderAfter(db, addDays(today, DISTANT_ALERT_DAYS)),
    [today],
  );
  if (!hasDistantAlert) return null;
  return (
    <Banner
      tone="warning"
      icon={Moon}
      title="Keep distant alerts working"
      message="Android pauses apps that go unused for a few months, and their alerts stop. Turn off “Pause app activity if unused” for this app."
      action={{ label: 'Open app settings', onPress: open.run }}
      onDismiss={() => changeSettings({ unusedAppCardDismissed: true })}
    />
  );
});

export const DashboardBanners = observer(function DashboardBanners() {
  const { context, clock, settings } = useSession();
  const navigation = useStackNavigation();
  const changeSettings = useChangeSettings();
  const { openUnusedAppSettings } = context.device;
  return (
    <>
      <AlertHealthBanner />
      {openUnusedAppSettings && !settings.values.unusedAppCardDismissed && (
        <UnusedAppBanner open={openUnusedAppSettings} />
      )}
      {needsBackupNudge(settings.values, clock.today) && (
        <Banner
          tone="neutral"
          icon={Archive}
          message="Changes from over 30 days ago are in no backup. They exist only on this phone."
          action={{ label: 'Back up now', onPress: () => navigation.navigate('Backup') }}
          onDismiss={() => changeSettings({ backupNudgeDismissedOn: clock.today })}
        />
      )}
    </>
  );
});
