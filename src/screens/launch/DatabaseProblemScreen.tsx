import Database from 'lucide-react-native/icons/database';
import { explainFault } from '../../domain/errors';
import type { DatabaseProblem } from '../../stores/Session';
import { useSession } from '../../stores/useSession';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function DatabaseProblemScreen({ problem, error }: DatabaseProblem) {
  const session = useSession();
  const texts = {
    newer: {
      title: 'Update the app',
      message:
        'Your records were saved by a newer version of this app. They have been left untouched, and will open once you update.',
    },
    damaged: {
      title: 'Your records cannot be read',
      message:
        'The database on this phone is damaged. It has been left untouched. If you have a backup, you can restore it here.',
    },
    failed: { title: 'Your records could not be opened', message: explainFault(error) },
  };
  return (
    <Screen>
      <EmptyState icon={Database} tone="danger" {...texts[problem]}>
        <Button label="Try again" variant="secondary" onPress={() => void session.start()} />
      </EmptyState>
    </Screen>
  );
}
