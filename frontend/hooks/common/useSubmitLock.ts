import { createContext, use, useLayoutEffect } from 'react';

/** Provided by `FormScreen`, whose submit button is disabled while the value is true. */
export const SubmitLockContext = createContext<((isLocked: boolean) => void) | null>(null);

/** Disables the enclosing form's submit button while a field's value is still being computed. */
export function useSubmitLock(isLocked: boolean): void {
  const setIsLocked = use(SubmitLockContext);
  useLayoutEffect(() => {
    if (!isLocked) return;
    setIsLocked?.(true);
    return () => setIsLocked?.(false);
  }, [isLocked, setIsLocked]);
}
