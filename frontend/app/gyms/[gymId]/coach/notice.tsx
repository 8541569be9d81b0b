import type { ReactElement } from 'react';
import { CoachGate } from '../../../../components/gyms/coach/CoachGate';
import { NoticeEditorScreen } from '../../../../components/gyms/coach/NoticeEditorScreen';

export default function NoticeEditorRoute(): ReactElement {
  return <CoachGate>{(gym) => <NoticeEditorScreen gym={gym} />}</CoachGate>;
}
