import { wrap } from 'comlink';
import type { Databases } from '../../../src/ports/databases';
import type { DatabaseWorker } from './databaseWorker';

/** SQLite can keep files in a browser only from a worker. */
export function browserDatabases(): Databases {
  const worker = wrap<DatabaseWorker>(
    new Worker(new URL('./databaseWorker.ts', import.meta.url), { type: 'module' }),
  );
  return {
    list: () => worker.list(),
    remove: name => worker.remove(name),
    open: name => worker.open(name),
  };
}
