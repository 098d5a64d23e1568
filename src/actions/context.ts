import pLimit, { type LimitFunction } from 'p-limit';
import { Storage } from '../db/storage';
import type { Services } from '../ports/platform';
import { AlertScheduler } from './alertScheduler';

/** The first argument of every action. */
export interface Context extends Services {
  storage: Storage;
  alerts: AlertScheduler;
  /** Runs jobs that work on whole folders (sweep, backup, restore, delete all) one at a time. */
  exclusively: LimitFunction;
}

export function createContext(services: Services): Context {
  const storage = new Storage(services.databases);
  const alerts = new AlertScheduler(services, storage);
  storage.changed.listen(() => alerts.sync());
  return { ...services, storage, alerts, exclusively: pLimit(1) };
}
