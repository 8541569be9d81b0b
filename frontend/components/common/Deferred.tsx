import type { ReactNode } from 'react';
import { useIsFirstFrame } from '../../hooks/common/useIsFirstFrame';

/** Mounts `children` in a background render, so that they do not delay the first frame. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useIsFirstFrame() ? null : children;
}
