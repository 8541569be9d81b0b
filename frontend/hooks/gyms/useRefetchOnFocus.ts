import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** A tab stays mounted, so a return to it would not otherwise refresh a stale query. */
export function useRefetchOnFocus(query: UseQueryResult<unknown>): void {
  const isFocused = useIsFocused();
  const refetchIfStale = useEffectEvent(() => {
    if (query.isStale && !query.isFetching) void query.refetch();
  });
  useEffect(() => {
    if (isFocused) refetchIfStale();
  }, [isFocused]);
}
