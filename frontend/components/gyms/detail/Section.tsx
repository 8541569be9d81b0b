import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../common/Card';
import { SectionHeader } from '../../common/SectionHeader';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';

interface SectionProps {
  title: string;
  onSeeAll?: () => void;
  children: ReactNode;
}

export function Section({ title, onSeeAll, children }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionHeader
        title={title}
        action={onSeeAll && { label: t('gyms.seeAll'), onPress: onSeeAll }}
      />
      {children}
    </Column>
  );
}

export function SectionMessage({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <Text variant="bodySmall" color="textSecondary">
        {message}
      </Text>
    </Card>
  );
}
