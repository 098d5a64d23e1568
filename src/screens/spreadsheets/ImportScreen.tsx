import { Screen } from '../../ui/Screen';

export function ImportScreen() {
  return <Screen />;
}
