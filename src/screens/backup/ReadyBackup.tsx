import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { useState } from 'react';
import { noteBackupSent, type Backup } from '../../actions/backup';
import { inventoryTotals } from '../../domain/inventory';
import { formatCount, formatSize } from '../../domain/text';
import { useStores } from '../../stores/useStores';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ShareButtons } from '../shared/ShareButtons';
import { MissingPhotosBanner } from './MissingPhotosBanner';

const UNSENT = {
  icon: FileArchive,
  title: 'Ready to save',
  message: 'Save or share the file, so that a copy exists off this phone.',
};
const SENT = {
  icon: CircleCheck,
  title: 'Backup saved',
  message: 'Check that the file has arrived, and keep it somewhere off this phone.',
};

export function ReadyBackup({ backup }: { backup: Backup }) {
  const { context } = useStores();
  const [isSent, setIsSent] = useState(false);
  const { summary } = backup;
  const onSent = async () => {
    setIsSent(true);
    await noteBackupSent(context, backup);
  };
  return (
    <Screen footer={<ShareButtons file={backup.file} onSent={onSent} />}>
      <EmptyState {...(isSent ? SENT : UNSENT)} />
      <MissingPhotosBanner count={summary.missingPhotos} />
      <RowGroup>
        {Object.entries(inventoryTotals(summary)).map(([label, count]) => (
          <Row key={label} label={label} value={formatCount(count)} />
        ))}
        <Row label="File size" value={formatSize(backup.bytes)} />
      </RowGroup>
    </Screen>
  );
}
