import { observer } from 'mobx-react-lite';
import { ErrorBoundary } from 'react-error-boundary';
import { useStores } from '../../stores/useStores';
import { useUpgradeSheet } from './useUpgradeSheet';

/** Takes no space for a premium user, without an ad slot, or when the ad fails. */
export const AdBanner = observer(function AdBanner() {
  const { platform, settings } = useStores();
  const showUpgradeSheet = useUpgradeSheet();
  if (!platform.AdSlot || settings.values.isPremium) return null;
  return (
    <ErrorBoundary fallback={null}>
      <platform.AdSlot onUpgrade={() => void showUpgradeSheet()} />
    </ErrorBoundary>
  );
});
