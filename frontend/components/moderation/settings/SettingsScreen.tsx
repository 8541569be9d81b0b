import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useOwnProfile } from '../../../hooks/account/useSession';
import { useSignOut } from '../../../hooks/account/useSignOut';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useSettingsStore } from '../../../store/settingsStore';
import { openSignInPrompt } from '../../../store/signInPromptStore';
import { BackHeader } from '../../common/BackHeader';
import type { IconName } from '../../common/Icon';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { Screen } from '../../common/Screen';
import { Text } from '../../common/Text';
import { DisplaySettings } from './DisplaySettings';

const POLICY_ROWS = [
  { id: 'community', icon: 'groups' },
  { id: 'childSafety', icon: 'health-and-safety' },
  { id: 'terms', icon: 'description' },
  { id: 'privacy', icon: 'privacy-tip' },
] as const satisfies { id: string; icon: IconName }[];

function PrivacySettings(): ReactElement {
  const { t } = useTranslation();
  const messagePolicy = useSettingsStore((settings) => settings.messagePolicy);
  return (
    <ListGroup title={t('settings.groups.privacy')}>
      <ListRow
        icon="notifications-none"
        title={t('settings.notifications.title')}
        onPress={() => router.push('/settings/notifications')}
      />
      <ListRow
        icon="mail-outline"
        title={t('settings.messagePolicy.title')}
        value={t(`settings.messagePolicy.${messagePolicy}`)}
        onPress={() => router.push('/settings/messages')}
      />
      <ListRow
        icon="block"
        title={t('moderation.block.listTitle')}
        onPress={() => router.push('/settings/blocked')}
      />
    </ListGroup>
  );
}

function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <ListGroup title={t('settings.groups.account')}>
      <ListRow
        icon="file-download"
        title={t('settings.export.title')}
        onPress={() => router.push('/settings/export')}
      />
      <ListRow icon="logout" title={t('settings.signOut')} onPress={signOut} />
      <ListRow
        icon="delete-outline"
        isDestructive
        title={t('settings.deletion.title')}
        onPress={() => router.push('/settings/delete-account')}
      />
    </ListGroup>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const openContact = () => router.push('/settings/contact');
  return (
    <Screen isScrollable header={<BackHeader title={t('settings.title')} />}>
      {profile === null && (
        <Notice
          tone="primary"
          icon="login"
          title={t('settings.guestTitle')}
          message={t('settings.guestMessage')}
          action={{ label: t('common.actions.signIn'), onPress: openSignInPrompt }}
        />
      )}
      {profile?.suspended && (
        <Notice
          tone="danger"
          title={t('settings.suspendedTitle')}
          message={t('settings.suspendedMessage')}
          action={{ label: t('moderation.contact.title'), onPress: openContact }}
        />
      )}
      <DisplaySettings />
      {profile && <PrivacySettings />}
      <ListGroup title={t('settings.groups.support')}>
        {profile?.roles.includes('operator') && (
          <ListRow
            icon="admin-panel-settings"
            title={t('moderation.console.title')}
            onPress={() => router.push('/operator')}
          />
        )}
        <ListRow icon="support-agent" title={t('moderation.contact.title')} onPress={openContact} />
        {POLICY_ROWS.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`settings.policies.${id}`)}
            onPress={() => router.push(`/policies/${id}`)}
          />
        ))}
        <ListRow
          icon="code"
          title={t('settings.licenses.title')}
          onPress={() => router.push('/settings/licenses')}
        />
      </ListGroup>
      {profile && <AccountSettings />}
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
