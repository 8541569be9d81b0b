import type { ReactElement } from 'react';
import { GymGate } from '../../../../components/gyms/GymGate';
import { GymEditorScreen } from '../../../../components/gyms/operator/GymEditorScreen';

export default function GymEditorRoute(): ReactElement {
  return <GymGate>{(gym) => <GymEditorScreen gym={gym} />}</GymGate>;
}
