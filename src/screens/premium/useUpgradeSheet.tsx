import { useSheets } from '../../ui/sheets/useSheets';
import { UpgradeOffer, type UpgradeReason } from './UpgradeOffer';

export function useUpgradeSheet() {
  const sheets = useSheets();
  return (reason?: UpgradeReason) =>
    sheets.show('Upgrade to Premium', close => <UpgradeOffer reason={reason} onUnlocked={close} />);
}
