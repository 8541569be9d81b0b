import type { DraftPhoto } from '@onetwo/domain/media/photo';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Row } from '../../common/Stack';
import { Touchable } from '../../common/Touchable';
import { Photo } from '../../media/Photo';
import { PhotoViewer } from '../../media/PhotoViewer';
import { radius } from '../../theme/tokens';

export function EntryPhotos({ photos }: { photos: DraftPhoto[] }): ReactElement | null {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;

  return (
    <Row gap="sm" isWrapping>
      {photos.map(({ key, local }, index) => (
        <Touchable
          key={index}
          label={t('training.entry.photo', { number: index + 1 })}
          onPress={() => setOpenIndex(index)}
          style={styles.tile}
        >
          <Photo mediaKey={key} local={local} style={styles.photo} />
        </Touchable>
      ))}
      <PhotoViewer photos={photos} index={openIndex} onClose={() => setOpenIndex(null)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Two photos share a line, and an odd last one fills its own.
  tile: { flexGrow: 1, flexBasis: '40%' },
  photo: { width: '100%', height: 180, borderRadius: radius.lg },
});
