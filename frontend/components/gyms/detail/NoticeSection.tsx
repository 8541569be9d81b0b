import type { Gym } from '@onetwo/domain/gyms/gym';
import type { Notice } from '@onetwo/domain/gyms/notice';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useNotices } from '../../../hooks/gyms/useGymContent';
import { ListGroup } from '../../common/ListGroup';
import { ListSkeleton } from '../../common/ListSkeleton';
import { Pill } from '../../common/Pill';
import { QueryView } from '../../common/QueryView';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { spacing } from '../../theme/tokens';
import { Section, SectionMessage } from './Section';

const PREVIEW_COUNT = 2;

function NoticeRow({ notice, onPress }: { notice: Notice; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap="sm">
        <Text variant="subheading" numberOfLines={2} style={styles.title}>
          {notice.title}
        </Text>
        {notice.isPinned ? (
          <Pill label={t('gyms.notices.pinned')} tone="primary" icon="push-pin" />
        ) : (
          <Text variant="caption" color="textSecondary">
            {formatRelativeTime(notice.createdAt)}
          </Text>
        )}
      </Row>
      <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
        {notice.body}
      </Text>
    </Touchable>
  );
}

export function NoticeSection({ gym }: { gym: Gym }): ReactElement | null {
  const { t } = useTranslation();
  const notices = useNotices(gym.id, PREVIEW_COUNT);
  const openNotices = (): void => router.push(`/gyms/${gym.id}/notices`);
  if (gym.coachIds.length === 0 && !notices.data?.length) return null;

  return (
    <Section
      title={t('gyms.notices.title')}
      onSeeAll={notices.data?.length ? openNotices : undefined}
    >
      <QueryView
        query={notices}
        skeleton={<ListSkeleton rowCount={1} variant="card" hasGutter={false} />}
      >
        {(items) =>
          items.length === 0 ? (
            <SectionMessage icon="campaign" message={t('gyms.notices.emptyTitle')} />
          ) : (
            <ListGroup>
              {items.map((notice) => (
                <NoticeRow key={notice.id} notice={notice} onPress={openNotices} />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: { flex: 1 },
});
