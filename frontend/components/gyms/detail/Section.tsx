import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import type { IconName } from '../../common/Icon';
import { Notice } from '../../common/Notice';
import { SectionHeader } from '../../common/SectionHeader';
import { Column } from '../../common/Stack';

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

export function SectionMessage({
  icon,
  message,
}: {
  icon: IconName;
  message: string;
}): ReactElement {
  return <Notice tone="neutral" icon={icon} message={message} />;
}
