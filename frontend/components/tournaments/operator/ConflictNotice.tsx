import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Notice } from '../../common/Notice';

/** Shown while a form is based on a revision that someone else has replaced. */
export function ConflictNotice({ onLoadLatest }: { onLoadLatest: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      message={t('tournaments.form.conflict')}
      action={{ label: t('tournaments.form.loadLatest'), onPress: onLoadLatest }}
    />
  );
}
