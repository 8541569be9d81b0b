import type { GymRequest } from '@onetwo/domain/gyms/requests';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { MemberLabel } from '../../account/MemberLabel';
import { Card } from '../../common/Card';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { ButtonPair } from '../ButtonPair';
import { GymRequestSummary } from '../GymRequestSummary';
import { RejectionSheet } from './RejectionSheet';

export function GymRequestCard({ request }: { request: GymRequest }): ReactElement {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);

  return (
    <Card>
      <Column gap="md">
        <GymRequestSummary request={request} />
        <Text variant="bodySmall" color={request.address ? 'text' : 'textSecondary'} selectable>
          {request.address || t('gyms.operator.noAddress')}
        </Text>
        <MemberLabel userId={request.userId} showsAvatar />
        <ButtonPair
          left={{
            variant: 'danger',
            label: t('gyms.operator.reject'),
            onPress: () => setIsRejecting(true),
          }}
          right={{
            label: t('gyms.operator.review'),
            onPress: () => router.push(`/operator/gyms/requests/${request.id}`),
          }}
        />
      </Column>
      <RejectionSheet
        functionName="rejectGymRequest"
        requestId={request.id}
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
      />
    </Card>
  );
}
