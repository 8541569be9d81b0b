import { IsRestoringProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { useIsFirstFrame } from '../../hooks/common/useIsFirstFrame';

/**
 * The app's first frame shows only the data that was restored from SQLite. Queries and listeners
 * start afterwards, because the first one loads Firebase.
 */
export function LaunchGate({ children }: PropsWithChildren): ReactElement {
  return <IsRestoringProvider value={useIsFirstFrame()}>{children}</IsRestoringProvider>;
}
