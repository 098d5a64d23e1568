import { deleteAllData } from '../../actions/allData';
import { listPhotoIds } from '../../db/photos';
import { countRecords } from '../../db/records';
import { describeHoldings } from '../../domain/records';
import { counted } from '../../domain/text';
import { useSession } from '../../stores/useSession';
import { useSheets } from '../../ui/sheets/useSheets';
import { useStackNavigation } from '../navigation/routes';
import { useAction } from '../shared/useAction';

export function useDeleteAllData() {
  const { context, platform, properties } = useSession();
  const navigation = useStackNavigation();
  const sheets = useSheets();

  return useAction('Not deleted', async () => {
    const { db } = context.storage;
    const holdings = describeHoldings(await countRecords(db, {}), (await listPhotoIds(db)).length);
    const places = counted(properties.all.length, 'property', 'properties');
    const answer = await sheets.ask({
      title: 'Delete all data?',
      message: `This removes ${places} with ${holdings}, and every reminder. Without a backup it cannot be undone. Premium is kept.`,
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
