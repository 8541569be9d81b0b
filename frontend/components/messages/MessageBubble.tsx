import { toDraftPhoto, type DraftPhoto } from '@onetwo/domain/media/photo';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import type { ThreadMessage } from '../../hooks/messages/useThread';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Photo } from '../media/Photo';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';

const PHOTO_SIZE = 184;

function getMessagePhoto(message: ThreadMessage): DraftPhoto | null {
  if ('localPhoto' in message)
    return message.localPhoto && { local: message.localPhoto, key: null };
  return message.photoKey === null ? null : toDraftPhoto(message.photoKey);
}

interface MessageBubbleProps {
  message: ThreadMessage;
  isOwn: boolean;
  onOpenPhoto: (photo: DraftPhoto) => void;
  /** Opens report and block, for a received message. */
  onShowMenu?: () => void;
}

export function MessageBubble({
  message,
  isOwn,
  onOpenPhoto,
  onShowMenu,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const photo = getMessagePhoto(message);

  if (photo) {
    return (
      <Touchable
        label={t('messages.openPhoto')}
        onPress={() => onOpenPhoto(photo)}
        onLongPress={onShowMenu}
      >
        <Photo mediaKey={photo.key} local={photo.local} style={styles.photo} />
      </Touchable>
    );
  }
  if (isOwn) {
    return (
      <View style={[styles.bubble, styles.ownBubble]}>
        <Text variant="body" color="onPrimary" selectable>
          {message.text}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      onPress={onShowMenu}
      onLongPress={onShowMenu}
      style={[styles.bubble, styles.peerBubble]}
    >
      <Text variant="body">{message.text}</Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: '76%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  ownBubble: {
    borderTopRightRadius: spacing.xs,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  peerBubble: {
    borderTopLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radius.lg },
}));
