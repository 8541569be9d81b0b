import type { Comment } from '@onetwo/domain/community/comment';
import { getFeedItemAuthorId } from '@onetwo/domain/community/feed';
import type { Post } from '@onetwo/domain/community/post';
import { filterBlocked } from '@onetwo/domain/moderation/block';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFirstFrame } from '../../hooks/common/useIsFirstFrame';
import { useTranslation } from '../../hooks/common/useTranslation';
import { getPostQueryKey } from '../../hooks/community/postCache';
import { useComments } from '../../hooks/community/useComments';
import { useContentActions } from '../../hooks/community/useContentActions';
import { usePost } from '../../hooks/community/usePost';
import { useBlockedUserIds } from '../../hooks/moderation/useBlockedUserIds';
import { BackHeader } from '../common/BackHeader';
import { IconButton } from '../common/IconButton';
import { NotFoundState } from '../common/NotFoundState';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { GUTTER, spacing } from '../theme/tokens';
import { CommentBar } from './CommentBar';
import { PostText } from './PostArticle';
import { PostSkeleton } from './PostSkeleton';
import { PostThread } from './PostThread';

interface LoadedPostProps {
  post: Post;
  linkedCommentId: string | null;
  onShowPostActions: (post: Post) => void;
  onShowCommentActions: (comment: Comment) => void;
}

function LoadedPost(props: LoadedPostProps): ReactElement {
  const { post, linkedCommentId, onShowPostActions, onShowCommentActions } = props;
  const { t } = useTranslation();
  const [focusedCommentId, setFocusedCommentId] = useState(linkedCommentId);
  const [repliedComment, setRepliedComment] = useState<Comment | null>(null);
  const comments = useComments(post, focusedCommentId);

  const header = (
    <BackHeader title={t(`community.boards.${post.board}`)}>
      <IconButton
        icon="more-horiz"
        label={t('common.actions.more')}
        onPress={() => onShowPostActions(post)}
      />
    </BackHeader>
  );
  const commentBar = (
    <CommentBar
      postId={post.id}
      participantIds={[...(post.authorId ? [post.authorId] : []), ...comments.authorIds]}
      repliedComment={repliedComment}
      onCancelReply={() => setRepliedComment(null)}
      onCreated={(commentId) => {
        setRepliedComment(null);
        setFocusedCommentId(commentId);
      }}
    />
  );
  return (
    <Screen avoidsKeyboard header={header} footer={post.status === 'visible' && commentBar}>
      <PostThread
        post={post}
        comments={comments}
        focusedCommentId={focusedCommentId}
        onReply={setRepliedComment}
        onShowCommentActions={onShowCommentActions}
      />
    </Screen>
  );
}

interface PostScreenProps {
  postId: string;
  linkedCommentId: string | null;
}

function LivePost({ postId, linkedCommentId }: PostScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = usePost(postId);
  const blockedUserIds = useBlockedUserIds();
  // Here, so that a deletion can go back after the listener has already replaced the post.
  const { showPostActions, showCommentActions } = useContentActions();
  const [post] = filterBlocked(query.data ? [query.data] : [], blockedUserIds, getFeedItemAuthorId);

  if (post) {
    return (
      <LoadedPost
        post={post}
        linkedCommentId={linkedCommentId}
        onShowPostActions={showPostActions}
        onShowCommentActions={showCommentActions}
      />
    );
  }
  const notFoundView = <NotFoundState message={t('community.post.notFound')} />;
  return (
    <Screen header={<BackHeader />}>
      <QueryView query={query} skeleton={<PostSkeleton />} notFound={notFoundView}>
        {() => notFoundView}
      </QueryView>
    </Screen>
  );
}

/** A post that is in memory, as after a tap on its row, shows its text before the rest mounts. */
export function PostScreen(props: PostScreenProps): ReactElement {
  const { t } = useTranslation();
  const isFirstFrame = useIsFirstFrame();
  const blockedUserIds = useBlockedUserIds();
  const cachedPost = useQueryClient().getQueryData<Post | null>(getPostQueryKey(props.postId));
  const [post] = filterBlocked(cachedPost ? [cachedPost] : [], blockedUserIds, getFeedItemAuthorId);
  if (!isFirstFrame || !post) return <LivePost {...props} />;
  return (
    <Screen header={<BackHeader title={t(`community.boards.${post.board}`)} />}>
      <View aria-busy style={styles.text}>
        <PostText post={post} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});
