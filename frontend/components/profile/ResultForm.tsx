import { zodResolver } from '@hookform/resolvers/zod';
import { getLocalDate } from '@onetwo/domain/common/calendar';
import {
  FIGHT_METHODS,
  FIGHT_OUTCOMES,
  fightResultInputSchema,
  OPPONENT_NAME_MAX_LENGTH,
  TOURNAMENT_NAME_MAX_LENGTH,
  WEIGHT_CLASS_MAX_LENGTH,
  type FightResult,
  type FightResultInput,
} from '@onetwo/domain/profile/fightResult';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard';
import { useNewDocumentId } from '../../hooks/common/useNewDocumentId';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useDeleteFightResult, useSaveFightResult } from '../../hooks/profile/useFightResults';
import { playHaptic } from '../../lib/haptics';
import { confirmDeletion } from '../../store/dialogStore';
import { ChoiceField } from '../common/ChoiceField';
import { DateField } from '../common/DateField';
import { FormScreen } from '../common/FormScreen';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';

interface ResultFormProps {
  uid: string;
  /** Null for a new result. */
  result: FightResult | null;
}

export function ResultForm({ uid, result }: ResultFormProps): ReactElement {
  const { t } = useTranslation();

  const saveResult = useSaveFightResult();
  const deleteResult = useDeleteFightResult();
  const newId = useNewDocumentId();
  const resultId = result?.id ?? newId;
  const [today] = useState(() => getLocalDate(Date.now()));
  const { control, handleSubmit, formState } = useForm<FightResultInput>({
    resolver: zodResolver(fightResultInputSchema),
    defaultValues: result ?? {
      tournamentName: '',
      date: today,
      weightClass: '',
      outcome: 'win',
      method: 'decision',
      opponentName: '',
    },
  });
  const { field: date } = useController({ control, name: 'date' });
  const { field: outcome } = useController({ control, name: 'outcome' });
  const { field: method } = useController({ control, name: 'method' });
  const { leave } = useDiscardGuard(formState.isDirty);

  function changeOutcome(nextOutcome: FightResult['outcome']): void {
    outcome.onChange(nextOutcome);
    if (nextOutcome === 'draw') method.onChange('decision');
  }

  function finishChange(): void {
    playHaptic('success');
    leave();
  }

  const submitResult = handleSubmit((input) =>
    saveResult.mutate({ uid, result: { ...input, id: resultId } }, { onSuccess: finishChange }),
  );

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmDeletion(
      t('profile.result.deleteTitle'),
      t('profile.result.deleteMessage'),
    );
    if (isConfirmed) deleteResult.mutate({ uid, resultId }, { onSuccess: finishChange });
  }

  return (
    <FormScreen
      title={t(result ? 'profile.result.edit' : 'profile.result.add')}
      submitLabel={t('common.actions.save')}
      onSubmit={submitResult}
      isSubmitting={saveResult.isPending || deleteResult.isPending}
      headerActions={
        result && (
          <IconButton
            icon="delete-outline"
            label={t('profile.result.delete')}
            onPress={handleDelete}
          />
        )
      }
    >
      <ChoiceField
        label={t('profile.result.outcome')}
        options={FIGHT_OUTCOMES.map((value) => ({ value, label: t(`profile.outcomes.${value}`) }))}
        value={outcome.value}
        onChange={changeOutcome}
      />
      {outcome.value !== 'draw' && (
        <ChoiceField
          label={t('profile.result.method')}
          options={FIGHT_METHODS.map((value) => ({ value, label: t(`profile.methods.${value}`) }))}
          value={method.value}
          onChange={method.onChange}
        />
      )}
      <FormTextField
        control={control}
        name="tournamentName"
        label={t('profile.result.tournamentName')}
        placeholder={t('profile.result.tournamentNamePlaceholder')}
        characterLimit={TOURNAMENT_NAME_MAX_LENGTH}
      />
      <DateField
        label={t('profile.result.date')}
        value={date.value}
        maxDate={today}
        onChange={date.onChange}
      />
      <FormTextField
        control={control}
        name="weightClass"
        label={t('profile.result.weightClass')}
        placeholder={t('profile.result.weightClassPlaceholder')}
        autoCapitalize="none"
        characterLimit={WEIGHT_CLASS_MAX_LENGTH}
      />
      <FormTextField
        control={control}
        name="opponentName"
        label={t('profile.result.opponentName')}
        hint={t('profile.result.opponentHint')}
        characterLimit={OPPONENT_NAME_MAX_LENGTH}
      />
    </FormScreen>
  );
}
