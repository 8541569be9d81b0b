import { zodResolver } from '@hookform/resolvers/zod';
import {
  REPORT_NOTE_MAX_LENGTH,
  reportFormSchema,
  reportReasonSchema,
  type ReportForm,
  type ReportTarget,
} from '@onetwo/domain/moderation/report';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useSubmitReport } from '../../hooks/moderation/useReport';
import { showToast } from '../../store/toastStore';
import { Checkbox } from '../common/Checkbox';
import { Field } from '../common/Field';
import { FormScreen } from '../common/FormScreen';
import { FormTextField } from '../common/FormTextField';
import { ListGroup } from '../common/ListGroup';
import { Notice } from '../common/Notice';
import { RadioRow } from '../common/RadioRow';
import { Text } from '../common/Text';

interface ReportFormScreenProps {
  title: string;
  uid: string;
  target: ReportTarget;
}

export function ReportFormScreen({ title, uid, target }: ReportFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<ReportForm>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { note: '' },
  });
  const { field: reasonField, fieldState } = useController({ control, name: 'reason' });
  const { leave } = useDiscardGuard(useWatch({ control, name: 'note' }).trim() !== '');
  const [blocksOwner, setBlocksOwner] = useState(false);
  const { mutate, isPending } = useSubmitReport(uid, target);
  const isUrgent = reasonField.value === 'childSafety' || reasonField.value === 'dangerous';

  function handleSuccess(): void {
    showToast('success', t('moderation.report.submitted'));
    leave();
  }

  return (
    <FormScreen
      title={title}
      submitLabel={t('moderation.report.action')}
      isSubmitting={isPending}
      isSubmitDisabled={reasonField.value === undefined}
      onSubmit={handleSubmit((form) => mutate({ form, blocksOwner }, { onSuccess: handleSuccess }))}
    >
      <Text variant="bodySmall" color="textSecondary">
        {t('moderation.report.promise')}
      </Text>
      <Field label={t('moderation.report.reasonLabel')} error={fieldState.error?.message}>
        <ListGroup>
          {reportReasonSchema.options.map((reason) => (
            <RadioRow
              key={reason}
              title={t(`moderation.reasons.${reason}`)}
              isSelected={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </ListGroup>
      </Field>
      {isUrgent && (
        <Notice tone="danger" icon="emergency" message={t('moderation.report.emergency')} />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('moderation.report.noteLabel')}
        placeholder={t('moderation.report.notePlaceholder')}
        characterLimit={REPORT_NOTE_MAX_LENGTH}
        multiline
      />
      {target.ownerId !== null && (
        <Checkbox
          label={t('moderation.report.alsoBlock')}
          isChecked={blocksOwner}
          onChange={setBlocksOwner}
        />
      )}
    </FormScreen>
  );
}
