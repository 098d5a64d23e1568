import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { FREE_LIMITS } from '../../domain/freeTier';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';
import { SheetBody } from '../../ui/sheets/SheetBody';
import { PremiumPitch } from './PremiumPitch';

const REASONS = {
  properties: `The free version holds ${FREE_LIMITS.properties} property, so this was not saved.`,
  treatments: `The free version holds ${FREE_LIMITS.treatments} treatments, so this was not saved.`,
  reminders: `The free version keeps ${FREE_LIMITS.reminders} reminders active at a time, so this was not saved.`,
  report: 'The PDF report is part of Premium.',
};
export type UpgradeReason = keyof typeof REASONS;

interface Props {
  reason?: UpgradeReason;
  onUnlocked: () => void;
}

export const UpgradeOffer = observer(function UpgradeOffer({ reason, onUnlocked }: Props) {
  // The setting is watched, not the store's answer, since a purchase can succeed after its timeout.
  const { isPremium } = useStores().settings.values;
  useEffect(() => {
    if (isPremium) onUnlocked();
  }, [isPremium, onUnlocked]);
  return (
    <SheetBody>
      {reason && <Banner tone="warning" icon={Lock} message={REASONS[reason]} />}
      <PremiumPitch />
    </SheetBody>
  );
});
