import type { ReactElement } from 'react';
import { GymScreen } from '../../../components/gyms/detail/GymScreen';
import { GymGate } from '../../../components/gyms/GymGate';

export default function GymRoute(): ReactElement {
  return <GymGate>{(gym) => <GymScreen gym={gym} />}</GymGate>;
}
