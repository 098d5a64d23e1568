import { useRef, useState } from 'react';
import { explainFault } from '../../domain/errors';
import { useStores } from '../../stores/useStores';

/**
 * Makes a press handler of asynchronous work. A press while it runs is ignored, and a fault is
 * shown after `failure`, such as "Not saved".
 */
export function useAction<Args extends unknown[]>(
  failure: string,
  work: (...args: Args) => Promise<unknown>,
) {
  const { toasts } = useStores().platform;
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);
  const setRunning = (running: boolean) => {
    isRunning.current = running;
    setBusy(running);
  };
  const run = (...args: Args) => {
    if (isRunning.current) return;
    setRunning(true);
    void work(...args)
      .catch((error: unknown) => toasts.show(`${failure}. ${explainFault(error)}`, 'error'))
      .finally(() => setRunning(false));
  };
  return { run, busy };
}
