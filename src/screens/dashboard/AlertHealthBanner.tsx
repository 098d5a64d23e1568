import BellOff from 'lucide-react-native/icons/bell-off';
import { observer } from 'mobx-react-lite';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';
import { useAction } from '../shared/useAction';

export const AlertHealthBanner = observer(function AlertHealthBanner() {
  const { context, reminders } = useStores();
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
