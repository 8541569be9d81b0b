import { useIsFocused } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

/** A tab stays mounted, so a return to it would not otherwise refresh a stale query. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused)
      void queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false });
  }, [isFocused, queryClient, queryKey]);
}
