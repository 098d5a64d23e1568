import { Screen } from '../../ui/Screen';

export function BackupScreen() {
  return <Screen />;
}
