/** Told how much of a long job is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Reports one step's progress as its share, `from` to `to`, of the whole job. */
export function progressBetween(onProgress: OnProgress, from: number, to: number): OnProgress {
  return fraction => onProgress(from + (to - from) * fraction);
}

/** Long work that reports its progress and can be cancelled. */
export interface Job {
  onProgress: OnProgress;
  signal?: AbortSignal;
}

const LONGEST_STRETCH_MS = 40;

/**
 * Gives a function for a long loop to await now and then. It throws once the job is cancelled, and
 * lets the screen draw and take touches whenever the loop has held the thread for a while.
 */
export function pacer({ signal }: Pick<Job, 'signal'>): () => Promise<void> {
  let stretchStart = performance.now();
  return async () => {
    if (performance.now() - stretchStart > LONGEST_STRETCH_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      stretchStart = performance.now();
    }
    if (signal?.aborted) throw new Error('Cancelled.');
  };
}
