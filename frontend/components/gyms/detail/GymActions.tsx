import type { Gym } from '@onetwo/domain/gyms/gym';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUid } from '../../../hooks/account/useSession';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useOwnMembership } from '../../../hooks/gyms/useMemberships';
import { useBlockedUserIds } from '../../../hooks/moderation/useBlockedUserIds';
import { requireMember } from '../../../store/signInPromptStore';
import { showToast } from '../../../store/toastStore';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Stack';

interface GymActionsProps {
  gym: Gym;
  isCoach: boolean;
}

export function GymActions({ gym, isCoach }: GymActionsProps): ReactElement {
  const { t } = useTranslation();
  const uid = useUid();
  const { data: membership } = useOwnMembership(gym.id);
  const blockedUserIds = useBlockedUserIds();

  function messageGym(): void {
    const coachId = gym.coachIds.find((id) => !blockedUserIds.has(id));
    if (coachId) requireMember(() => router.push(`/messages/${coachId}`));
    else if (gym.coachIds.length === 0) showToast('info', t('gyms.detail.noCoach'));
    else showToast('info', t('gyms.detail.coachUnreachable'));
  }

  if (isCoach) {
    return (
      <Button
        size="large"
        icon="tune"
        label={t('gyms.coach.title')}
        onPress={() => router.push(`/gyms/${gym.id}/coach`)}
      />
    );
  }

  const messageAction = {
    icon: 'mail-outline',
    label: t('gyms.detail.message'),
    onPress: messageGym,
  } as const;
  const canRequestMembership = uid === null || membership === null;
  if (!canRequestMembership) return <Button size="large" variant="secondary" {...messageAction} />;

  return (
    <Row gap="md">
      <IconButton variant="outlined" {...messageAction} />
      <Button
        size="large"
        label={t('gyms.membership.request')}
        onPress={() => requireMember(() => router.push(`/gyms/${gym.id}/join`))}
        style={styles.primary}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ primary: { flex: 1 } });
