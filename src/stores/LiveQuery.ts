import { action, observable, reaction } from 'mobx';
import type { Storage } from '../db/storage';
import { valueOf, watchQuery, type Query, type QueryResult } from './watchQuery';

/** An observable query result. It also runs again when an observable that `makeQuery` read changes. */
export class LiveQuery<Value> {
  private readonly result = observable.box<QueryResult<Value>>({}, { deep: false });

  constructor(
    private readonly storage: Storage,
    private readonly makeQuery: () => Query<Value>,
  ) {}

  get value(): Value | undefined {
    return valueOf(this.result.get());
  }

  /** Returns how to stop. */
  start(): () => void {
    const report = action((result: QueryResult<Value>) => this.result.set(result));
    let stopWatching = () => {};
    const stopReacting = reaction(
      this.makeQuery,
      query => {
        stopWatching();
        stopWatching = watchQuery(this.storage, query, report);
      },
      { fireImmediately: true },
    );
    return () => {
      stopReacting();
      stopWatching();
      report({});
    };
  }
}
