import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useStores } from '../../stores/useStores';
import { Inline } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../navigation/routes';
import { PestChip } from '../shared/PestChip';
import { PropertyChip } from '../shared/PropertyChip';
import { SightingTrends } from './SightingTrends';
import { SpendingTrends } from './SpendingTrends';

export const TrendsScreen = observer(function TrendsScreen({ route }: ScreenProps<'Trends'>) {
  const { today } = useStores().clock;
  const [propertyId, setPropertyId] = useState(route.params.propertyId);
  const [pestType, setPestType] = useState<string>();
  return (
    <Screen>
      <Inline>
        <PropertyChip value={propertyId} onChange={setPropertyId} />
        <PestChip propertyId={propertyId} value={pestType} onChange={setPestType} />
      </Inline>
      <SightingTrends {...{ propertyId, pestType, today }} />
      <SpendingTrends {...{ propertyId, pestType }} />
    </Screen>
  );
});
