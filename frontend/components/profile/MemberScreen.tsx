import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useUid } from '../../hooks/account/useSession';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useModerationActions } from '../../hooks/moderation/useModerationActions';
import { useVisibleProfile } from '../../hooks/profile/useVisibleProfile';
import { goBack } from '../../lib/navigation';
import { showActionSheet } from '../../store/dialogStore';
import { BackHeader } from '../common/BackHeader';
import { IconButton } from '../common/IconButton';
import { NotFoundState } from '../common/NotFoundState';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ProfileSkeleton } from './ProfileSkeleton';
import { ProfileView } from './ProfileView';

export function MemberScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const uid = useUid();
  const { query, profile } = useVisibleProfile(userId);
  const getModerationActions = useModerationActions();
  const notFound = <NotFoundState message={t('profile.notFound')} />;

  function showMenu(): void {
    showActionSheet({
      title: profile?.nickname,
      actions: getModerationActions(
        { targetType: 'user', targetId: userId, ownerId: userId },
        goBack,
      ),
    });
  }

  return (
    <Screen
      header={
        <BackHeader title={t('profile.title')}>
          {profile && userId !== uid && (
            <IconButton icon="more-horiz" label={t('common.actions.more')} onPress={showMenu} />
          )}
        </BackHeader>
      }
    >
      <QueryView query={query} skeleton={<ProfileSkeleton />} notFound={notFound}>
        {() => (profile ? <ProfileView key={profile.id} profile={profile} /> : notFound)}
      </QueryView>
    </Screen>
  );
}
