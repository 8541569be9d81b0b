import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { goBack } from '../../lib/navigation';
import { EmptyState } from './EmptyState';

export function NotFoundState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-off"
      tone="neutral"
      title={t('ui.notFound.title')}
      message={message ?? t('ui.notFound.message')}
      action={{ label: t('ui.notFound.action'), onPress: goBack }}
    />
  );
}
