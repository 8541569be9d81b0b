import type { ContactRequest } from '@onetwo/domain/moderation/contactRequest';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useContactQueue } from '../../../hooks/moderation/useContactRequests';
import { MemberLabel } from '../../account/MemberLabel';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { Segments } from '../../common/Segments';
import { StaffHeader } from '../../common/StaffHeader';
import { GUTTER, spacing } from '../../theme/tokens';
import { CardList } from '../CardList';
import { ContactRequestCard } from '../ContactRequestCard';

function QueuedRequestCard({ request }: { request: ContactRequest }): ReactElement {
  const { t } = useTranslation();
  return (
    <ContactRequestCard
      request={request}
      sender={<MemberLabel userId={request.requesterId} showsAvatar isLink />}
      action={
        request.status === 'open' && (
          <Button
            variant="tonal"
            icon="reply"
            label={t('moderation.inbox.answerAction')}
            onPress={() => router.push(`/operator/contacts/${request.id}`)}
          />
        )
      }
    />
  );
}

export function ContactQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ContactRequest['status']>('open');
  const openCount = useContactQueue('open').data?.length;
  const requestsQuery = useContactQueue(status);
  return (
    <Screen
      header={
        <StaffHeader
          title={t('moderation.inbox.title')}
          subtitle={t('moderation.inbox.subtitle')}
        />
      }
    >
      <View style={styles.segments}>
        <Segments
          value={status}
          onChange={setStatus}
          options={[
            { value: 'open', label: t('moderation.contact.statuses.open'), count: openCount },
            { value: 'answered', label: t('moderation.contact.statuses.answered') },
          ]}
        />
      </View>
      <QueryView query={requestsQuery} skeleton={<ListSkeleton rowCount={3} variant="card" />}>
        {(requests) => (
          <CardList
            data={requests}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <QueuedRequestCard request={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="mark-email-read"
                title={t(`moderation.inbox.empty.${status}.title`)}
                message={t(`moderation.inbox.empty.${status}.message`)}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: GUTTER, paddingTop: spacing.lg },
});
