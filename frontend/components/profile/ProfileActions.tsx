import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { requireMember } from '../../store/signInPromptStore';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';
import { FollowButton } from './FollowButton';

const FILL_STYLE = { flex: 1 };

/** What a visitor can do on a profile. */
export function ProfileActions({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <FollowButton userId={userId} size="medium" style={FILL_STYLE} />
      <Button
        label={t('profile.message')}
        icon="mail-outline"
        variant="secondary"
        style={FILL_STYLE}
        onPress={() => requireMember(() => router.push(`/messages/${userId}`))}
      />
    </Row>
  );
}
