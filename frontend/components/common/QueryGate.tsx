import type { ComponentProps, ReactNode } from 'react';
import { BackHeader } from './BackHeader';
import { ListSkeleton } from './ListSkeleton';
import { NotFoundState } from './NotFoundState';
import { QueryView } from './QueryView';
import { Screen } from './Screen';

interface QueryGateProps<T> {
  title: string;
  query: ComponentProps<typeof QueryView<T | null>>['query'];
  notFoundMessage?: string;
  children: (data: T) => ReactNode;
}

/** Renders `children`, a whole screen, once `query` has data; until then, its state under `title`. */
export function QueryGate<T>({
  title,
  query,
  notFoundMessage,
  children,
}: QueryGateProps<T>): ReactNode {
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <Screen header={<BackHeader title={title} />}>
      <QueryView
        query={query}
        skeleton={<ListSkeleton rowCount={3} variant="card" />}
        notFound={<NotFoundState message={notFoundMessage} />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
