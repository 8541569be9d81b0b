import type { NotificationToggle } from '@onetwo/domain/account/settings';
import type { ReactElement } from 'react';
import { useUpdateSettings } from '../../../hooks/account/useUpdateSettings';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useSettingsStore } from '../../../store/settingsStore';
import { BackHeader } from '../../common/BackHeader';
import type { IconName } from '../../common/Icon';
import { ListGroup } from '../../common/ListGroup';
import { MemberGate } from '../../common/MemberGate';
import { Screen } from '../../common/Screen';
import { SwitchRow } from '../../common/SwitchRow';
import { Text } from '../../common/Text';
import { PermissionNotice } from '../../notifications/PermissionNotice';

const TOGGLE_ROWS: { toggle: NotificationToggle; icon: IconName }[] = [
  { toggle: 'comments', icon: 'chat-bubble-outline' },
  { toggle: 'follows', icon: 'person-add-alt' },
  { toggle: 'messages', icon: 'mail-outline' },
  { toggle: 'gym', icon: 'sports-mma' },
  { toggle: 'tournaments', icon: 'emoji-events' },
];

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const notifications = useSettingsStore((settings) => settings.notifications);
  const updateSettings = useUpdateSettings();
  const title = t('settings.notifications.title');
  return (
    <MemberGate title={title}>
      {() => (
        <Screen isScrollable header={<BackHeader title={title} />}>
          <PermissionNotice />
          <ListGroup>
            {TOGGLE_ROWS.map(({ toggle, icon }) => (
              <SwitchRow
                key={toggle}
                icon={icon}
                title={t(`settings.notifications.${toggle}`)}
                subtitle={t(`settings.notifications.${toggle}Hint`)}
                value={notifications[toggle]}
                onChange={(isEnabled) => updateSettings({ notifications: { [toggle]: isEnabled } })}
              />
            ))}
          </ListGroup>
          <Text variant="bodySmall" color="textSecondary">
            {t('settings.notifications.description')}
          </Text>
        </Screen>
      )}
    </MemberGate>
  );
}
