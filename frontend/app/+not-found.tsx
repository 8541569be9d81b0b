import type { ReactElement } from 'react';
import { BackHeader } from '../components/common/BackHeader';
import { NotFoundState } from '../components/common/NotFoundState';
import { Screen } from '../components/common/Screen';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen header={<BackHeader />}>
      <NotFoundState />
    </Screen>
  );
}
