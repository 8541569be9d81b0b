import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUid } from '../../hooks/account/useSession';
import { BackHeader } from '../common/BackHeader';
import { GuestState } from '../common/GuestState';
import { Screen } from '../common/Screen';

interface MemberGateProps {
  title: string;
  children: (uid: string) => ReactElement;
}

/** Renders a member's screen, or a sign-in prompt for a guest who opened its link. */
export function MemberGate({ title, children }: MemberGateProps): ReactElement {
  const { t } = useTranslation();
  const uid = useUid();
  if (uid !== null) return children(uid);
  return (
    <Screen header={<BackHeader title={title} />}>
      <GuestState
        icon="lock-outline"
        title={t('moderation.guest.title')}
        message={t('moderation.guest.message')}
      />
    </Screen>
  );
}
