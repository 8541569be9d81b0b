import { getEntrant, type Bout, type Corner } from '@onetwo/domain/tournaments/bout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Card } from '../../common/Card';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatCornerName, formatCornerResult } from '../boutLabels';
import { CornerTag } from './CornerTag';

interface CornerCardProps {
  bout: Bout;
  corner: Corner;
  boutsById: ReadonlyMap<string, Bout>;
  isSelected?: boolean;
  onPress?: () => void;
  label?: string;
  children?: ReactNode;
}

/** One side of a bout. It shares the width of its row with the other side. */
export function CornerCard({
  bout,
  corner,
  boutsById,
  isSelected,
  onPress,
  label,
  children,
}: CornerCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const color = tones[corner].foreground;
  const result = formatCornerResult(t, bout, corner);
  return (
    <Card
      tone={corner}
      onPress={onPress}
      label={label}
      style={[styles.card, isSelected && { borderColor: colors[color] }]}
    >
      <Row gap="xs">
        <CornerTag corner={corner} />
        <Text variant="caption" isBold color={color} style={styles.shrink}>
          {result ?? t(`tournaments.corners.${corner}`)}
        </Text>
      </Row>
      <View style={styles.boxer}>
        <Text variant="heading">{formatCornerName(t, bout, corner, boutsById)}</Text>
        <Text variant="caption" color="textSecondary">
          {getEntrant(bout, corner)?.gymName}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignSelf: 'stretch', gap: spacing.sm, padding: spacing.md, borderWidth: 2 },
  shrink: { flexShrink: 1 },
  boxer: { flexGrow: 1 },
});
