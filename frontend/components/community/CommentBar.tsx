import { getTextLength } from '@onetwo/domain/common/text';
import {
  COMMENT_MAX_LENGTH,
  commentBodySchema,
  type Comment,
} from '@onetwo/domain/community/comment';
import { ensureMention } from '@onetwo/domain/community/mentions';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, View, type TextInput as NativeTextInput } from 'react-native';
import { useProfile } from '../../hooks/account/useProfile';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useCreateComment } from '../../hooks/community/useComments';
import { useMentionInput } from '../../hooks/community/useMentionInput';
import { translateReason } from '../../lib/errors';
import { requireMember } from '../../store/signInPromptStore';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { TextInput } from '../common/TextInput';
import { createStyles } from '../theme/createStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { MentionSuggestions } from './MentionSuggestions';

/** The counter appears once the text is this close to its limit. */
const COUNTER_THRESHOLD = 0.9 * COMMENT_MAX_LENGTH;

function ReplyBanner({
  comment,
  onCancel,
}: {
  comment: Comment;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const nickname = useProfile(comment.authorId).data?.nickname;
  return (
    <Row gap="sm">
      <Icon name="subdirectory-arrow-right" size={18} color="primaryText" />
      <View style={styles.fill}>
        <Text variant="caption" color="primaryText" isBold numberOfLines={1}>
          {nickname
            ? t('community.comments.replyingTo', { nickname })
            : t('community.comments.reply')}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {comment.body}
        </Text>
      </View>
      <IconButton icon="close" label={t('community.comments.cancelReply')} onPress={onCancel} />
    </Row>
  );
}

interface CommentBarProps {
  postId: string;
  participantIds: string[];
  repliedComment: Comment | null;
  onCancelReply: () => void;
  onCreated: (commentId: string) => void;
}

export function CommentBar(props: CommentBarProps): ReactElement {
  const { postId, participantIds, repliedComment, onCancelReply, onCreated } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const inputRef = useRef<NativeTextInput>(null);
  const [text, setText] = useState('');
  const [errorReason, setErrorReason] = useState<string | null>(null);
  const { typedMention, onSelectionChange, chooseNickname } = useMentionInput(text, setText);
  const creation = useCreateComment();
  const textLength = getTextLength(text);
  // A reply to a reply joins the top-level comment, so a mention says whom it answers.
  const addressee = useProfile(repliedComment?.parentId ? repliedComment.authorId : null).data;
  useDiscardGuard(textLength > 0);

  useEffect(() => {
    if (repliedComment) inputRef.current?.focus();
  }, [repliedComment]);

  function sendComment(): void {
    const { data: body, error } = commentBodySchema.safeParse(
      addressee ? ensureMention(text, addressee.nickname) : text,
    );
    setErrorReason(error?.issues[0]?.message ?? null);
    if (body === undefined) return;
    const onSuccess = (commentId: string): void => {
      // Text typed while the comment was on its way stays.
      setText((current) => (current.startsWith(text) ? current.slice(text.length) : current));
      onCreated(commentId);
    };
    requireMember((authorId) =>
      creation.mutate({ postId, authorId, body, repliedComment }, { onSuccess }),
    );
  }

  return (
    <Column gap="sm">
      {typedMention !== null && (
        <MentionSuggestions
          typedMention={typedMention}
          participantIds={participantIds}
          onChoose={(nickname) => {
            chooseNickname(nickname);
            inputRef.current?.focus();
          }}
        />
      )}
      {repliedComment && <ReplyBanner comment={repliedComment} onCancel={onCancelReply} />}
      {errorReason && (
        <Text role="alert" variant="caption" color="danger">
          {translateReason(errorReason)}
        </Text>
      )}
      {textLength >= COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          color={textLength > COMMENT_MAX_LENGTH ? 'danger' : 'textSecondary'}
        >
          {textLength} / {COMMENT_MAX_LENGTH}
        </Text>
      )}
      <Row gap="sm" style={styles.inputRow}>
        <TextInput
          ref={inputRef}
          multiline
          aria-label={t('community.comments.label')}
          placeholder={t(
            isOnline ? 'community.comments.placeholder' : 'community.comments.offline',
          )}
          value={text}
          onChangeText={(newText) => {
            setText(newText);
            setErrorReason(null);
          }}
          onSelectionChange={onSelectionChange}
          style={styles.input}
        />
        {creation.isPending ? (
          <ActivityIndicator color={colors.primaryText} style={styles.spinner} />
        ) : (
          <IconButton
            icon="arrow-upward"
            variant="filled"
            label={t('common.actions.send')}
            disabled={textLength === 0 || !isOnline}
            onPress={sendComment}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  inputRow: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceMuted,
  },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
}));
