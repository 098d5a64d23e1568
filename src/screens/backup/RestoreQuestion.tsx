import { observer } from 'mobx-react-lite';
import { describeInventory, type Inventory } from '../../domain/inventory';
import type { BackupSummary } from '../../formats/backup/checkContents';
import { useSession } from '../../stores/useSession';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { SheetBody } from '../../ui/sheets/SheetBody';
import { Hint, Text } from '../../ui/Text';
import { MissingPhotosBanner } from './MissingPhotosBanner';

interface Props {
  backup: BackupSummary;
  current: Inventory | 'damaged';
  onAnswer: (restore: boolean) => void;
}

/** Null when there is nothing to lose. */
function describeLoss(current: Props['current']): string | null {
  if (current === 'damaged') return 'The damaged database and its photos';
  return current.properties > 0 ? describeInventory(current) : null;
}

export const RestoreQuestion = observer(function RestoreQuestion(props: Props) {
  const { backup, current, onAnswer } = props;
  const { format } = useSession().settings;
  const loss = describeLoss(current);
  return (
    <SheetBody>
      <Stack gap="xs">
        <Text variant="strong">Made {format.moment(backup.createdAt)}</Text>
        <Hint>{describeInventory(backup)}.</Hint>
      </Stack>
      <MissingPhotosBanner count={backup.missingPhotos} />
      {loss ? (
        <Stack gap="xs">
          <Text variant="strong">Replaces everything on this phone</Text>
          <Hint>{loss}. Whatever is not in the backup will be lost.</Hint>
        </Stack>
      ) : (
        <Hint>This phone has no records, so none will be lost.</Hint>
      )}
      <Stack>
        <Button
          label={loss ? 'Replace and restore' : 'Restore'}
          variant={loss ? 'destructive' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button label="Cancel" variant="plain" onPress={() => onAnswer(false)} />
      </Stack>
    </SheetBody>
  );
});
