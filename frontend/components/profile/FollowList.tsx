import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useProfile } from '../../hooks/account/useProfile';
import { useUid } from '../../hooks/account/useSession';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useFollowList, useRemoveFollower } from '../../hooks/profile/useFollowList';
import type { FollowDirection } from '../../services/profile/follows';
import { confirmAction } from '../../store/dialogStore';
import { requireMember } from '../../store/signInPromptStore';
import { MemberRow } from '../account/MemberRow';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { List } from '../common/List';
import { ListSkeleton } from '../common/ListSkeleton';
import { QueryView } from '../common/QueryView';
import { FollowButton } from './FollowButton';

function RemoveFollowerButton({ followerId }: { followerId: string }): ReactElement {
  const { t } = useTranslation();
  const nickname = useProfile(followerId).data?.nickname ?? '';
  const removeFollower = useRemoveFollower();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('profile.follows.removeTitle', { nickname }),
      message: t('profile.follows.removeMessage'),
      confirmLabel: t('profile.follows.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) removeFollower.mutate(followerId);
  }

  return (
    <Button
      label={t('profile.follows.removeConfirm')}
      variant="secondary"
      size="small"
      isLoading={removeFollower.isPending}
      onPress={() => requireMember(confirmRemoval)}
    />
  );
}

interface FollowListProps {
  userId: string;
  direction: FollowDirection;
}

export function FollowList({ userId, direction }: FollowListProps): ReactElement {
  const { t } = useTranslation();
  const isOwner = useUid() === userId;
  const query = useFollowList(userId, direction);
  const canRemove = isOwner && direction === 'followers';

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={8} variant="row" />}>
      {(memberIds) => (
        <List
          hasGutter
          data={memberIds}
          keyExtractor={(memberId) => memberId}
          renderItem={({ item: memberId }) => (
            <MemberRow
              userId={memberId}
              trailing={
                canRemove ? (
                  <RemoveFollowerButton key={memberId} followerId={memberId} />
                ) : (
                  <FollowButton userId={memberId} />
                )
              }
            />
          )}
          paging={query}
          onRefresh={query.refetch}
          ListEmptyComponent={
            <EmptyState
              icon="group"
              title={t(`profile.follows.empty.${direction}`)}
              message={t('profile.follows.empty.message')}
              action={
                isOwner
                  ? {
                      label: t('profile.findMembers'),
                      onPress: () => router.push('/search?scope=members'),
                    }
                  : undefined
              }
            />
          }
        />
      )}
    </QueryView>
  );
}
