import { zodResolver } from '@hookform/resolvers/zod';
import { getSeoulDate } from '@onetwo/domain/common/calendar';
import {
  createPostFormSchema,
  hasDraftContent,
  type PostDraft,
  type ValidPostDraft,
} from '@onetwo/domain/community/postDraft';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { i18n } from '../../lib/i18n';
import { logError } from '../../lib/logError';
import {
  clearUploadedKeys,
  deletePostDraft,
  publishPostDraft,
  savePostDraft,
  type DraftOwner,
} from '../../services/community/drafts';
import { confirmAction } from '../../store/dialogStore';
import { useServices } from '../common/useServices';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { refreshPostLists } from './postCache';

export type PostFormControl = UseFormReturn<PostDraft, unknown, ValidPostDraft>['control'];

interface PostFormOptions {
  owner: DraftOwner;
  initialDraft: PostDraft;
  onInvalid: () => void;
}

interface PostForm {
  control: PostFormControl;
  /** `stored` and `failed` describe the latest change. */
  draftStatus: 'unchanged' | 'stored' | 'failed';
  isPublishing: boolean;
  uploadedCount: number;
  hasFailed: boolean;
  setBody: (body: string) => void;
  submitForm: (onPublished: (draft: ValidPostDraft) => void) => void;
  /** Deletes the stored draft and its photos, and shows `draft` instead. */
  resetForm: (draft: PostDraft) => void;
}

function confirmStoredPoll(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('community.compose.pollConflict.title'),
    message: i18n.t('community.compose.pollConflict.message'),
    confirmLabel: i18n.t('community.compose.pollConflict.accept'),
    cancelLabel: i18n.t('community.compose.pollConflict.keepDraft'),
    icon: 'poll',
  });
}

/** The compose form. Every change is stored on the device until the post is published. */
export function usePostForm(options: PostFormOptions): PostForm {
  const { owner, initialDraft, onInvalid } = options;
  const services = useServices();
  const queryClient = useQueryClient();
  const { requestIfUndetermined } = useNotificationPermission();
  const [draftStatus, setDraftStatus] = useState<PostForm['draftStatus']>('unchanged');
  const [uploadedCount, setUploadedCount] = useState(0);
  // State would change a render too late for a double tap.
  const isSubmittingRef = useRef(false);
  const { control, subscribe, handleSubmit, setValue, getValues, reset } = useForm<
    PostDraft,
    unknown,
    ValidPostDraft
  >({
    defaultValues: initialDraft,
    resolver: (...parameters) =>
      zodResolver(createPostFormSchema(getSeoulDate(Date.now())))(...parameters),
  });

  function discardDraft(photos: PostDraft['photos']): Promise<void> {
    return deletePostDraft(services, owner, photos).catch((error: unknown) =>
      logError('Deleting the post draft failed', error),
    );
  }

  useEffect(() => {
    function storeDraft({ values }: { values: PostDraft }): void {
      const hasContent = hasDraftContent(values);
      const storing = hasContent
        ? savePostDraft(services, owner, values)
        : deletePostDraft(services, owner, []);
      storing.then(
        () => setDraftStatus(hasContent ? 'stored' : 'unchanged'),
        () => setDraftStatus(hasContent ? 'failed' : 'unchanged'),
      );
    }
    return subscribe({ formState: { values: true }, callback: storeDraft });
  }, [subscribe, services, owner]);

  /** Resolves with the post's id, or null if the author keeps the draft for the sake of its poll. */
  async function publishDraft(draft: ValidPostDraft): Promise<string | null> {
    const publication = await publishPostDraft(services, owner, draft, (photos, count) => {
      // With their keys in the form, a retry skips the photos that arrived.
      setValue('photos', photos);
      setUploadedCount(count);
    });
    if (!publication.hasPollConflict || (await confirmStoredPoll())) return publication.postId;
    // Deleting the stored post also deletes its photos.
    setValue('photos', clearUploadedKeys(getValues('photos')));
    return null;
  }

  const publishing = useMutation({
    mutationFn: publishDraft,
    onMutate: () => setUploadedCount(0),
    onSuccess: (postId, { photos }) => {
      void refreshPostLists(queryClient);
      if (postId === null) return;
      void discardDraft(photos);
      void requestIfUndetermined();
    },
    onSettled: () => {
      isSubmittingRef.current = false;
    },
  });

  function submitForm(onPublished: (draft: ValidPostDraft) => void): void {
    void handleSubmit((draft) => {
      if (isSubmittingRef.current) return;
      isSubmittingRef.current = true;
      publishing.mutate(draft, {
        onSuccess: (postId) => {
          if (postId !== null) onPublished({ ...draft, postId });
        },
      });
    }, onInvalid)();
  }

  function resetForm(draft: PostDraft): void {
    const { photos } = getValues();
    reset(draft);
    void discardDraft(photos).then(() => setDraftStatus('unchanged'));
  }

  return {
    control,
    draftStatus,
    isPublishing: publishing.isPending || (publishing.isSuccess && publishing.data !== null),
    uploadedCount,
    hasFailed: publishing.isError,
    setBody: (body) => setValue('body', body),
    submitForm,
    resetForm,
  };
}
