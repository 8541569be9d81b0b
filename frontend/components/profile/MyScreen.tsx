import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useOwnProfile } from '../../hooks/account/useSession';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useTranslation } from '../../hooks/common/useTranslation';
import { GuestBanner } from '../account/GuestBanner';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { TabHeader } from '../common/TabHeader';
import { MessagesButton } from '../messages/MessagesButton';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { ProfileView } from './ProfileView';

const MEMBER_BENEFITS = [
  { key: 'record', icon: 'emoji-events' },
  { key: 'album', icon: 'photo-library' },
  { key: 'gym', icon: 'verified' },
  { key: 'sparring', icon: 'sports-mma' },
] as const;

export function MyScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const signOut = useSignOut();
  const openSettings = (): void => router.push('/settings');

  if (profile === null) {
    return (
      <Screen isTab isScrollable header={<TabHeader title={t('profile.myTitle')} />}>
        <GuestBanner title={t('profile.guest.title')} message={t('profile.guest.bannerMessage')} />
        <ListGroup>
          {MEMBER_BENEFITS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`profile.guest.benefits.${key}.title`)}
              subtitle={t(`profile.guest.benefits.${key}.hint`)}
            />
          ))}
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="settings"
            tone="neutral"
            title={t('profile.settings')}
            subtitle={t('profile.guest.settingsHint')}
            onPress={openSettings}
          />
        </ListGroup>
      </Screen>
    );
  }
  return (
    <Screen
      isTab
      header={
        <TabHeader title={t('profile.myTitle')}>
          <MessagesButton />
          <NotificationsButton />
          <IconButton icon="settings" label={t('profile.settings')} onPress={openSettings} />
          <IconButton icon="logout" label={t('settings.signOut')} onPress={signOut} />
        </TabHeader>
      }
    >
      <ProfileView key={profile.id} profile={profile} />
    </Screen>
  );
}
