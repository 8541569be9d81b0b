import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import type { PostAttachments } from '../../hooks/community/usePostAttachments';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';
import { RegionSheet } from '../region/RegionSheet';
import { spacing } from '../theme/tokens';

interface PostToolbarProps {
  attachments: PostAttachments;
  canAddPoll: boolean;
  disabled: boolean;
}

export function PostToolbar({ attachments, canAddPoll, disabled }: PostToolbarProps): ReactElement {
  const { draftPhotos, video, poll, setRegionCode } = attachments;
  const { t } = useTranslation();
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  return (
    <Row style={styles.toolbar}>
      <IconButton
        icon="add-a-photo"
        color="primaryText"
        label={t('media.addPhoto')}
        disabled={disabled || !draftPhotos.canAdd}
        onPress={draftPhotos.addPhotos}
      />
      <IconButton
        icon="smart-display"
        color="primaryText"
        label={t('community.compose.addVideo')}
        disabled={disabled || video.isAdded}
        onPress={video.add}
      />
      {canAddPoll && (
        <IconButton
          icon="poll"
          color="primaryText"
          label={t('community.compose.addPoll')}
          disabled={disabled || poll.isAdded}
          onPress={poll.add}
        />
      )}
      <IconButton
        icon="place"
        color="primaryText"
        label={t('community.compose.chooseRegion')}
        disabled={disabled}
        onPress={() => setIsChoosingRegion(true)}
      />
      <RegionSheet
        isOpen={isChoosingRegion}
        onClose={() => setIsChoosingRegion(false)}
        onSelect={setRegionCode}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ toolbar: { marginLeft: -spacing.sm } });
