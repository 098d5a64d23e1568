import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Sheet from 'lucide-react-native/icons/sheet';
import Trash from 'lucide-react-native/icons/trash';
import { deleteProperty } from '../../actions/properties';
import { listPhotoIds } from '../../db/photos';
import { countRecords } from '../../db/records';
import type { Property } from '../../domain/property';
import { describeHoldings } from '../../domain/records';
import { useStores } from '../../stores/useStores';
import { useSheets } from '../../ui/sheets/useSheets';
import { useStackNavigation } from '../navigation/routes';
import { useAction } from '../shared/useAction';

export function usePropertyMenu() {
  const { context, platform } = useStores();
  const navigation = useStackNavigation();
  const sheets = useSheets();

  const { run: askToDelete } = useAction('Not deleted', async ({ id, name }: Property) => {
    const { db } = context.storage;
    const records = await countRecords(db, { propertyId: id });
    const photos = await listPhotoIds(db, id);
    const message = `This removes ${describeHoldings(records, photos.length)}. It cannot be undone.`;
    if (!(await sheets.confirmDelete(name, message))) return;
    await deleteProperty(context, id);
    platform.toasts.show('Property deleted', 'done');
  });

  const showMenu = (property: Property) => {
    const open = (screen: 'PropertyForm' | 'Report' | 'SpreadsheetExport' | 'Trends') => () =>
      navigation.navigate(screen, { propertyId: property.id });
    sheets.menu(property.name, [
      { label: 'Edit', icon: Pencil, value: open('PropertyForm') },
      { label: 'Export PDF', icon: FileText, value: open('Report') },
      { label: 'Export CSV', icon: Sheet, value: open('SpreadsheetExport') },
      { label: 'Trends', icon: ChartColumn, value: open('Trends') },
      { label: 'Delete', icon: Trash, destructive: true, value: () => askToDelete(property) },
    ]);
  };

  return { showMenu, askToDelete };
}
