import { idSchema } from '@onetwo/domain/common/document';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BackHeader } from '../common/BackHeader';
import { NotFoundState } from '../common/NotFoundState';
import { Screen } from '../common/Screen';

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
