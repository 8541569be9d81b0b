import type { ReactElement } from 'react';
import { RosterScreen } from '../../../components/gyms/detail/RosterScreen';
import { GymGate } from '../../../components/gyms/GymGate';

export default function RosterRoute(): ReactElement {
  return <GymGate>{(gym) => <RosterScreen gym={gym} />}</GymGate>;
}
