import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { RingBanner } from '../../common/RingBanner';
import { SectionHeader } from '../../common/SectionHeader';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { GUTTER, radius, spacing } from '../../theme/tokens';
import { formatDateRange } from '../formatDateRange';
import { StatusPill } from '../StatusPill';
import { RegistrationLink } from './RegistrationLink';
import { TournamentSchedule } from './TournamentSchedule';

export function TournamentInfo({
  tournament,
  now,
}: {
  tournament: Tournament;
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const ringNames = tournament.rings.map((ring) => t('tournaments.bout.ring', { ring }));
  const venue = (
    <Row gap="sm" style={styles.venue}>
      <Icon name="place" color="primaryText" />
      <Text variant="bodySmall" selectable style={styles.venueName}>
        {[tournament.venue, ...ringNames].join(' · ')}
      </Text>
    </Row>
  );
  return (
    <Column gap="lg" style={styles.info}>
      <RingBanner footer={venue}>
        <Row>
          <StatusPill tournament={tournament} now={now} />
        </Row>
        <Column gap="xs">
          <Text role="heading" variant="title" color="onBand">
            {tournament.name}
          </Text>
          <Text variant="label" color="onBand">
            {formatDateRange(formatter, tournament)}
          </Text>
        </Column>
      </RingBanner>
      <TournamentSchedule tournament={tournament} now={now} />
      <RegistrationLink tournament={tournament} now={now} />
      <Text variant="caption" color="textSecondary">
        {t('tournaments.info.alertHint')}
      </Text>
      {tournament.weightClasses.length > 0 && (
        <Column gap="sm">
          <SectionHeader title={t('tournaments.info.weightClasses')} />
          <Row gap="sm" isWrapping>
            {tournament.weightClasses.map((weightClass) => (
              <Card key={weightClass} style={styles.weightClass}>
                <Text variant="label">{weightClass}</Text>
              </Card>
            ))}
          </Row>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  info: { paddingHorizontal: GUTTER, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  venue: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  venueName: { flex: 1 },
  weightClass: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
});
