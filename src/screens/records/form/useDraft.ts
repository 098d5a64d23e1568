import { createContext, useEffect, useState } from 'react';
import { OpenDraft } from '../../../actions/openDraft';
import type { RecordForm } from '../../../domain/records';
import type { Draft } from '../../../domain/records/draft';
import { useStores } from '../../../stores/useStores';

export const WhileAddingPhotosContext = createContext<OpenDraft['whileAddingPhotos']>(add => add());

/** Tracks an open form, and stores it whenever the app leaves the screen with changes in it. */
export function useDraft(
  draft: Draft,
  getValues: () => RecordForm,
  hasChanges: boolean,
): OpenDraft {
  const { context } = useStores();
  const [open] = useState(() => new OpenDraft(context, draft, getValues));
  useEffect(
    () =>
      context.device.onActiveChange(active => {
        // Nobody is looking if this fails, and the form itself still holds the text.
        if (!active && hasChanges) open.keep().catch(() => {});
      }),
    [context, open, hasChanges],
  );
  return open;
}
