import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useLatestCoachApplication } from '../../../hooks/gyms/useCoachApplications';
import { requireMember } from '../../../store/signInPromptStore';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';

/** The way to apply as the gym's coach, and the outcome of the member's last application. */
export function CoachClaim({ gymId }: { gymId: string }): ReactElement {
  const { t } = useTranslation();
  const application = useLatestCoachApplication(gymId);

  if (application?.status === 'pending') {
    return (
      <Notice
        tone="warning"
        icon="hourglass-top"
        title={t('gyms.claim.pendingTitle')}
        message={t('gyms.claim.pending')}
      />
    );
  }

  return (
    <>
      {application?.status === 'rejected' && (
        <Notice
          tone="danger"
          title={t('gyms.claim.rejectedTitle')}
          message={application.rejectionReason || t('gyms.claim.rejected')}
        />
      )}
      <ListGroup>
        <ListRow
          icon="badge"
          tone="primary"
          title={t('gyms.claim.action')}
          subtitle={t('gyms.claim.actionHint')}
          onPress={() => requireMember(() => router.push(`/gyms/${gymId}/claim`))}
        />
      </ListGroup>
    </>
  );
}
