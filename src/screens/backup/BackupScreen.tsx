import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileArchive from 'lucide-react-native/icons/file-archive';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { createBackup, type Backup } from '../../actions/backup';
import { describeLastBackup } from '../../domain/settings';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useStackNavigation } from '../navigation/routes';
import { JobProgress } from '../shared/JobProgress';
import { useJob } from '../shared/useJob';
import { ReadyBackup } from './ReadyBackup';
import { useRestore } from './useRestore';

export const BackupScreen = observer(function BackupScreen() {
  const { context, settings, properties } = useStores();
  const navigation = useStackNavigation();
  const [backup, setBackup] = useState<Backup>();
  const create = useJob('Not backed up', async job => setBackup(await createBackup(context, job)));
  const restore = useRestore(() => navigation.popTo('Tabs', { screen: 'Dashboard' }));
  if (backup) return <ReadyBackup backup={backup} />;

  // An empty backup could be saved over a good one of the same name.
  const hasData = properties.all.length > 0;
  const footer = () => {
    if (create.busy) return <JobProgress label="Creating the backup" {...create} />;
    if (restore.busy) return <JobProgress {...restore} />;
    return (
      <>
        {hasData && <Button label="Create backup" onPress={create.run} />}
        <Button
          label="Restore from a file"
          variant={hasData ? 'plain' : 'primary'}
          onPress={restore.run}
        />
      </>
    );
  };

  return (
    <Screen footer={footer()}>
      <EmptyState
        icon={Archive}
        title={describeLastBackup(settings.values, settings.format)}
        message="Your records are only on this phone, and are left out of its cloud backup."
      />
      <RowGroup>
        <Row
          icon={FileArchive}
          label="Everything in one file"
          detail="Every property, record, reminder and photo, and your preferences."
        />
        <Row
          icon={LockOpen}
          label="Keep it somewhere private"
          detail="It has no password, so anyone who has the file can read it."
        />
        <Row
          icon={ArchiveRestore}
          label="Restore it on any phone"
          detail="A restore replaces what is in the app, and asks you first."
        />
      </RowGroup>
    </Screen>
  );
});
