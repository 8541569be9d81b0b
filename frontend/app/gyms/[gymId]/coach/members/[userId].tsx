import type { ReactElement } from 'react';
import { CoachGate } from '../../../../../components/gyms/coach/CoachGate';
import { MemberLogScreen } from '../../../../../components/gyms/coach/MemberLogScreen';

export default function MemberLogRoute(): ReactElement {
  return <CoachGate>{(gym) => <MemberLogScreen gym={gym} />}</CoachGate>;
}
