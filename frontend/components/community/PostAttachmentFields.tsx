import { parseYouTubeId } from '@onetwo/domain/media/youtube';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import type { PostAttachments } from '../../hooks/community/usePostAttachments';
import type { PostFormControl } from '../../hooks/community/usePostForm';
import { useRegionName } from '../../hooks/region/useRegionName';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { PhotoStrip } from '../media/PhotoStrip';
import { YouTubeThumbnail } from '../media/YouTubeThumbnail';
import { radius, spacing } from '../theme/tokens';
import { PollFields } from './PollFields';

function VideoField({
  control,
  onRemove,
}: {
  control: PostFormControl;
  onRemove: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const videoLink = useWatch({ control, name: 'videoLink' });
  const youtubeId = parseYouTubeId(videoLink);
  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="videoLink"
        label={t('community.compose.videoLink')}
        placeholder="https://youtu.be/…"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={videoLink === ''}
        trailing={
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('community.compose.removeVideo')}
            onPress={onRemove}
          />
        }
      />
      {youtubeId !== null && <YouTubeThumbnail youtubeId={youtubeId} style={styles.video} />}
    </Column>
  );
}

interface PostAttachmentFieldsProps {
  control: PostFormControl;
  attachments: PostAttachments;
}

/** A field for each attachment that the post has. */
export function PostAttachmentFields({
  control,
  attachments,
}: PostAttachmentFieldsProps): ReactElement {
  const { draftPhotos, video, poll, regionCode, setRegionCode } = attachments;
  const { t } = useTranslation();
  const regionName = useRegionName(regionCode);
  return (
    <>
      {(draftPhotos.photos.length > 0 || draftPhotos.isPreparing) && (
        <Column gap="xs">
          <PhotoStrip draftPhotos={draftPhotos} />
          <Text variant="caption" color="textSecondary">
            {t('community.compose.photosHint')}
          </Text>
        </Column>
      )}
      {video.isAdded && <VideoField control={control} onRemove={video.remove} />}
      {poll.isAdded && <PollFields control={control} onRemove={poll.remove} />}
      {regionName !== null && (
        <ListGroup>
          <ListRow
            icon="place"
            title={regionName}
            subtitle={t('community.compose.regionHint')}
            trailing={
              <IconButton
                icon="close"
                color="textSecondary"
                label={t('community.compose.removeRegion')}
                onPress={() => setRegionCode(null)}
              />
            }
            style={styles.region}
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: 160, aspectRatio: 16 / 9, borderRadius: radius.md },
  region: { paddingRight: spacing.xs },
});
