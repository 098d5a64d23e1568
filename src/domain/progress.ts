import { chunks } from './collections';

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

/** One step of a job, which takes the share `from` to `to` of its progress. */
export function partOf(job: Job, from: number, to: number): Job {
  return { ...job, onProgress: progressBetween(job.onProgress, from, to) };
}

export function throwIfCancelled({ signal }: Pick<Job, 'signal'>): void {
  if (signal?.aborted) throw new Error('Cancelled.');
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
    throwIfCancelled({ signal });
  };
}

/** A loop that reports its progress, can be cancelled and leaves the screen responsive. */
export async function forEachStep<Step>(
  steps: readonly Step[],
  job: Job,
  take: (step: Step) => Promise<void> | void,
): Promise<void> {
  const pace = pacer(job);
  for (const [index, step] of steps.entries()) {
    await take(step);
    job.onProgress((index + 1) / steps.length);
    await pace();
  }
}

const ITEMS_PER_STEP = 100;

/** `forEachStep` for items that are each too quick to be a step. */
export function forEachPaced<Item>(
  items: readonly Item[],
  job: Job,
  visit: (item: Item) => void,
): Promise<void> {
  return forEachStep(chunks(items, ITEMS_PER_STEP), job, step => {
    for (const item of step) visit(item);
  });
}
