import type { Comment } from '@onetwo/domain/community/comment';
import type { Post } from '@onetwo/domain/community/post';
import { router } from 'expo-router';
import { goBack } from '../../lib/navigation';
import { confirmDeletion, showActionSheet, type SheetAction } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';
import { useUid } from '../account/useSession';
import { useTranslation } from '../common/useTranslation';
import { useModerationActions } from '../moderation/useModerationActions';
import { useDeleteComment } from './useComments';
import { useDeletePost } from './usePost';

interface ContentActions {
  showPostActions: (post: Post) => void;
  showCommentActions: (comment: Comment) => void;
}

/** The action sheets of a post and its comments: the author's own, or report and block. */
export function useContentActions(): ContentActions {
  const { t } = useTranslation();
  const uid = useUid();
  const getModerationActions = useModerationActions();
  const postDeletion = useDeletePost();
  const commentDeletion = useDeleteComment();

  function createDeleteAction(kind: 'post' | 'comments', onConfirm: () => void): SheetAction {
    return {
      label: t('common.actions.delete'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: async () => {
        const isConfirmed = await confirmDeletion(
          t(`community.${kind}.deleteTitle`),
          t(`community.${kind}.deleteMessage`),
        );
        if (isConfirmed) onConfirm();
      },
    };
  }

  function getOwnPostActions({ id: postId, status }: Post): SheetAction[] {
    const editAction: SheetAction = {
      label: t('common.actions.edit'),
      icon: 'edit',
      onPress: () => router.push({ pathname: '/compose', params: { postId } }),
    };
    const deleteAction = createDeleteAction('post', () =>
      postDeletion.mutate(postId, {
        onSuccess: () => {
          showToast('success', t('community.post.deleted'));
          goBack();
        },
      }),
    );
    return status === 'visible' ? [editAction, deleteAction] : [deleteAction];
  }

  function showPostActions(post: Post): void {
    const { id: targetId, authorId: ownerId, revision } = post;
    showActionSheet({
      actions:
        uid !== null && ownerId === uid
          ? getOwnPostActions(post)
          : getModerationActions({ targetType: 'post', targetId, ownerId, revision }, goBack),
    });
  }

  function showCommentActions(comment: Comment): void {
    const { id: targetId, authorId: ownerId, postId: parentId } = comment;
    const deleteAction = createDeleteAction('comments', () =>
      commentDeletion.mutate(comment, {
        onSuccess: () => showToast('success', t('community.comments.deleted')),
      }),
    );
    showActionSheet({
      actions:
        uid !== null && ownerId === uid
          ? [deleteAction]
          : getModerationActions({ targetType: 'comment', targetId, ownerId, parentId }),
    });
  }

  return { showPostActions, showCommentActions };
}
