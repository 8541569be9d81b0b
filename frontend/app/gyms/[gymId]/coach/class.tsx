import type { ReactElement } from 'react';
import { ClassEditorScreen } from '../../../../components/gyms/coach/ClassEditorScreen';
import { CoachGate } from '../../../../components/gyms/coach/CoachGate';

export default function ClassEditorRoute(): ReactElement {
  return <CoachGate>{(gym) => <ClassEditorScreen gym={gym} />}</CoachGate>;
}
