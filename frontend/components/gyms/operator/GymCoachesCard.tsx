import type { Gym } from '@onetwo/domain/gyms/gym';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../hooks/account/useProfile';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useGymMutation } from '../../../hooks/gyms/useGymMutation';
import { confirmAction } from '../../../store/dialogStore';
import { Avatar } from '../../account/Avatar';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Divider } from '../../common/Divider';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { GymRow } from '../GymRow';

function CoachRow({ gym, userId }: { gym: Gym; userId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: coach } = useProfile(userId);
  const revokeCoach = useGymMutation('revokeCoach', t('gyms.operator.revoked'));

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('gyms.operator.revokeTitle'),
      message: t('gyms.operator.revokeMessage', { name: gym.name }),
      confirmLabel: t('gyms.operator.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) revokeCoach.mutate({ gymId: gym.id, userId });
  }

  return (
    <Row gap="sm">
      <Avatar userId={userId} size={32} />
      <Text variant="label" style={styles.coach}>
        {coach?.nickname}
      </Text>
      <Button
        size="small"
        variant="danger"
        label={t('gyms.operator.revoke')}
        isLoading={revokeCoach.isPending}
        onPress={confirmRevocation}
      />
    </Row>
  );
}

export function GymCoachesCard({ gym }: { gym: Gym }): ReactElement {
  return (
    <Card>
      <Column gap="md">
        <GymRow gym={gym} />
        <Divider />
        {gym.coachIds.map((userId) => (
          <CoachRow key={`${gym.id}/${userId}`} gym={gym} userId={userId} />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ coach: { flex: 1 } });
