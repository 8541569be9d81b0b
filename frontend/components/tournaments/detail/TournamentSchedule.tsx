import { getSeoulDate } from '@onetwo/domain/common/calendar';
import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Card } from '../../common/Card';
import { Text } from '../../common/Text';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';

const MARKER_SIZE = 14;

interface TournamentScheduleProps {
  tournament: Tournament;
  now: number;
}

/** A timeline from the opening of registration to the first bout. */
export function TournamentSchedule({ tournament, now }: TournamentScheduleProps): ReactElement {
  const { regOpensAt, regClosesAt, startDate, startTime } = tournament;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatSeoulTime } = useFormat();
  const formatInstant = (instant: number): string =>
    `${formatDate(getSeoulDate(instant))} ${formatSeoulTime(instant)}`;
  const steps = [
    { key: 'regOpensAt', time: formatInstant(regOpensAt), isReached: now >= regOpensAt },
    { key: 'regClosesAt', time: formatInstant(regClosesAt), isReached: now >= regClosesAt },
    {
      key: 'firstBout',
      time: `${formatDate(startDate)} ${startTime}`,
      isReached: getSeoulDate(now) >= startDate,
    },
  ] as const;

  return (
    <Card>
      {steps.map(({ key, time, isReached }, index) => (
        <View
          key={key}
          accessible
          style={[
            styles.step,
            index < steps.length - 1 && styles.connectedStep,
            isReached && index < steps.length - 1 && styles.reachedStep,
          ]}
        >
          <View style={[styles.marker, isReached && styles.reachedMarker]} />
          <Text variant="caption" color="textSecondary">
            {t(`tournaments.info.${key}`)}
          </Text>
          <Text variant="subheading">{time}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: {
    marginLeft: MARKER_SIZE / 2,
    paddingLeft: spacing.xl,
    borderLeftWidth: 2,
    borderLeftColor: colors.surface,
  },
  connectedStep: { paddingBottom: spacing.lg, borderLeftColor: colors.border },
  reachedStep: { borderLeftColor: colors.primary },
  marker: {
    position: 'absolute',
    top: 0,
    left: -MARKER_SIZE / 2 - 1,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  reachedMarker: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
