import { POLICIES } from '@onetwo/domain/moderation/policies/policies';
import { POLICY_EFFECTIVE_DATE, policyIdSchema } from '@onetwo/domain/moderation/policies/policy';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useSettingsStore } from '../../../store/settingsStore';
import { BackHeader } from '../../common/BackHeader';
import { Divider } from '../../common/Divider';
import { NotFoundState } from '../../common/NotFoundState';
import { Screen } from '../../common/Screen';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { SupportEmailButton } from './SupportEmailButton';

export function PolicyScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormat();
  const locale = useSettingsStore((settings) => settings.locale);
  const { data: policyId } = policyIdSchema.safeParse(useLocalSearchParams().policy);
  if (!policyId) {
    return (
      <Screen header={<BackHeader title={t('settings.groups.support')} />}>
        <NotFoundState />
      </Screen>
    );
  }

  const { title, summary, sections } = POLICIES[locale][policyId];
  return (
    <Screen isScrollable header={<BackHeader title={title} />}>
      <Column gap="xxl">
        <Column gap="sm">
          <Text variant="heading">{summary}</Text>
          <Text variant="caption" color="textSecondary">
            {t('settings.policies.effectiveDate', { date: formatFullDate(POLICY_EFFECTIVE_DATE) })}
          </Text>
        </Column>
        <Divider />
        {sections.map(({ heading, paragraphs }, index) => (
          <Column key={heading} gap="sm">
            <Text variant="subheading" role="heading">
              <Text variant="subheading" color="primaryText">
                {index + 1}.
              </Text>{' '}
              {heading}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} variant="body" color="textSecondary" selectable>
                {paragraph}
              </Text>
            ))}
          </Column>
        ))}
        <SupportEmailButton />
      </Column>
    </Screen>
  );
}
