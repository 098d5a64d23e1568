import { useEffect, useRef, useState } from 'react';
import type { Job } from '../../domain/progress';
import { useAction } from './useAction';

/** `useAction` for long work. It has a progress, and leaving the screen cancels it. */
export function useJob<Args extends unknown[]>(
  failure: string,
  work: (job: Job, ...args: Args) => Promise<unknown>,
) {
  const [progress, setProgress] = useState(0);
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  const action = useAction(failure, async (...args: Args) => {
    const { signal } = (running.current = new AbortController());
    setProgress(0);
    // Whole percents keep a busy job from rendering more than a hundred times.
    const onProgress = (fraction: number) => setProgress(Math.floor(fraction * 100) / 100);
    try {
      await work({ signal, onProgress }, ...args);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });
  return { ...action, progress, cancel: () => running.current?.abort() };
}
