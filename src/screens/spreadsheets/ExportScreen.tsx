import { Screen } from '../../ui/Screen';

export function ExportScreen() {
  return <Screen />;
}
