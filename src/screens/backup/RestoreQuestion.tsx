import { observer } from 'mobx-react-lite';
import type { Inventory } from '../../domain/inventory';
import type { BackupSummary } from '../../formats/backup/checkContents';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { SheetBody } from '../../ui/sheets/SheetBody';
import { Text } from '../../ui/Text';
import { InventoryComparison } from './InventoryComparison';
import { MissingPhotosBanner } from './MissingPhotosBanner';

interface Props {
  backup: BackupSummary;
  /** Null when the database is damaged. */
  current: Inventory | null;
  onAnswer: (restore: boolean) => void;
}

export const RestoreQuestion = observer(function RestoreQuestion(props: Props) {
  const { backup, current, onAnswer } = props;
  const { format } = useStores().settings;
  const isHarmless = current?.properties === 0;
  const replaced = current ? 'everything in this app' : 'the damaged database and its photos';
  return (
    <SheetBody>
      <Text color="muted">
        It was made {format.moment(backup.createdAt)}.{' '}
        {isHarmless
          ? 'The app has no records yet, so none will be lost.'
          : `It replaces ${replaced}, so whatever is not in the backup will be lost.`}
      </Text>
      <InventoryComparison current={current} backup={backup} />
      <MissingPhotosBanner count={backup.missingPhotos} />
      <Stack>
        <Button
          label={isHarmless ? 'Restore' : 'Replace and restore'}
          variant={isHarmless ? 'primary' : 'destructive'}
          onPress={() => onAnswer(true)}
        />
        <Button label="Cancel" variant="plain" onPress={() => onAnswer(false)} />
      </Stack>
    </SheetBody>
  );
});
