import Moon from 'lucide-react-native/icons/moon';
import { observer } from 'mobx-react-lite';
import { hasReminderAfter } from '../../db/reminders';
import { addDays } from '../../domain/day';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';
import { useAction } from '../shared/useAction';
import { useChangeSettings } from '../shared/useChangeSettings';

// Android pauses an app after about 90 days without use.
const DISTANT_ALERT_DAYS = 75;

export const UnusedAppBanner = observer(function UnusedAppBanner() {
  const { platform, clock, settings } = useStores();
  const { today } = clock;
  const changeSettings = useChangeSettings();
  const open = useAction('Settings did not open', () => platform.device.openAppSettings());
  const hasDistantAlert = useLiveQuery(
    db => hasReminderAfter(db, addDays(today, DISTANT_ALERT_DAYS)),
    [today],
  );
  if (!hasDistantAlert || settings.values.unusedAppCardDismissed) return null;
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
