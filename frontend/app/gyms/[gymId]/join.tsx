import type { ReactElement } from 'react';
import { JoinScreen } from '../../../components/gyms/forms/JoinScreen';
import { GymGate } from '../../../components/gyms/GymGate';

export default function JoinRoute(): ReactElement {
  return <GymGate>{(gym) => <JoinScreen gym={gym} />}</GymGate>;
}
