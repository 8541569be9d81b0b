import type { Post } from '@onetwo/domain/community/post';
import type { ReactElement } from 'react';
import { useUid } from '../../hooks/account/useSession';
import { useTranslation } from '../../hooks/common/useTranslation';
import { usePostVideoId } from '../../hooks/community/usePost';
import { useTournamentMode } from '../../hooks/profile/useTournamentMode';
import { getErrorMessage } from '../../lib/errors';
import { Notice } from '../common/Notice';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';
import { Column } from '../common/Stack';
import { YouTubePlayer } from '../media/YouTubePlayer';
import { radius } from '../theme/tokens';

export function PostVideo({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { data: youtubeId, failureReason, refetch } = usePostVideoId(post);
  const isOwn = useUid() === post.authorId;
  const isInTournamentMode = useTournamentMode().isEnabled;

  if (youtubeId === null) {
    return (
      <Notice tone="neutral" icon="videocam-off" message={t('community.post.videoUnavailable')} />
    );
  }
  if (youtubeId !== undefined) {
    return (
      <Column gap="sm">
        <YouTubePlayer youtubeId={youtubeId} />
        {isOwn && isInTournamentMode && (
          <Notice
            tone="warning"
            icon="visibility-off"
            message={t('community.post.videoHiddenFromOthers')}
          />
        )}
      </Column>
    );
  }
  if (failureReason) {
    return (
      <Notice
        tone="neutral"
        icon="videocam-off"
        message={getErrorMessage(failureReason)}
        action={{ label: t('common.actions.retry'), onPress: () => void refetch() }}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton width="100%" height={196} borderRadius={radius.lg} />
    </SkeletonGroup>
  );
}
