import type { ReactElement } from 'react';
import { CoachClaimScreen } from '../../../components/gyms/forms/CoachClaimScreen';
import { GymGate } from '../../../components/gyms/GymGate';

export default function CoachClaimRoute(): ReactElement {
  return <GymGate>{(gym) => <CoachClaimScreen gym={gym} />}</GymGate>;
}
