import { observer } from 'mobx-react-lite';
import { useSession } from '../../stores/useSession';
import { Screen } from '../../ui/Screen';
import { RootNavigator } from '../navigation/RootNavigator';
import { DatabaseProblemScreen } from './DatabaseProblemScreen';
import { DisclaimerScreen } from './DisclaimerScreen';

export const Launcher = observer(function Launcher() {
  const session = useSession();
  const { database } = session;
  if (database.status === 'problem') return <DatabaseProblemScreen {...database} />;
  if (database.status === 'opening' || !session.isLoaded) return <Screen scrolls={false} />;
  return session.settings.values.disclaimerAccepted ? <RootNavigator /> : <DisclaimerScreen />;
});
