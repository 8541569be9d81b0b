import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useLocalQuery } from '../../../hooks/training/useLocalQuery';
import { createConsistencyQuery } from '../../../hooks/training/useStatistics';
import { useToday } from '../../../hooks/training/useToday';
import { useEntrySyncCounts } from '../../../hooks/training/useUnsyncedEntryCount';
import { Card } from '../../common/Card';
import { Deferred } from '../../common/Deferred';
import { SectionHeader } from '../../common/SectionHeader';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { spacing } from '../../theme/tokens';
import { BadgeRow } from '../BadgeRow';
import { FailedSyncNotice } from '../FailedSyncNotice';
import { DraftNotices } from './DraftNotices';
import { TrainingGridCard } from './TrainingGridCard';
import { WeeklyReportCard } from './WeeklyReportCard';

/** Everything above the entry list. */
export function LogOverview(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { data: consistency } = useLocalQuery(createConsistencyQuery(today));
  const { failed: failedCount } = useEntrySyncCounts();

  return (
    <Column gap="md" style={styles.overview}>
      {failedCount > 0 && (
        <FailedSyncNotice message={t('training.sync.failedMessage', { count: failedCount })} />
      )}
      <DraftNotices />
      <WeeklyReportCard
        today={today}
        firstDate={consistency?.firstDate ?? today}
        weekStreak={consistency?.streaks.week ?? 0}
      />
      <TrainingGridCard today={today} dayStreak={consistency?.streaks.day ?? 0} />
      <Deferred>
        <Card style={styles.badges}>
          <Text role="heading" variant="subheading">
            {t('training.badges.title')}
          </Text>
          <BadgeRow earnedBadges={consistency?.earnedBadges ?? []} streaks={consistency?.streaks} />
        </Card>
        <SectionHeader title={t('training.list.title')} style={styles.listTitle} />
      </Deferred>
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  badges: { gap: spacing.md },
  listTitle: { marginTop: spacing.md },
});
