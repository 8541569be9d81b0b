import type { Post } from '@onetwo/domain/community/post';
import type { PropsWithChildren, ReactElement } from 'react';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useRegionName } from '../../hooks/region/useRegionName';
import { MemberRow } from '../account/MemberRow';
import { Notice } from '../common/Notice';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { LikeButton } from './LikeButton';
import { LinkedText } from './LinkedText';
import { PhotoPager } from './PhotoPager';
import { PollCard } from './PollCard';
import { PostVideo } from './PostVideo';

/** A post's text and author. `children` follow them. */
export function PostText({ post, children }: PropsWithChildren<{ post: Post }>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const details = [
    formatRelativeTime(post.createdAt),
    useRegionName(post.regionCode),
    post.revision > 0 && t('community.post.edited'),
  ];
  const hiddenKind = post.status === 'removed' ? 'removed' : 'hidden';

  return (
    <Column testID="post-body" gap="lg">
      {post.status !== 'visible' && (
        <Notice
          tone={hiddenKind === 'removed' ? 'danger' : 'warning'}
          icon="visibility-off"
          title={t(`community.post.${hiddenKind}Title`)}
          message={t(`community.post.${hiddenKind}Message`)}
        />
      )}
      <Text variant="title" role="heading">
        {post.title}
      </Text>
      <MemberRow userId={post.authorId} subtitle={details.filter(Boolean).join(' · ')} />
      <LinkedText variant="body" text={post.body} mentionedUserIds={post.mentions} />
      {children}
    </Column>
  );
}

export function PostArticle({ post }: { post: Post }): ReactElement {
  return (
    <PostText post={post}>
      {post.photoKeys.length > 0 && <PhotoPager photoKeys={post.photoKeys} />}
      {post.hasVideo && <PostVideo post={post} />}
      {post.poll && <PollCard post={post} poll={post.poll} />}
      {post.status === 'visible' && (
        <LikeButton isProminent postId={post.id} commentId={null} serverCount={post.likeCount} />
      )}
    </PostText>
  );
}
