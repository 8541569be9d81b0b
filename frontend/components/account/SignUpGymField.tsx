import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useGym } from '../../hooks/gyms/useGym';
import { PickerField } from '../common/PickerField';
import { GymPickerSheet } from '../gyms/GymPickerSheet';

interface SignUpGymFieldProps {
  gymId: string | null;
  onChange: (gymId: string | null) => void;
}

export function SignUpGymField({ gymId, onChange }: SignUpGymFieldProps): ReactElement {
  const { t } = useTranslation();
  const { data: gym } = useGym(gymId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('account.signUp.gym')}
        placeholder={t('account.signUp.gymPlaceholder')}
        hint={t(gymId === null ? 'account.signUp.gymHint' : 'gyms.membership.sharing')}
        text={gym?.name ?? null}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <GymPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={({ id }) => {
          setIsOpen(false);
          onChange(id);
        }}
      />
    </>
  );
}
