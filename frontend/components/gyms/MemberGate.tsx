import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUid } from '../../hooks/account/useSession';
import { BackHeader } from '../common/BackHeader';
import { GuestState } from '../common/GuestState';
import { Screen } from '../common/Screen';

interface MemberGateProps {
  title: string;
  children: (uid: string) => ReactNode;
}

/** Asks a guest who arrives by a link to sign in, and renders `children` for a member. */
export function MemberGate({ title, children }: MemberGateProps): ReactNode {
  const { t } = useTranslation();
  const uid = useUid();
  if (uid !== null) return children(uid);
  return (
    <Screen header={<BackHeader title={title} />}>
      <GuestState icon="sports-mma" title={title} message={t('common.errors.signInRequired')} />
    </Screen>
  );
}
