import { useRef } from 'react';
import { createDocumentId } from '../../services/common/documents';
import { useServices } from './useServices';

type RunCreation = (content: object, create: (id: string) => Promise<unknown>) => Promise<string>;

/**
 * Returns a function that runs `create` and resolves with the id that it passed. It is for documents
 * that cannot be edited: after a failure, the same `content` reuses the id and is stored once, while
 * changed content gets a new id, because the failed attempt may have been stored.
 */
export function useRepeatableCreation(): RunCreation {
  const { firestore } = useServices();
  const unconfirmedRef = useRef<{ id: string; contentJson: string } | null>(null);
  return async (content, create) => {
    const contentJson = JSON.stringify(content);
    const unconfirmed = unconfirmedRef.current;
    const isRetry = unconfirmed?.contentJson === contentJson;
    const id = isRetry ? unconfirmed.id : createDocumentId(firestore);
    unconfirmedRef.current = { id, contentJson };
    await create(id);
    unconfirmedRef.current = null;
    return id;
  };
}
