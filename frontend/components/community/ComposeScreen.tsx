import type { Post } from '@onetwo/domain/community/post';
import type { PostDraft } from '@onetwo/domain/community/postDraft';
import { toDraftPhoto } from '@onetwo/domain/media/photo';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useUid } from '../../hooks/account/useSession';
import { useServices } from '../../hooks/common/useServices';
import { useTranslation } from '../../hooks/common/useTranslation';
import { usePost, usePostVideoId } from '../../hooks/community/usePost';
import { usePostDraft } from '../../hooks/community/usePostDraft';
import { createDocumentId } from '../../services/common/documents';
import type { DraftOwner } from '../../services/community/drafts';
import { useFeedStore } from '../../store/feedStore';
import { useSettingsStore } from '../../store/settingsStore';
import { BackHeader } from '../common/BackHeader';
import { GuestState } from '../common/GuestState';
import { NotFoundState } from '../common/NotFoundState';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { PostForm } from './PostForm';
import { PostSkeleton } from './PostSkeleton';

function ComposeFrame({ children }: { children: ReactNode }): ReactElement {
  return <Screen header={<BackHeader />}>{children}</Screen>;
}

/** The loading, error and not-found states of a query that the form waits for. */
function UnavailableForm({ query }: { query: UseQueryResult<unknown> }): ReactElement {
  return (
    <ComposeFrame>
      <QueryView query={query} skeleton={<PostSkeleton />}>
        {() => <NotFoundState />}
      </QueryView>
    </ComposeFrame>
  );
}

function DraftLoader(props: { owner: DraftOwner; createDraft: () => PostDraft }): ReactElement {
  const query = usePostDraft(props.owner);
  if (!query.data) return <UnavailableForm query={query} />;
  return <PostForm {...props} storedDraft={query.data.draft} />;
}

function NewPostForm({ uid }: { uid: string }): ReactElement {
  const { firestore } = useServices();
  const createDraft = (): PostDraft => ({
    postId: createDocumentId(firestore),
    board: useFeedStore.getState().board,
    title: '',
    body: '',
    photos: [],
    videoLink: '',
    regionCode: useSettingsStore.getState().regionCode,
    poll: null,
  });
  return <DraftLoader owner={{ uid, editedPost: null }} createDraft={createDraft} />;
}

function ExistingPostForm({ uid, livePost }: { uid: string; livePost: Post }): ReactElement {
  // The form keeps the version that it opened with, also while its own save arrives.
  const [post] = useState(livePost);
  const videoQuery = usePostVideoId(post);
  const youtubeId = videoQuery.data;
  if (youtubeId === undefined) return <UnavailableForm query={videoQuery} />;
  const createDraft = (): PostDraft => ({
    postId: post.id,
    board: post.board,
    title: post.title,
    body: post.body,
    photos: post.photoKeys.map(toDraftPhoto),
    videoLink: youtubeId === null ? '' : `https://youtu.be/${youtubeId}`,
    regionCode: post.regionCode,
    poll: null,
  });
  return <DraftLoader owner={{ uid, editedPost: post }} createDraft={createDraft} />;
}

function ExistingPostLoader({ uid, postId }: { uid: string; postId: string }): ReactElement {
  const query = usePost(postId);
  const post = query.data;
  if (post?.authorId !== uid || post.status !== 'visible') return <UnavailableForm query={query} />;
  return <ExistingPostForm uid={uid} livePost={post} />;
}

/** Writes a new post, or edits `postId`. */
export function ComposeScreen({ postId }: { postId: string | null }): ReactElement {
  const { t } = useTranslation();
  const uid = useUid();
  if (uid === null) {
    return (
      <ComposeFrame>
        <GuestState
          icon="edit"
          title={t('community.compose.guestTitle')}
          message={t('community.compose.guestMessage')}
        />
      </ComposeFrame>
    );
  }
  return postId === null ? (
    <NewPostForm key={uid} uid={uid} />
  ) : (
    <ExistingPostLoader key={uid} uid={uid} postId={postId} />
  );
}
