import { getSeoulDate } from '@onetwo/domain/common/calendar';
import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { Card } from '../../common/Card';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { SectionHeader } from '../../common/SectionHeader';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { GUTTER, radius, spacing } from '../../theme/tokens';
import { formatDateRange } from '../formatDateRange';
import { StatusPill } from '../StatusPill';
import { RegistrationLink } from './RegistrationLink';

export function TournamentInfo({
  tournament,
  now,
}: {
  tournament: Tournament;
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const formatInstant = (instant: number): string =>
    `${formatter.formatDate(getSeoulDate(instant))} ${formatter.formatSeoulTime(instant)}`;
  return (
    <Column gap="lg" style={styles.info}>
      <Column gap="sm">
        <Row>
          <StatusPill tournament={tournament} now={now} />
        </Row>
        <Text variant="title">{tournament.name}</Text>
      </Column>
      <ListGroup>
        <ListRow
          icon="event"
          title={formatDateRange(formatter, tournament)}
          subtitle={t('tournaments.info.firstBout', { time: tournament.startTime })}
        />
        <ListRow
          icon="place"
          title={tournament.venue}
          subtitle={tournament.rings
            .map((ring) => t('tournaments.bout.ring', { ring }))
            .join(' · ')}
        />
        <ListRow
          icon="how-to-reg"
          title={formatInstant(tournament.regOpensAt)}
          subtitle={t('tournaments.info.regOpensAt')}
        />
        <ListRow
          icon="hourglass-bottom"
          title={formatInstant(tournament.regClosesAt)}
          subtitle={t('tournaments.info.regClosesAt')}
        />
      </ListGroup>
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
  weightClass: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
});
