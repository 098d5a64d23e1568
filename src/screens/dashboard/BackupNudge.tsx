import Archive from 'lucide-react-native/icons/archive';
import { observer } from 'mobx-react-lite';
import { needsBackupNudge } from '../../domain/settings';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';
import { useStackNavigation } from '../navigation/routes';
import { useChangeSettings } from '../shared/useChangeSettings';

export const BackupNudge = observer(function BackupNudge() {
  const { clock, settings } = useStores();
  const navigation = useStackNavigation();
  const changeSettings = useChangeSettings();
  if (!needsBackupNudge(settings.values, clock.today)) return null;
  return (
    <Banner
      tone="neutral"
      icon={Archive}
      message="Changes from over 30 days ago are in no backup. They exist only on this phone."
      action={{ label: 'Back up now', onPress: () => navigation.navigate('Backup') }}
      onDismiss={() => changeSettings({ backupNudgeDismissedOn: clock.today })}
    />
  );
});
