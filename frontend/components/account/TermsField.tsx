import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { Card } from '../common/Card';
import { Checkbox } from '../common/Checkbox';
import { Divider } from '../common/Divider';
import { Field } from '../common/Field';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { spacing } from '../theme/tokens';

const POLICY_IDS = ['terms', 'privacy', 'community'] as const;

interface TermsFieldProps {
  isAccepted: boolean;
  onChange: (isAccepted: boolean) => void;
  error?: string;
}

export function TermsField({ isAccepted, onChange, error }: TermsFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('account.signUp.terms')} error={error}>
      <Card style={styles.card}>
        <Checkbox
          label={t('account.signUp.acceptTerms')}
          isChecked={isAccepted}
          onChange={onChange}
          style={styles.checkbox}
        />
        <Divider />
        {POLICY_IDS.map((policyId) => (
          <Touchable
            key={policyId}
            role="link"
            onPress={() => router.push(`/policies/${policyId}`)}
            style={styles.link}
          >
            <Text variant="bodySmall" color="textSecondary" style={styles.linkLabel}>
              {t(`account.signUp.policies.${policyId}`)}
            </Text>
            <Icon name="chevron-right" color="textSecondary" />
          </Touchable>
        ))}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
  checkbox: { paddingVertical: spacing.md },
  link: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xxxl },
  linkLabel: { flex: 1 },
});
