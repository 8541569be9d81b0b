import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useGymMutation } from '../../../hooks/gyms/useGymMutation';
import { useGymRequest } from '../../../hooks/gyms/useGymRequests';
import { QueryGate } from '../../common/QueryGate';
import { RouteIdGate } from '../../common/RouteIdGate';
import { GymForm } from './GymForm';

function RequestReview({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const request = useGymRequest(requestId);
  const approveRequest = useGymMutation('approveGymRequest', t('gyms.operator.saved'));
  const title = t('gyms.operator.reviewTitle');

  return (
    <QueryGate title={title} query={request}>
      {({ name, neighbourhood, address }) => (
        <GymForm
          gymId={requestId}
          title={title}
          submitLabel={t('gyms.operator.approveRequest')}
          defaultValues={{ name, neighbourhood, address, coordinates: '' }}
          isSubmitting={approveRequest.isPending}
          onSubmit={(details, onSuccess) =>
            approveRequest.mutate({ requestId, details }, { onSuccess })
          }
        />
      )}
    </QueryGate>
  );
}

export function RequestReviewScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteIdGate parameterName="requestId" title={t('gyms.operator.reviewTitle')}>
      {(requestId) => <RequestReview requestId={requestId} />}
    </RouteIdGate>
  );
}
