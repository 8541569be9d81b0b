import { parseYouTubeId } from '@onetwo/domain/media/youtube';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/common/useServices';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useAddAlbumVideo } from '../../hooks/profile/useAlbumMutations';
import { createDocumentId } from '../../services/common/documents';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Column } from '../common/Stack';
import { TextField } from '../common/TextField';

interface AlbumVideoSheetProps {
  uid: string;
  isOpen: boolean;
  onClose: () => void;
}

export function AlbumVideoSheet({ uid, isOpen, onClose }: AlbumVideoSheetProps): ReactElement {
  const { t } = useTranslation();
  const { firestore } = useServices();
  const addVideo = useAddAlbumVideo(uid);
  const [itemId, setItemId] = useState(() => createDocumentId(firestore));
  const [link, setLink] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeLink(nextLink: string): void {
    setLink(nextLink);
    setIsInvalid(false);
  }

  function finishAddition(): void {
    setLink('');
    setItemId(createDocumentId(firestore));
    onClose();
  }

  function submitLink(): void {
    const youtubeId = parseYouTubeId(link);
    if (youtubeId === null) setIsInvalid(true);
    else addVideo.mutate({ itemId, youtubeId }, { onSuccess: finishAddition });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('profile.album.videoTitle')}>
      <Column gap="lg">
        <TextField
          label={t('profile.album.videoLink')}
          placeholder="https://youtu.be/…"
          hint={t('profile.album.videoHint')}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={link}
          error={isInvalid ? 'profile.errors.invalidVideoLink' : undefined}
          onChangeText={changeLink}
          onSubmitEditing={submitLink}
        />
        <Button
          label={t('profile.album.addToAlbum')}
          size="large"
          isLoading={addVideo.isPending}
          onPress={submitLink}
        />
      </Column>
    </Sheet>
  );
}
