import type { Corner } from '@onetwo/domain/tournaments/bout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Text } from '../../common/Text';
import { useTheme } from '../../theme/useTheme';

/** A corner's colour with its initial, so that colour is never the only sign. */
export function CornerTag({ corner, size = 20 }: { corner: Corner; size?: number }): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const backgroundColor = colors[tones[corner].foreground];
  return (
    <View
      style={[styles.tag, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}
    >
      <Text
        aria-label={t(`tournaments.corners.${corner}`)}
        fontSize={size * 0.58}
        isBold
        color="onSolid"
      >
        {t(`tournaments.cornerInitials.${corner}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ tag: { alignItems: 'center', justifyContent: 'center' } });
