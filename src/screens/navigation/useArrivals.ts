import { useEffect } from 'react';
import { listDrafts } from '../../db/drafts';
import { explainFault } from '../../domain/errors';
import { useStores } from '../../stores/useStores';
import { useStackNavigation } from './routes';

/** Opens what the user came for: a form that was open when the app was killed, or a tapped alert. */
export function useArrivals(): void {
  const { context, platform } = useStores();
  const navigation = useStackNavigation();

  useEffect(() => {
    listDrafts(context.storage.db).then(
      drafts =>
        drafts.forEach(draft => navigation.navigate('RecordForm', { draft, recovered: true })),
      error => platform.toasts.show(`Unsaved form not reopened. ${explainFault(error)}`, 'error'),
    );
    return context.notifications.onOpened(recordId => {
      if (recordId) navigation.navigate('Record', { recordId }, { pop: true });
    });
  }, [context, platform, navigation]);
}
