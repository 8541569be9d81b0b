import type { AlbumItem } from '@onetwo/domain/profile/albumItem';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUid } from '../../hooks/account/useSession';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useDeleteAlbumItem } from '../../hooks/profile/useAlbumMutations';
import { ALBUM_COLUMN_COUNT } from '../../hooks/profile/useProfileContent';
import { useTournamentMode } from '../../hooks/profile/useTournamentMode';
import { confirmDeletion } from '../../store/dialogStore';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Photo } from '../media/Photo';
import { YouTubeThumbnail } from '../media/YouTubeThumbnail';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';

interface AlbumRowProps {
  items: AlbumItem[];
  ownerId: string;
  /** Shows a remove button on each item. */
  isEditing: boolean;
  onOpen: (item: AlbumItem) => void;
}

export function AlbumRow({ items, ownerId, isEditing, onOpen }: AlbumRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShortDate } = useFormat();
  const isOwner = useUid() === ownerId;
  const hidesVideos = useTournamentMode().isEnabled && isOwner;
  const deleteItem = useDeleteAlbumItem(ownerId);

  async function confirmRemoval({ id }: AlbumItem): Promise<void> {
    const isConfirmed = await confirmDeletion(t('profile.album.removeTitle'));
    if (isConfirmed) deleteItem.mutate(id);
  }

  function renderTile(item: AlbumItem): ReactElement {
    const isHidden = hidesVideos && item.kind === 'video';
    const label = t(`profile.album.${isHidden ? 'hiddenVideo' : item.kind}Label`, {
      date: formatShortDate(item.createdAt),
    });
    return (
      <View key={item.id} style={styles.tile}>
        <Touchable label={label} onPress={() => onOpen(item)} style={styles.image}>
          {item.kind === 'photo' ? (
            <Photo mediaKey={item.thumbnailKey} style={styles.image} />
          ) : (
            <YouTubeThumbnail youtubeId={item.youtubeId} style={styles.image} />
          )}
          {isHidden && (
            <View style={styles.hiddenMark}>
              <Icon name="visibility-off" size={14} color="white" />
              <Text variant="micro" color="white">
                {t('profile.album.hidden')}
              </Text>
            </View>
          )}
        </Touchable>
        {isEditing && (
          <Touchable
            label={t('profile.album.remove', { item: label })}
            onPress={() => confirmRemoval(item)}
            style={styles.removeButton}
          >
            <View style={styles.removeMark}>
              <Icon name="close" size={14} color="white" />
            </View>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {items.map(renderTile)}
      {Array.from({ length: ALBUM_COLUMN_COUNT - items.length }, (_, index) => (
        <View key={index} style={styles.tile} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  tile: { flex: 1, aspectRatio: 1, borderRadius: radius.md, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
  },
  removeMark: {
    margin: 6,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  hiddenMark: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    backgroundColor: colors.black,
  },
}));
