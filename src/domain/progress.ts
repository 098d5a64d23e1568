/** Told how much of a long job is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Reports one step's progress as its share, `from` to `to`, of the whole job. */
export function progressBetween(onProgress: OnProgress, from: number, to: number): OnProgress {
  return fraction => onProgress(from + (to - from) * fraction);
}
