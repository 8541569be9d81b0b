import { idSchema } from '@onetwo/domain/common/document';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PostScreen } from '../../components/community/PostScreen';

export default function PostRoute(): ReactElement {
  const { postId, commentId } = useLocalSearchParams<{ postId: string; commentId?: string }>();
  const linkedCommentId = idSchema.safeParse(commentId).data ?? null;
  return (
    <PostScreen
      key={`${postId}/${linkedCommentId}`}
      postId={postId}
      linkedCommentId={linkedCommentId}
    />
  );
}
