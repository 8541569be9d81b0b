import { createContext, use } from 'react';
import type { QueryPersister } from '../../lib/database/queryCache';

export const QueryPersisterContext = createContext<QueryPersister | null>(null);

/** Pass its `persisterFn` as a query's `persister` to cache that query's JSON data in SQLite. */
export function useQueryPersister(): QueryPersister {
  const persister = use(QueryPersisterContext);
  if (persister === null) {
    throw new Error('useQueryPersister was called outside QueryPersisterContext');
  }
  return persister;
}
