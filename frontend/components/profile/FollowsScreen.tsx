import type { Profile } from '@onetwo/domain/account/profile';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useVisibleProfile } from '../../hooks/profile/useVisibleProfile';
import type { FollowDirection } from '../../services/profile/follows';
import { BackHeader } from '../common/BackHeader';
import { ListSkeleton } from '../common/ListSkeleton';
import { MemberGate } from '../common/MemberGate';
import { NotFoundState } from '../common/NotFoundState';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { Segments } from '../common/Segments';
import { GUTTER, spacing } from '../theme/tokens';
import { FollowList } from './FollowList';

function FollowSegments({
  profile,
  direction,
}: {
  profile: Profile;
  direction: FollowDirection;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={{ paddingHorizontal: GUTTER, paddingBottom: spacing.sm }}>
        <Segments
          options={[
            {
              value: 'followers',
              label: t('profile.follows.followers'),
              count: profile.followerCount,
            },
            {
              value: 'following',
              label: t('profile.follows.following'),
              count: profile.followingCount,
            },
          ]}
          value={direction}
          onChange={(nextDirection) => router.setParams({ direction: nextDirection })}
        />
      </View>
      <FollowList key={direction} userId={profile.id} direction={direction} />
    </>
  );
}

export function FollowsScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ userId: string; direction?: string }>();
  const direction = params.direction === 'following' ? 'following' : 'followers';

  const { query, profile } = useVisibleProfile(params.userId);
  const notFound = <NotFoundState message={t('profile.notFound')} />;

  return (
    <MemberGate title={t(`profile.follows.${direction}`)}>
      {() => (
        <Screen header={<BackHeader title={profile?.nickname ?? t('profile.title')} />}>
          <QueryView
            query={query}
            skeleton={<ListSkeleton rowCount={8} variant="row" />}
            notFound={notFound}
          >
            {() =>
              profile ? <FollowSegments profile={profile} direction={direction} /> : notFound
            }
          </QueryView>
        </Screen>
      )}
    </MemberGate>
  );
}
