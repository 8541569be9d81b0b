import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useDrafts } from '../../../hooks/training/useDrafts';
import { Notice } from '../../common/Notice';

export function DraftNotices(): ReactElement[] {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  return useDrafts().map(({ values, isEdit }) => (
    <Notice
      key={values.id}
      tone="primary"
      icon="edit-note"
      message={t(isEdit ? 'training.draft.edit' : 'training.draft.new', {
        date: formatShortDate(values.date),
      })}
      action={{
        label: t('training.draft.resume'),
        onPress: () => router.push(`/entries/edit?entryId=${values.id}`),
      }}
    />
  ));
}
