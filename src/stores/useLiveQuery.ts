/* eslint-disable react-hooks/exhaustive-deps -- the rule checks these hooks where they are called */
import { useEffect, useState, type DependencyList } from 'react';
import type { Db } from '../db/schema';
import { useStores } from './useStores';
import { valueOf, watchQuery, type Query, type QueryResult } from './watchQuery';

/** The query's result, kept current. Undefined at first; the old result stays until a new one. */
export function useLiveQuery<Value>(query: Query<Value>, deps: DependencyList): Value | undefined {
  const { storage } = useStores().context;
  const [result, setResult] = useState<QueryResult<Value>>({});
  useEffect(() => watchQuery(storage, query, setResult), [storage, ...deps]);
  return valueOf(result);
}

/** A little more than a phone shows at once. */
export const FIRST_PAGE = 12;

/** A live list that loads only about as far as the user has scrolled. */
export function usePagedQuery<Item>(
  query: (db: Db, limit: number) => Promise<Item[]>,
  deps: DependencyList,
) {
  const [limit, setLimit] = useState(FIRST_PAGE);
  useEffect(() => setLimit(FIRST_PAGE), deps);
  const items = useLiveQuery(db => query(db, limit), [limit, ...deps]);
  return {
    items,
    // Each page re-reads those before it. Doubling keeps the total work linear.
    onEndReached: () => setLimit(items?.length === limit ? limit * 2 : limit),
  };
}
