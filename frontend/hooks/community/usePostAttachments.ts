import { getSeoulDate } from '@onetwo/domain/common/calendar';
import { POLL_OPTION_MIN_COUNT } from '@onetwo/domain/community/poll';
import { POST_PHOTO_MAX_COUNT } from '@onetwo/domain/community/post';
import { millisecondsInDay } from 'date-fns/constants';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useDraftPhotos, type DraftPhotos } from '../media/useDraftPhotos';
import type { PostFormControl } from './usePostForm';

const DEFAULT_POLL_DURATION_DAYS = 3;

interface Attachment {
  isAdded: boolean;
  add: () => void;
  remove: () => void;
}

export interface PostAttachments {
  draftPhotos: DraftPhotos;
  video: Attachment;
  poll: Attachment;
  regionCode: string | null;
  setRegionCode: (regionCode: string | null) => void;
}

/** The optional parts of a post, which its toolbar adds and its fields remove. */
export function usePostAttachments(control: PostFormControl): PostAttachments {
  const { field: photos } = useController({ control, name: 'photos' });
  const { field: videoLink } = useController({ control, name: 'videoLink' });
  const { field: poll } = useController({ control, name: 'poll' });
  const { field: regionCode } = useController({ control, name: 'regionCode' });
  // The field stays while its link is empty, until the author removes it.
  const [hasVideoField, setHasVideoField] = useState(videoLink.value !== '');
  const draftPhotos = useDraftPhotos({
    photos: photos.value,
    onChange: photos.onChange,
    maxCount: POST_PHOTO_MAX_COUNT,
  });

  function removeVideo(): void {
    videoLink.onChange('');
    setHasVideoField(false);
  }

  function addPoll(): void {
    poll.onChange({
      options: Array.from({ length: POLL_OPTION_MIN_COUNT }, () => ({ text: '' })),
      endDate: getSeoulDate(Date.now() + DEFAULT_POLL_DURATION_DAYS * millisecondsInDay),
    });
  }

  return {
    draftPhotos,
    video: {
      isAdded: hasVideoField || videoLink.value !== '',
      add: () => setHasVideoField(true),
      remove: removeVideo,
    },
    poll: { isAdded: poll.value !== null, add: addPoll, remove: () => poll.onChange(null) },
    regionCode: regionCode.value,
    setRegionCode: regionCode.onChange,
  };
}
