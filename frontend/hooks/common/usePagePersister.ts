import type { QueryKey, QueryPersister } from '@tanstack/react-query';
import { useQueryPersister } from './useQueryPersister';

/** The SQLite persister for an infinite query, which it supports but its typings leave out. */
export function usePagePersister<Page, PageParam>(): QueryPersister<Page, QueryKey, PageParam> {
  return useQueryPersister().persisterFn as QueryPersister<Page, QueryKey, PageParam>;
}
