import { observer } from 'mobx-react-lite';
import { useStores } from '../../stores/useStores';
import { Screen } from '../../ui/Screen';
import { RootNavigator } from '../navigation/RootNavigator';
import { DatabaseProblemScreen } from './DatabaseProblemScreen';
import { DisclaimerScreen } from './DisclaimerScreen';

export const Launcher = observer(function Launcher() {
  const stores = useStores();
  const { database } = stores;
  if (database.status === 'problem') return <DatabaseProblemScreen {...database} />;
  if (database.status === 'opening' || !stores.isLoaded) return <Screen scrolls={false} />;
  return stores.settings.values.disclaimerAccepted ? <RootNavigator /> : <DisclaimerScreen />;
});
