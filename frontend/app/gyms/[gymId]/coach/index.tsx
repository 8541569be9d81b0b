import type { ReactElement } from 'react';
import { CoachGate } from '../../../../components/gyms/coach/CoachGate';
import { CoachScreen } from '../../../../components/gyms/coach/CoachScreen';

export default function CoachRoute(): ReactElement {
  return <CoachGate>{(gym) => <CoachScreen gym={gym} />}</CoachGate>;
}
