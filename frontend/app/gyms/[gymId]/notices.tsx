import type { ReactElement } from 'react';
import { NoticesScreen } from '../../../components/gyms/detail/NoticesScreen';
import { GymGate } from '../../../components/gyms/GymGate';

export default function NoticesRoute(): ReactElement {
  return <GymGate>{(gym) => <NoticesScreen gym={gym} />}</GymGate>;
}
