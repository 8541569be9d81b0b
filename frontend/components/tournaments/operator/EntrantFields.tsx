import type { Profile } from '@onetwo/domain/account/profile';
import type { Corner, Entrant } from '@onetwo/domain/tournaments/bout';
import type { BoutDetails } from '@onetwo/domain/tournaments/operatorInputs';
import { useState, type ReactElement } from 'react';
import { useController, useFormState, type Control } from 'react-hook-form';
import { useProfile } from '../../../hooks/account/useProfile';
import { useServices } from '../../../hooks/common/useServices';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useGym } from '../../../hooks/gyms/useGym';
import { createDocumentId } from '../../../services/common/documents';
import { Button } from '../../common/Button';
import { PickerField } from '../../common/PickerField';
import { TextField } from '../../common/TextField';
import { GymPickerSheet } from '../../gyms/GymPickerSheet';
import { createBlankEntrant, type BoutFormValues } from './boutFormValues';
import { MemberPickerSheet } from './MemberPickerSheet';

interface EntrantFieldsProps {
  control: Control<BoutFormValues, unknown, BoutDetails>;
  corner: Corner;
  /** Whether another boxer may take the corner, as opposed to correcting this boxer's details. */
  isReplaceable: boolean;
}

export function EntrantFields({
  control,
  corner,
  isReplaceable,
}: EntrantFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { firestore } = useServices();
  const { field } = useController({ control, name: corner });
  const errors = useFormState({ control }).errors[corner];
  const [openPicker, setOpenPicker] = useState<'gym' | 'member' | null>(null);
  const entrant = field.value;
  const { data: gym } = useGym(entrant.gymId);
  const { data: member } = useProfile(entrant.userId);

  function updateEntrant(changes: Partial<Entrant>): void {
    setOpenPicker(null);
    field.onChange({ ...entrant, ...changes });
  }

  function linkMember({ id, gymIds }: Profile): void {
    updateEntrant({ userId: id, gymId: entrant.gymId ?? gymIds[0] ?? null });
  }

  return (
    <>
      <TextField
        label={t('tournaments.boutForm.name')}
        placeholder={t('tournaments.bout.undecided')}
        value={entrant.name}
        error={errors?.name?.message}
        onChangeText={(name) => updateEntrant({ name })}
      />
      <TextField
        label={t('tournaments.boutForm.gymName')}
        value={entrant.gymName}
        error={errors?.gymName?.message}
        onChangeText={(gymName) => updateEntrant({ gymName })}
      />
      <PickerField
        label={t('tournaments.boutForm.gym')}
        icon="shield"
        text={entrant.gymId && (gym?.name ?? t('tournaments.boutForm.linked'))}
        placeholder={t('tournaments.boutForm.notLinked')}
        onPress={() => setOpenPicker('gym')}
        onClear={() => updateEntrant({ gymId: null })}
      />
      <PickerField
        label={t('tournaments.boutForm.member')}
        icon="person"
        text={entrant.userId && (member?.nickname ?? t('tournaments.boutForm.linked'))}
        placeholder={t('tournaments.boutForm.notLinked')}
        onPress={() => setOpenPicker('member')}
        onClear={() => updateEntrant({ userId: null })}
      />
      {isReplaceable && entrant.name !== '' && (
        <Button
          variant="secondary"
          size="small"
          icon="swap-horiz"
          label={t('tournaments.boutForm.replace')}
          onPress={() => updateEntrant(createBlankEntrant(createDocumentId(firestore)))}
        />
      )}
      <GymPickerSheet
        isOpen={openPicker === 'gym'}
        onClose={() => setOpenPicker(null)}
        onSelect={({ id, name }) => updateEntrant({ gymId: id, gymName: entrant.gymName || name })}
      />
      {openPicker === 'member' && (
        <MemberPickerSheet onSelect={linkMember} onClose={() => setOpenPicker(null)} />
      )}
    </>
  );
}
