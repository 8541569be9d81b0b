import type { ReactNode } from 'react';
import { useUid } from '../../hooks/account/useSession';
import { useTranslation } from '../../hooks/common/useTranslation';
import { BackHeader } from './BackHeader';
import { GuestState } from './GuestState';
import { Screen } from './Screen';

interface MemberGateProps {
  title: string;
  children: (uid: string) => ReactNode;
}

/** Renders a member's screen, or a sign-in prompt for a guest who opened its link. */
export function MemberGate({ title, children }: MemberGateProps): ReactNode {
  const { t } = useTranslation();
  const uid = useUid();
  if (uid !== null) return children(uid);
  return (
    <Screen header={<BackHeader title={title} />}>
      <GuestState
        icon="lock-outline"
        title={t('common.membersOnly.title')}
        message={t('common.membersOnly.message')}
      />
    </Screen>
  );
}
