import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/common/useServices';
import { useTranslation } from '../../hooks/common/useTranslation';
import { showErrorToast } from '../../store/toastStore';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';
import { YouTubeThumbnail } from './YouTubeThumbnail';

/** Starts its web view only after a tap, and stops it when the screen loses focus. */
export function YouTubePlayer({ youtubeId }: { youtubeId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { VideoEmbed } = useServices();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<'idle' | 'playing' | 'failed'>('idle');
  if (!isFocused && status !== 'idle') setStatus('idle');

  function openInYouTube(): void {
    Linking.openURL(`https://www.youtube.com/watch?v=${youtubeId}`).catch(showErrorToast);
  }

  return (
    <View style={styles.frame}>
      {status === 'idle' && (
        <Touchable
          label={t('media.playVideo')}
          onPress={() => setStatus('playing')}
          style={StyleSheet.absoluteFill}
        >
          <YouTubeThumbnail youtubeId={youtubeId} iconSize={36} style={StyleSheet.absoluteFill} />
        </Touchable>
      )}
      {status === 'playing' && (
        <VideoEmbed youtubeId={youtubeId} onError={() => setStatus('failed')} />
      )}
      {status === 'failed' && (
        <View style={styles.failure}>
          <Text variant="bodySmall" color="white" align="center">
            {t('media.videoFailed')}
          </Text>
          <Button
            label={t('media.openInYouTube')}
            icon="open-in-new"
            size="small"
            onPress={openInYouTube}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.black,
  },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
}));
