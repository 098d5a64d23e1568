import Database from 'lucide-react-native/icons/database';
import { deleteAllData } from '../../actions/allData';
import { APP_NAME } from '../../domain/disclaimers';
import { explainFault } from '../../domain/errors';
import type { DatabaseProblem } from '../../stores/RootStore';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useSheets } from '../../ui/sheets/useSheets';
import { Text } from '../../ui/Text';
import { useRestore } from '../backup/useRestore';
import { JobProgress } from '../shared/JobProgress';
import { useAction } from '../shared/useAction';

function WaysOutOfDamage({ restart }: { restart: () => void }) {
  const { context } = useStores();
  const sheets = useSheets();
  const restore = useRestore(restart);
  const startOver = useAction('Not deleted', async () => {
    const message =
      'This removes the damaged database and every photo, and the app starts empty. It cannot be undone.';
    if (!(await sheets.confirmDelete('all data', message))) return;
    await deleteAllData(context);
    restart();
  });

  if (restore.busy) return <JobProgress {...restore} />;
  return (
    <>
      <Button label="Restore from a file" onPress={restore.run} />
      <Button label="Try again" variant="secondary" onPress={restart} />
      <Button label="Start over" variant="plain" busy={startOver.busy} onPress={startOver.run} />
    </>
  );
}

export function DatabaseProblemScreen({ problem, error }: DatabaseProblem) {
  const stores = useStores();
  const restart = () => void stores.start();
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
      <Text role="heading" variant="strong" centered>
        {APP_NAME}
      </Text>
      <EmptyState icon={Database} tone="danger" {...texts[problem]}>
        {problem === 'damaged' ? (
          <WaysOutOfDamage restart={restart} />
        ) : (
          <Button label="Try again" variant="secondary" onPress={restart} />
        )}
      </EmptyState>
    </Screen>
  );
}
