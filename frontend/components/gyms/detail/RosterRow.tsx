import type { ReactElement, ReactNode } from 'react';
import { useProfile } from '../../../hooks/account/useProfile';
import { MemberRow } from '../../account/MemberRow';

interface RosterRowProps {
  userId: string;
  trailing?: ReactNode;
}

/** A person on their own gym's page: the bio replaces the gym badge, which every row would share. */
export function RosterRow({ userId, trailing }: RosterRowProps): ReactElement {
  const { data: profile } = useProfile(userId);
  return <MemberRow userId={userId} showsGym={false} subtitle={profile?.bio} trailing={trailing} />;
}
