import { useDeferredValue } from 'react';

/** True when the component mounts. A background render, which delays no frame, makes it false. */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
