import { settingsSchema } from '@onetwo/domain/account/settings';
import type { ReactElement } from 'react';
import { useHasRole } from '../../../hooks/account/useSession';
import { useUpdateSettings } from '../../../hooks/account/useUpdateSettings';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useSettingsStore } from '../../../store/settingsStore';
import { BackHeader } from '../../common/BackHeader';
import { ListGroup } from '../../common/ListGroup';
import { MemberGate } from '../../common/MemberGate';
import { Notice } from '../../common/Notice';
import { RadioRow } from '../../common/RadioRow';
import { Screen } from '../../common/Screen';
import { Text } from '../../common/Text';

export function MessagePolicyScreen(): ReactElement {
  const { t } = useTranslation();
  const currentPolicy = useSettingsStore((settings) => settings.messagePolicy);
  const updateSettings = useUpdateSettings();
  const isCoach = useHasRole('coach');
  const title = t('settings.messagePolicy.title');
  return (
    <MemberGate title={title}>
      {() => (
        <Screen isScrollable header={<BackHeader title={title} />}>
          <ListGroup>
            {settingsSchema.shape.messagePolicy.options.map((messagePolicy) => (
              <RadioRow
                key={messagePolicy}
                title={t(`settings.messagePolicy.${messagePolicy}`)}
                subtitle={t(`settings.messagePolicy.${messagePolicy}Hint`)}
                isSelected={messagePolicy === currentPolicy}
                onPress={() => updateSettings({ messagePolicy })}
              />
            ))}
          </ListGroup>
          <Text variant="bodySmall" color="textSecondary">
            {t('settings.messagePolicy.description')}
          </Text>
          {isCoach && <Notice tone="info" message={t('settings.messagePolicy.coachHint')} />}
        </Screen>
      )}
    </MemberGate>
  );
}
