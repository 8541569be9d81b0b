import {
  CORNERS,
  getAdvancingEntrant,
  getEntrant,
  type Bout,
  type Entrant,
} from '@onetwo/domain/tournaments/bout';
import { findOwnCorner, isOwnEntrant, type Viewer } from '@onetwo/domain/tournaments/viewer';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';
import { describeBout, formatCornerResult, formatTiedResult } from '../boutLabels';
import { CornerTag } from '../bouts/CornerTag';
import { getNameStyle } from '../bouts/getNameStyle';
import { GymName } from '../bouts/GymName';

interface BoutNodeProps {
  bout: Bout;
  redName: string;
  blueName: string;
  captionHeight: number;
  viewer: Viewer;
  /** Omitted in a preview. */
  onPress?: (boutId: string) => void;
}

/** Memoized like `BoutRow`: a result gives every bracket a new layout. */
export const BoutNode = memo(function BoutNode({
  bout,
  redName,
  blueName,
  captionHeight,
  viewer,
  onPress,
}: BoutNodeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const names = { red: redName, blue: blueName };
  const ownCorner = findOwnCorner(bout, viewer);
  const captionColor = ownCorner ? 'onPrimary' : 'textSecondary';
  const result =
    formatTiedResult(t, bout) ??
    formatCornerResult(t, bout, 'red') ??
    formatCornerResult(t, bout, 'blue');
  const nodeStyle = [styles.node, ownCorner && styles.ownNode];
  const content = (
    <>
      <Row
        gap="xs"
        justify="space-between"
        style={[styles.caption, ownCorner && styles.ownCaption, { height: captionHeight }]}
      >
        <Text variant="micro" color={captionColor} numberOfLines={1}>
          {t('tournaments.bout.shortSlot', { ring: bout.ring, order: bout.order })}
        </Text>
        <Text variant="micro" color={captionColor} numberOfLines={1} style={styles.shrink}>
          {result}
        </Text>
      </Row>
      {CORNERS.map((corner) => {
        const entrant = getEntrant(bout, corner);
        return (
          <Row
            key={corner}
            style={[
              styles.corner,
              corner === 'blue' && styles.divided,
              corner === ownCorner && styles.ownCorner,
            ]}
          >
            <CornerTag corner={corner} size={16} />
            <View style={styles.boxer}>
              <Text
                variant={entrant ? 'bodySmall' : 'caption'}
                {...getNameStyle(bout, corner)}
                numberOfLines={entrant ? 1 : 2}
              >
                {names[corner]}
              </Text>
              <GymName entrant={entrant} viewer={viewer} />
            </View>
            {entrant && entrant.id === getAdvancingEntrant(bout)?.id && (
              <Icon name="check" size={14} />
            )}
          </Row>
        );
      })}
    </>
  );
  if (!onPress) return <View style={nodeStyle}>{content}</View>;
  return (
    <Touchable
      label={describeBout(t, bout, names)}
      onPress={() => onPress(bout.id)}
      style={nodeStyle}
    >
      {content}
    </Touchable>
  );
});

export function ByeNode({ entrant, viewer }: { entrant: Entrant; viewer: Viewer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bye, isOwnEntrant(entrant, viewer) && styles.ownBye]}>
      <Text variant="bodySmall" numberOfLines={1}>
        {entrant.name}
      </Text>
      <Text variant="micro" color="textSecondary">
        {t('tournaments.brackets.bye')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  node: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  ownNode: { borderColor: colors.primary },
  caption: { paddingHorizontal: spacing.sm, backgroundColor: colors.surfaceMuted },
  ownCaption: { backgroundColor: colors.primary },
  shrink: { flexShrink: 1 },
  corner: { flex: 1, paddingLeft: spacing.sm, paddingRight: spacing.xs },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  ownCorner: { backgroundColor: colors.primaryTint },
  boxer: { flex: 1, marginLeft: 6 },
  bye: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
  },
  ownBye: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
