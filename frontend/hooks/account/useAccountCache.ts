import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import {
  createQueryPersister,
  deleteExpiredQueries,
  type QueryPersister,
} from '../../lib/database/queryCache';
import { logError } from '../../lib/logError';
import { useServices } from '../common/useServices';
import { useUid } from './useSession';

/** Returns the current account's query persister, and drops the previous account's queries. */
export function useAccountCache(): QueryPersister {
  const { databases } = useServices();
  const queryClient = useQueryClient();
  const uid = useUid();
  const previousUidRef = useRef(uid);

  useEffect(() => {
    const previousUid = previousUidRef.current;
    previousUidRef.current = uid;
    if (previousUid === uid) return;
    // A guest's data is public, so it stays on screen while the member's view of it loads.
    if (previousUid === null) void queryClient.invalidateQueries();
    else void queryClient.resetQueries();
  }, [uid, queryClient]);

  useEffect(() => {
    deleteExpiredQueries(databases, uid).catch((error) => logError('Cache clean-up failed', error));
  }, [databases, uid]);

  return useMemo(() => createQueryPersister(databases, uid), [databases, uid]);
}
