import type { ContactRequest } from '@onetwo/domain/moderation/contactRequest';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useContactQueue } from '../../../hooks/moderation/useContactRequests';
import { MemberLabel } from '../../account/MemberLabel';
import { Button } from '../../common/Button';
import { QueryList } from '../../common/QueryList';
import { Segments } from '../../common/Segments';
import { StaffScreen } from '../../common/StaffScreen';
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
    <StaffScreen
      title={t('moderation.inbox.title')}
      subtitle={t('moderation.inbox.subtitle')}
      controls={
        <Segments
          value={status}
          onChange={setStatus}
          options={[
            { value: 'open', label: t('moderation.contact.statuses.open'), count: openCount },
            { value: 'answered', label: t('moderation.contact.statuses.answered') },
          ]}
        />
      }
    >
      <QueryList
        query={requestsQuery}
        getKey={({ id }) => id}
        renderCard={(item) => <QueuedRequestCard request={item} />}
        emptyState={{
          icon: 'mark-email-read',
          title: t(`moderation.inbox.empty.${status}.title`),
          message: t(`moderation.inbox.empty.${status}.message`),
        }}
      />
    </StaffScreen>
  );
}
