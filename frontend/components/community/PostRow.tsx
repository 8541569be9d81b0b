import type { Post } from '@onetwo/domain/community/post';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import { getPostQueryKey } from '../../hooks/community/postCache';
import { MemberLabel } from '../account/MemberLabel';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Photo } from '../media/Photo';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { LikeButton } from './LikeButton';

/** More than two lines can show; laying out the whole body would slow scrolling. */
const SNIPPET_MAX_LENGTH = 160;

function Mark({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="xxs">
      <Icon name={icon} size={14} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}

export function PostRow({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatRelativeTime } = useFormat();
  const { isCompact } = useTheme();
  const queryClient = useQueryClient();
  const thumbnailKey = post.thumbnailKey ?? post.photoKeys[0];

  function openPost(): void {
    // The row has the whole post, so the screen shows it without waiting for the network.
    queryClient.setQueryData(getPostQueryKey(post.id), post);
    router.push({ pathname: '/posts/[postId]', params: { postId: post.id } });
  }

  return (
    <Card isPadded={false}>
      <Touchable testID="post-row" role="link" onPress={openPost} style={styles.summary}>
        <Column gap="xxs" style={styles.fill}>
          <Row gap="sm" isWrapping>
            <Text variant="caption" color="primaryText" isBold>
              {t(`community.boards.${post.board}`)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatRelativeTime(post.createdAt)}
            </Text>
            {post.poll && <Mark icon="poll" text={t('community.post.poll')} />}
            {post.hasVideo && <Mark icon="smart-display" text={t('community.post.video')} />}
            {post.status === 'auto_hidden' && (
              <Pill tone="warning" icon="visibility-off" label={t('community.post.hiddenTitle')} />
            )}
          </Row>
          <Text variant="subheading" numberOfLines={2}>
            {post.title}
          </Text>
          <Text variant="bodySmall" color="textSecondary" numberOfLines={isCompact ? 1 : 2}>
            {post.body.slice(0, SNIPPET_MAX_LENGTH).replace(/\s+/g, ' ')}
          </Text>
        </Column>
        {thumbnailKey && (
          <Photo
            mediaKey={thumbnailKey}
            style={isCompact ? styles.compactThumbnail : styles.thumbnail}
          />
        )}
      </Touchable>
      <Row gap="xs" style={styles.footer}>
        <MemberLabel userId={post.authorId} showsAvatar style={styles.fill} />
        <LikeButton postId={post.id} commentId={null} serverCount={post.likeCount} />
        <Touchable
          label={t('community.post.commentCount', { count: post.commentCount })}
          onPress={openPost}
          style={styles.commentCount}
        >
          <Icon name="chat-bubble-outline" size={15} color="textSecondary" />
          {post.commentCount > 0 && (
            <Text variant="caption" color="textSecondary">
              {formatNumber(post.commentCount)}
            </Text>
          )}
        </Touchable>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  fill: { flex: 1 },
  thumbnail: { width: 76, height: 76, borderRadius: radius.md },
  compactThumbnail: { alignSelf: 'flex-start', width: 52, height: 52, borderRadius: radius.md },
  footer: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  commentCount: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
