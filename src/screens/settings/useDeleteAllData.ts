import { deleteAllData } from '../../actions/allData';
import { takeInventory } from '../../db/inventory';
import { describeInventory } from '../../domain/inventory';
import { useStores } from '../../stores/useStores';
import { useSheets } from '../../ui/sheets/useSheets';
import { useStackNavigation } from '../navigation/routes';
import { useAction } from '../shared/useAction';

export function useDeleteAllData() {
  const { context, platform } = useStores();
  const navigation = useStackNavigation();
  const sheets = useSheets();

  return useAction('Not deleted', async () => {
    const everything = describeInventory(await takeInventory(context.storage.db));
    const answer = await sheets.ask({
      title: 'Delete all data?',
      message: `This removes ${everything}, and every reminder. Without a backup it cannot be undone. Premium is kept.`,
      answers: [
        { label: 'Back up first', value: 'backUp', variant: 'secondary' },
        { label: 'Delete all data', value: 'delete', variant: 'destructive' },
        { label: 'Cancel', value: 'cancel', variant: 'plain' },
      ],
    });
    if (answer === 'backUp') navigation.navigate('Backup');
    if (answer !== 'delete') return;
    if ((await deleteAllData(context)) === 'deleted')
      platform.toasts.show('All data deleted', 'done');
    else platform.toasts.show('Some files remain. Restart the app to remove them.', 'error');
  }).run;
}
