import type { Gym } from '@onetwo/domain/gyms/gym';
import type { ReactElement } from 'react';
import { useNewDocumentId } from '../../../hooks/common/useNewDocumentId';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useGymMutation } from '../../../hooks/gyms/useGymMutation';
import { GymForm } from './GymForm';

/** Edits `gym`, or adds a gym that nobody requested. */
export function GymEditorScreen({ gym }: { gym?: Gym }): ReactElement {
  const { t } = useTranslation();
  const newGymId = useNewDocumentId();
  const gymId = gym?.id ?? newGymId;
  const saveGym = useGymMutation('saveGym', t('gyms.operator.saved'));

  return (
    <GymForm
      gymId={gymId}
      title={t(gym ? 'gyms.operator.editGym' : 'gyms.operator.addGym')}
      submitLabel={t('common.actions.save')}
      defaultValues={{
        name: gym?.name ?? '',
        neighbourhood: gym?.neighbourhood ?? '',
        address: gym?.address ?? '',
        coordinates: gym ? `${gym.lat}, ${gym.lng}` : '',
      }}
      isSubmitting={saveGym.isPending}
      onSubmit={(details, onSuccess) => saveGym.mutate({ gymId, details }, { onSuccess })}
    />
  );
}
