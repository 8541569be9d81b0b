import { useState } from 'react';
import { createDocumentId } from '../../services/common/documents';
import { useServices } from './useServices';

/** Returns one id for the life of a form, so that submitting it again cannot create a duplicate. */
export function useNewDocumentId(): string {
  const { firestore } = useServices();
  const [documentId] = useState(() => createDocumentId(firestore));
  return documentId;
}
