import type { GymRequest } from '@onetwo/domain/gyms/requests';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useOwnGymRequests } from '../../../hooks/gyms/useGymRequests';
import { requireMember } from '../../../store/signInPromptStore';
import { BackHeader } from '../../common/BackHeader';
import { Card } from '../../common/Card';
import { MemberGate } from '../../common/MemberGate';
import { QueryList } from '../../common/QueryList';
import { Screen } from '../../common/Screen';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { GymRequestSummary } from '../GymRequestSummary';

function OwnRequestCard({ request }: { request: GymRequest }): ReactElement {
  const { t } = useTranslation();
  const openGym = (): void => router.push(`/gyms/${request.id}`);

  return (
    <Card onPress={request.status === 'approved' ? openGym : undefined}>
      <Column gap="md">
        <GymRequestSummary request={request} />
        {request.rejectionReason !== '' && (
          <Text variant="bodySmall">
            {t('gyms.request.reason', { reason: request.rejectionReason })}
          </Text>
        )}
      </Column>
    </Card>
  );
}

function OwnRequests({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation();
  const requests = useOwnGymRequests(uid);

  return (
    <Screen header={<BackHeader title={t('gyms.request.history')} />}>
      <QueryList
        query={requests}
        getKey={(request) => request.id}
        renderCard={(request) => <OwnRequestCard request={request} />}
        emptyState={{
          icon: 'add-business',
          title: t('gyms.request.emptyTitle'),
          message: t('gyms.request.emptyMessage'),
          action: {
            label: t('gyms.request.title'),
            onPress: () => requireMember(() => router.push('/gyms/request')),
          },
        }}
      />
    </Screen>
  );
}

export function OwnRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <MemberGate title={t('gyms.request.history')}>{(uid) => <OwnRequests uid={uid} />}</MemberGate>
  );
}
