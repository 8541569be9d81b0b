import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { EmptyState } from '../../common/EmptyState';

export function NoMatchState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-off"
      title={t('tournaments.filters.noMatch.title')}
      message={t('tournaments.filters.noMatch.message')}
    />
  );
}
