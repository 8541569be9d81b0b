import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUid } from '../../hooks/account/useSession';
import { useSignOut } from '../../hooks/account/useSignOut';
import { requireMember } from '../../store/signInPromptStore';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';
import { FollowButton } from './FollowButton';

const FILL_STYLE = { flex: 1 };

function OwnerActions(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Row gap="sm">
      <Button
        label={t('profile.edit.title')}
        icon="edit"
        variant="secondary"
        style={FILL_STYLE}
        onPress={() => requireMember(() => router.push('/profile/edit'))}
      />
      <IconButton icon="logout" variant="outlined" label={t('profile.signOut')} onPress={signOut} />
    </Row>
  );
}

export function ProfileActions({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  if (useUid() === userId) return <OwnerActions />;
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
