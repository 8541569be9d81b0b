import { zodResolver } from '@hookform/resolvers/zod';
import { addCalendarDays } from '@onetwo/domain/common/days';
import {
  BOUT_MINUTES_RANGE,
  TOURNAMENT_TEXT_MAX_LENGTH,
} from '@onetwo/domain/tournaments/operatorInputs';
import { countDaysBetween, type Tournament } from '@onetwo/domain/tournaments/tournament';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { useNewDocumentId } from '../../../hooks/common/useNewDocumentId';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { DateField } from '../../common/DateField';
import { FormScreen } from '../../common/FormScreen';
import { FormTextField } from '../../common/FormTextField';
import { Stepper } from '../../common/Stepper';
import { TimeField } from '../../common/TimeField';
import { ConflictNotice } from './ConflictNotice';
import { InstantField } from './InstantField';
import { getTournamentFormValues, tournamentFormSchema } from './tournamentFormValues';
import { TournamentGate } from './TournamentGate';

function TournamentForm({ tournament }: { tournament: Tournament | null }): ReactElement {
  const { t } = useTranslation();
  const newId = useNewDocumentId();
  const saveTournament = useTournamentMutation('saveTournament');
  const [expectedRevision, setExpectedRevision] = useState(tournament?.revision ?? 0);
  const { control, formState, getValues, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(tournamentFormSchema),
    defaultValues: getTournamentFormValues(tournament),
  });
  const { leave } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((fields) => {
    const openCreated = (): void => router.replace(`/operator/tournaments/${newId}`);
    saveTournament.mutate(
      { tournamentId: tournament?.id ?? newId, expectedRevision, fields },
      { onSuccess: () => leave(tournament ? undefined : openCreated) },
    );
  });

  /** Keeps the number of days, so that a postponement is one change. */
  function changeStartDate(startDate: string): void {
    const dayCount = countDaysBetween(getValues('startDate'), getValues('endDate'));
    setValue('startDate', startDate, { shouldDirty: true });
    setValue('endDate', addCalendarDays(startDate, Math.max(0, dayCount)), { shouldDirty: true });
  }

  function loadLatest(latest: Tournament): void {
    reset(getTournamentFormValues(latest), { keepDirtyValues: true });
    setExpectedRevision(latest.revision);
  }

  return (
    <FormScreen
      title={t(tournament ? 'tournaments.form.editTitle' : 'tournaments.form.createTitle')}
      submitLabel={t('common.actions.save')}
      onSubmit={submitForm}
      isSubmitting={saveTournament.isPending}
      footer={
        tournament &&
        tournament.revision !== expectedRevision &&
        !saveTournament.isPending &&
        !saveTournament.isSuccess && <ConflictNotice onLoadLatest={() => loadLatest(tournament)} />
      }
    >
      {(['name', 'venue'] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`tournaments.form.${name}`)}
          characterLimit={TOURNAMENT_TEXT_MAX_LENGTH}
        />
      ))}
      {(['startDate', 'endDate'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <DateField
              label={t(`tournaments.form.${name}`)}
              value={field.value}
              onChange={name === 'startDate' ? changeStartDate : field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
      {(['regOpensAt', 'regClosesAt'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <InstantField
              label={t(`tournaments.info.${name}`)}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
      <FormTextField
        control={control}
        name="registrationUrl"
        label={t('tournaments.form.registrationUrl')}
        hint={t('tournaments.form.registrationUrlHint')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {(['weightClasses', 'rings'] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`tournaments.form.${name}`)}
          hint={t(`tournaments.form.${name}Hint`)}
          autoCapitalize="none"
          multiline={name === 'weightClasses'}
          // An error of one list item has no message at the field's own path.
          error={formState.errors[name] && 'tournaments.errors.invalidListItem'}
        />
      ))}
      <Controller
        control={control}
        name="startTime"
        render={({ field }) => (
          <TimeField
            label={t('tournaments.form.startTime')}
            hint={t('tournaments.form.startTimeHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="boutMinutes"
        render={({ field }) => (
          <Stepper
            {...BOUT_MINUTES_RANGE}
            label={t('tournaments.form.boutMinutes')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  );
}

/** Creates a tournament, or edits the one that the route's `tournamentId` names. */
export function TournamentFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { tournamentId } = useLocalSearchParams();
  if (!tournamentId) return <TournamentForm tournament={null} />;
  return (
    <TournamentGate title={t('tournaments.form.editTitle')}>
      {({ tournament }) => <TournamentForm tournament={tournament} />}
    </TournamentGate>
  );
}
