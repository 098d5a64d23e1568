import { useState } from 'react';
import { restoreBackup } from '../../actions/restore';
import { takeInventory } from '../../db/inventory';
import type { BackupSummary } from '../../formats/backup/checkContents';
import { useStores } from '../../stores/useStores';
import { useSheets } from '../../ui/sheets/useSheets';
import { useJob } from '../shared/useJob';
import { RestoreQuestion } from './RestoreQuestion';

/** The whole restore: pick, check, ask, replace. It needs no navigator and no open database. */
export function useRestore(onRestored: () => void) {
  const { context, platform } = useStores();
  const sheets = useSheets();
  const [isConfirmed, setIsConfirmed] = useState(false);

  const confirm = async (backup: BackupSummary) => {
    const { storage } = context;
    const current = storage.isDamaged ? null : await takeInventory(storage.db);
    const answer = await sheets.show<boolean>('Restore this backup?', close => (
      <RestoreQuestion backup={backup} current={current} onAnswer={close} />
    ));
    setIsConfirmed(answer === true);
    return answer === true;
  };

  const restore = useJob('Not restored', async job => {
    setIsConfirmed(false);
    const outcome = await restoreBackup(context, job, confirm);
    if (outcome.status === 'refused') {
      void sheets.ask({
        title: 'This file cannot be restored',
        message: `${outcome.message}\n\nNothing on this phone was changed.`,
        answers: [{ label: 'OK', value: 'ok' }],
      });
    }
    if (outcome.status === 'restored') {
      platform.toasts.show('Backup restored', 'done');
      onRestored();
    }
  });
  return { ...restore, label: isConfirmed ? 'Restoring' : 'Checking the backup' };
}
