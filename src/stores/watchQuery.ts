import type { Db } from '../db/schema';
import type { Storage } from '../db/storage';

export type Query<Value> = (db: Db) => Promise<Value>;

/** Empty until the first run ends. */
export type QueryResult<Value> = { value?: Value } | { error: unknown };

/** Runs `query` now and after every write, and reports only its newest run. Returns how to stop. */
export function watchQuery<Value>(
  storage: Storage,
  query: Query<Value>,
  report: (result: QueryResult<Value>) => void,
): () => void {
  let newestRun = 0;
  const run = async () => {
    const thisRun = ++newestRun;
    let result: QueryResult<Value>;
    try {
      result = { value: await query(storage.db) };
    } catch (error) {
      result = { error };
    }
    if (thisRun === newestRun) report(result);
  };
  const stopListening = storage.changed.listen(() => void run());
  void run();
  return () => {
    newestRun++;
    stopListening();
  };
}

/** A failed query throws while rendering, so the screen says so and never looks merely empty. */
export function valueOf<Value>(result: QueryResult<Value>): Value | undefined {
  if ('error' in result) throw result.error;
  return result.value;
}
