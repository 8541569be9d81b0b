import { CORNERS, getEntrant, type Bout } from '@onetwo/domain/tournaments/bout';
import { findOwnCorner, type Viewer } from '@onetwo/domain/tournaments/viewer';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Pill } from '../../common/Pill';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, radius, spacing } from '../../theme/tokens';
import { describeBout, formatBoutTitle, formatCornerResult, formatTiedResult } from '../boutLabels';
import { CornerTag } from './CornerTag';
import { getNameStyle } from './getNameStyle';
import { GymName } from './GymName';

interface BoutRowProps {
  bout: Bout;
  redName: string;
  blueName: string;
  roundSize: number | undefined;
  /** Set where the list mixes days. */
  dateLabel: string | undefined;
  viewer: Viewer;
  onPress: (boutId: string) => void;
}

/** Memoized on props that other bouts' results leave equal: FlashList calls `renderItem` anew. */
export const BoutRow = memo(function BoutRow({
  bout,
  redName,
  blueName,
  roundSize,
  dateLabel,
  viewer,
  onPress,
}: BoutRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const names = { red: redName, blue: blueName };
  const isOwn = findOwnCorner(bout, viewer) !== null;
  const tiedResult = formatTiedResult(t, bout);
  const description = describeBout(t, bout, names);
  const title = formatBoutTitle(t, bout, roundSize);
  const numberColor = bout.result === null ? 'text' : 'textSecondary';
  return (
    <Touchable
      testID="bout-row"
      label={isOwn ? `${t('tournaments.own.label')}, ${description}` : description}
      onPress={() => onPress(bout.id)}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <View style={[styles.slot, isOwn && styles.ownSlot]}>
        <Text variant="numeral" color={isOwn ? 'onPrimary' : numberColor}>
          {bout.order}
        </Text>
        <Text variant="micro" color={isOwn ? 'onPrimary' : 'textSecondary'} numberOfLines={1}>
          {t('tournaments.bout.ring', { ring: bout.ring })}
        </Text>
      </View>
      <Column gap="xs" style={styles.details}>
        <Row gap="sm">
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.fill}>
            {dateLabel ? `${dateLabel} · ${title}` : title}
          </Text>
          {tiedResult && <Pill label={tiedResult} tone="warning" />}
          {isOwn && <Pill label={t('tournaments.own.label')} tone="primary" />}
        </Row>
        {CORNERS.map((corner) => {
          const cornerResult = formatCornerResult(t, bout, corner);
          return (
            <Row key={corner} gap="sm">
              <CornerTag corner={corner} />
              <Row isWrapping style={styles.boxer}>
                <Text {...getNameStyle(bout, corner)} numberOfLines={1}>
                  {names[corner]}
                </Text>
                <GymName entrant={getEntrant(bout, corner)} viewer={viewer} />
              </Row>
              {cornerResult && <Pill label={cornerResult} tone={corner} />}
            </Row>
          );
        })}
      </Column>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    overflow: 'hidden',
    marginHorizontal: GUTTER,
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  ownRow: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 58,
    maxWidth: 96,
    paddingHorizontal: spacing.xs,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  ownSlot: { borderColor: colors.primary, backgroundColor: colors.primary },
  details: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: 10 },
  fill: { flex: 1 },
  boxer: { flex: 1, columnGap: 6 },
}));
