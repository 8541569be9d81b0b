import type { PostDraft, ValidPostDraft } from '@onetwo/domain/community/postDraft';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useMentionInput } from '../../hooks/community/useMentionInput';
import { usePostAttachments } from '../../hooks/community/usePostAttachments';
import { usePostForm } from '../../hooks/community/usePostForm';
import { playHaptic } from '../../lib/haptics';
import type { DraftOwner } from '../../services/community/drafts';
import { confirmAction } from '../../store/dialogStore';
import { showNewestPosts } from '../../store/feedStore';
import { requireMember } from '../../store/signInPromptStore';
import { showToast } from '../../store/toastStore';
import { FormScreen } from '../common/FormScreen';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { spacing } from '../theme/tokens';
import { MentionSuggestions } from './MentionSuggestions';
import { PostAttachmentFields } from './PostAttachmentFields';
import { PostFields } from './PostFields';
import { PostToolbar } from './PostToolbar';

interface PublishStatusProps {
  hasFailed: boolean;
  upload: { done: number; total: number } | null;
}

function PublishStatus({ hasFailed, upload }: PublishStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (upload) {
    const label = t('community.compose.uploading', upload);
    return (
      <Column gap="xs">
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        {/* Writing the post is the last step. */}
        <ProgressBar label={label} progress={upload.done / (upload.total + 1)} />
      </Column>
    );
  }
  if (!isOnline) return <Notice tone="warning" message={t('community.compose.offline')} />;
  return hasFailed ? <Notice tone="danger" message={t('community.compose.failed')} /> : null;
}

interface PostFormProps {
  owner: DraftOwner;
  storedDraft: PostDraft | null;
  /** Creates what the form holds without a stored draft. */
  createDraft: () => PostDraft;
}

export function PostForm({ owner, storedDraft, createDraft }: PostFormProps): ReactElement {
  const { t } = useTranslation();
  const { editedPost } = owner;
  const isOnline = useIsOnline();
  const [initialDraft] = useState(() => storedDraft ?? createDraft());
  const [isRestored, setIsRestored] = useState(storedDraft !== null);
  const form = usePostForm({
    owner,
    initialDraft,
    onInvalid: () => showToast('error', t('common.errors.invalidInput')),
  });
  const { control, draftStatus, isPublishing, uploadedCount } = form;
  // A stored draft survives leaving, so only one that SQLite refused needs the question.
  const { leave } = useDiscardGuard(draftStatus === 'failed');
  const attachments = usePostAttachments(control);
  const photoCount = attachments.draftPhotos.photos.length;
  const mentionInput = useMentionInput(useWatch({ control, name: 'body' }), form.setBody);

  function showPublishedPost({ postId, board }: ValidPostDraft): void {
    playHaptic('success');
    showToast('success', t(editedPost ? 'community.compose.updated' : 'community.compose.posted'));
    if (editedPost) {
      leave();
      return;
    }
    showNewestPosts(board);
    leave(() => router.replace({ pathname: '/posts/[postId]', params: { postId } }));
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('community.compose.discardTitle'),
      confirmLabel: t('community.compose.discardDraft'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    form.resetForm(createDraft());
    setIsRestored(false);
  }

  return (
    <FormScreen
      title={t(editedPost ? 'community.compose.editTitle' : 'community.compose.newTitle')}
      submitLabel={t(editedPost ? 'common.actions.save' : 'community.compose.submit')}
      onSubmit={() => requireMember(() => form.submitForm(showPublishedPost))}
      isSubmitting={isPublishing}
      isSubmitDisabled={!isOnline || attachments.draftPhotos.isPreparing}
      toolbar={
        <PostToolbar
          attachments={attachments}
          canAddPoll={editedPost === null}
          disabled={isPublishing}
        />
      }
      headerActions={
        draftStatus === 'stored' && (
          <Text variant="caption" color="textSecondary" style={{ paddingRight: spacing.md }}>
            {t('community.compose.draftStored')}
          </Text>
        )
      }
      footer={
        <>
          {mentionInput.typedMention !== null && !isPublishing && (
            <MentionSuggestions
              typedMention={mentionInput.typedMention}
              participantIds={[]}
              onChoose={mentionInput.chooseNickname}
            />
          )}
          <PublishStatus
            hasFailed={form.hasFailed}
            upload={
              isPublishing && photoCount > 0 ? { done: uploadedCount, total: photoCount } : null
            }
          />
        </>
      }
    >
      {isRestored && !isPublishing && (
        <Notice
          tone="info"
          icon="history"
          message={t('community.compose.draftRestored')}
          action={{ label: t('community.compose.discardDraft'), onPress: confirmDiscard }}
        />
      )}
      <Column gap="lg" style={{ pointerEvents: isPublishing ? 'none' : 'auto' }}>
        <PostFields control={control} onBodySelectionChange={mentionInput.onSelectionChange} />
        <PostAttachmentFields control={control} attachments={attachments} />
        {editedPost?.poll && (
          <Text variant="caption" color="textSecondary">
            {t('community.compose.pollLocked')}
          </Text>
        )}
      </Column>
    </FormScreen>
  );
}
