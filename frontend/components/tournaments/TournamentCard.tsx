import { getSeoulDate } from '@onetwo/domain/common/calendar';
import { getTournamentPhase, type Tournament } from '@onetwo/domain/tournaments/tournament';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { formatDateRange } from './formatDateRange';
import { PHASE_COLORS } from './phaseColors';
import { StatusPill } from './StatusPill';

interface TournamentCardProps {
  tournament: Tournament;
  now: number;
  onPress: () => void;
  /** An icon button in the top corner. */
  action?: ReactNode;
}

export function TournamentCard({
  tournament,
  now,
  onPress,
  action,
}: TournamentCardProps): ReactElement {
  const { colors, isCompact } = useTheme();
  const formatter = useFormat();
  const phase = getTournamentPhase(tournament, getSeoulDate(now));
  const { foreground, background } = PHASE_COLORS[phase];
  return (
    <Card isPadded={false}>
      <Touchable onPress={onPress} style={styles.content}>
        {!isCompact && (
          <View aria-hidden style={[styles.dateTile, { backgroundColor: colors[background] }]}>
            <Text variant="micro" color={foreground}>
              {formatter.formatShortMonth(tournament.startDate)}
            </Text>
            <Text variant="numeral" color={foreground}>
              {Number(tournament.startDate.slice(-2))}
            </Text>
          </View>
        )}
        <Column gap="xxs" style={styles.text}>
          <Row style={styles.status}>
            <StatusPill tournament={tournament} now={now} />
          </Row>
          <Text
            variant="subheading"
            numberOfLines={2}
            style={phase === 'cancelled' && styles.cancelled}
          >
            {tournament.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {formatDateRange(formatter, tournament)}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {tournament.venue}
          </Text>
        </Column>
      </Touchable>
      <View style={styles.action}>{action}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  dateTile: {
    alignItems: 'center',
    minWidth: 56,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  text: { flex: 1 },
  status: { marginRight: spacing.xxxl, marginBottom: spacing.xxs },
  cancelled: { textDecorationLine: 'line-through' },
  action: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
});
