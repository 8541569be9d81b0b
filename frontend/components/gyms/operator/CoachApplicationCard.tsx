import type { CoachApplication } from '@onetwo/domain/gyms/requests';
import { toDraftPhoto } from '@onetwo/domain/media/photo';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useGym } from '../../../hooks/gyms/useGym';
import { useGymMutation } from '../../../hooks/gyms/useGymMutation';
import { confirmAction } from '../../../store/dialogStore';
import { MemberLabel } from '../../account/MemberLabel';
import { Card } from '../../common/Card';
import { Pill } from '../../common/Pill';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { Photo } from '../../media/Photo';
import { PhotoViewer } from '../../media/PhotoViewer';
import { radius } from '../../theme/tokens';
import { ButtonPair } from '../ButtonPair';
import { GymRow } from '../GymRow';
import { RejectionSheet } from './RejectionSheet';

function ProofPhoto({ mediaKey }: { mediaKey: string }): ReactElement {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <Touchable label={t('gyms.operator.viewProof')} onPress={() => setIsEnlarged(true)}>
        <Photo mediaKey={mediaKey} style={styles.photo} />
      </Touchable>
      <PhotoViewer
        photos={[toDraftPhoto(mediaKey)]}
        index={isEnlarged ? 0 : null}
        onClose={() => setIsEnlarged(false)}
      />
    </>
  );
}

export function CoachApplicationCard({
  application,
}: {
  application: CoachApplication;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const [isRejecting, setIsRejecting] = useState(false);
  const { data: gym } = useGym(application.gymId);
  const approveApplication = useGymMutation(
    'approveCoachApplication',
    t('gyms.operator.coachApproved'),
  );

  async function confirmApproval(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'verified',
      title: t('gyms.operator.approveCoachTitle'),
      message: t('gyms.operator.approveCoachMessage'),
      confirmLabel: t('common.actions.approve'),
    });
    if (isConfirmed) approveApplication.mutate({ requestId: application.id });
  }

  return (
    <Card>
      <Column gap="md">
        {gym && <GymRow gym={gym} />}
        {gym && gym.coachIds.length > 0 && (
          <Row>
            <Pill tone="warning" icon="warning-amber" label={t('gyms.operator.hasCoach')} />
          </Row>
        )}
        {application.proofPhotoKey !== null && <ProofPhoto mediaKey={application.proofPhotoKey} />}
        <MemberLabel
          userId={application.userId}
          detail={formatRelativeTime(application.createdAt)}
          showsAvatar
        />
        {application.note !== '' && <Text variant="bodySmall">{application.note}</Text>}
        <ButtonPair
          left={{
            variant: 'danger',
            label: t('gyms.operator.reject'),
            disabled: approveApplication.isPending,
            onPress: () => setIsRejecting(true),
          }}
          right={{
            label: t('common.actions.approve'),
            isLoading: approveApplication.isPending,
            onPress: confirmApproval,
          }}
        />
      </Column>
      <RejectionSheet
        functionName="rejectCoachApplication"
        requestId={application.id}
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 2, borderRadius: radius.md },
});
