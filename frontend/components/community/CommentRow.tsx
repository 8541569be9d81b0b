import type { Comment } from '@onetwo/domain/community/comment';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import { MemberLabel } from '../account/MemberLabel';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { createStyles } from '../theme/createStyles';
import { GUTTER, MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { LikeButton } from './LikeButton';
import { LinkedText } from './LinkedText';

/** Where the author's name starts, after the avatar. */
const TEXT_INDENT = 34;

interface CommentRowProps {
  comment: Comment;
  isByPostAuthor: boolean;
  isHighlighted: boolean;
  /** Null on a post that takes no comments. */
  onReply: ((comment: Comment) => void) | null;
  onShowActions: (comment: Comment) => void;
}

export function CommentRow({
  comment,
  isByPostAuthor,
  isHighlighted,
  onReply,
  onShowActions,
}: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeTime } = useFormat();
  const isReply = comment.parentId !== null;

  return (
    <View
      testID="comment-row"
      role="listitem"
      aria-selected={isHighlighted}
      style={[styles.row, isReply && styles.reply, isHighlighted && styles.highlighted]}
    >
      <Row gap="xs" style={styles.author}>
        <MemberLabel userId={comment.authorId} showsAvatar isLink />
        {isByPostAuthor && <Pill tone="neutral" label={t('community.comments.postAuthor')} />}
      </Row>
      <View style={styles.content}>
        <View style={styles.text}>
          <LinkedText variant="bodySmall" text={comment.body} mentionedUserIds={comment.mentions} />
        </View>
        <Row gap="sm" style={styles.actions}>
          <Text variant="caption" color="textSecondary">
            {formatRelativeTime(comment.createdAt)}
          </Text>
          {onReply && (
            <Touchable style={styles.replyButton} onPress={() => onReply(comment)}>
              <Text variant="caption" color="textSecondary" isBold>
                {t('community.comments.reply')}
              </Text>
            </Touchable>
          )}
          <View style={styles.spacer} />
          {onReply && (
            <LikeButton
              postId={comment.postId}
              commentId={comment.id}
              serverCount={comment.likeCount}
            />
          )}
          <IconButton
            icon="more-horiz"
            color="textSecondary"
            label={t('community.comments.actions')}
            onPress={() => onShowActions(comment)}
          />
        </Row>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingLeft: GUTTER, paddingRight: spacing.sm },
  reply: { paddingLeft: GUTTER + TEXT_INDENT },
  highlighted: { backgroundColor: colors.primaryTint },
  author: { minHeight: MIN_TOUCH_SIZE, paddingRight: spacing.md },
  content: { paddingLeft: TEXT_INDENT, marginTop: -spacing.xs },
  text: { paddingRight: spacing.md },
  actions: { marginTop: -spacing.sm },
  replyButton: { alignItems: 'center', justifyContent: 'center' },
  spacer: { flex: 1 },
}));
