import { zodResolver } from '@hookform/resolvers/zod';
import { REJECTION_REASON_MAX_LENGTH, rejectionSchema } from '@onetwo/domain/gyms/requests';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useGymMutation } from '../../../hooks/gyms/useGymMutation';
import { Button } from '../../common/Button';
import { FormTextField } from '../../common/FormTextField';
import { Sheet } from '../../common/Sheet';

interface RejectionSheetProps {
  functionName: 'rejectGymRequest' | 'rejectCoachApplication';
  requestId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** The form lives outside the sheet, so a typed reason is still there when it reopens. */
export function RejectionSheet({
  functionName,
  requestId,
  isOpen,
  onClose,
}: RejectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const rejectRequest = useGymMutation(functionName, t('gyms.operator.rejected'));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rejectionSchema),
    defaultValues: { reason: '' },
  });
  const submitForm = handleSubmit(({ reason }) =>
    rejectRequest.mutate({ requestId, reason }, { onSuccess: onClose }),
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('gyms.operator.rejectTitle')}>
      <FormTextField
        control={control}
        name="reason"
        label={t('gyms.operator.reason')}
        hint={t('gyms.operator.reasonHint')}
        characterLimit={REJECTION_REASON_MAX_LENGTH}
        multiline
      />
      <Button
        size="large"
        variant="danger"
        label={t('gyms.operator.confirmRejection')}
        isLoading={rejectRequest.isPending}
        onPress={submitForm}
      />
    </Sheet>
  );
}
