import { idSchema } from '@onetwo/domain/common/document';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BackHeader } from './BackHeader';
import { NotFoundState } from './NotFoundState';
import { Screen } from './Screen';

interface RouteIdGateProps {
  parameterName: string;
  title: string;
  children: (id: string) => ReactNode;
}

/** Renders `children` if the route parameter is a valid document id. A link can hold anything. */
export function RouteIdGate({ parameterName, title, children }: RouteIdGateProps): ReactNode {
  const { data: id } = idSchema.safeParse(useLocalSearchParams()[parameterName]);
  if (id) return children(id);
  return (
    <Screen header={<BackHeader title={title} />}>
      <NotFoundState />
    </Screen>
  );
}
