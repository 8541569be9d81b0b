import { zodResolver } from '@hookform/resolvers/zod';
import type { Category } from '@onetwo/domain/tournaments/bout';
import { getNextOrder } from '@onetwo/domain/tournaments/boutEdits';
import { parseEntrantList } from '@onetwo/domain/tournaments/entrantList';
import { createGymMatcher } from '@onetwo/domain/tournaments/gymMatching';
import { bracketFieldsSchema } from '@onetwo/domain/tournaments/operatorInputs';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { useNewDocumentId } from '../../../hooks/common/useNewDocumentId';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useGymDirectory } from '../../../hooks/gyms/useGymDirectory';
import { useInitialRingDay } from '../../../hooks/tournaments/useInitialRingDay';
import type { TournamentData } from '../../../hooks/tournaments/useTournament';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { FormScreen } from '../../common/FormScreen';
import { FormTextField } from '../../common/FormTextField';
import { BracketPreview } from './BracketPreview';
import { RingDayFields } from './RingDayFields';
import { SuggestedTextField } from './SuggestedTextField';
import { TournamentGate } from './TournamentGate';

interface BracketFormValues extends Category {
  entrants: string;
}

function shuffleLines(text: string): string {
  return text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => ({ line, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ line }) => line)
    .join('\n');
}

function BracketForm({ tournament, bouts }: TournamentData): ReactElement {
  const { t } = useTranslation();
  const bracketId = useNewDocumentId();
  const createBracket = useTournamentMutation('createBracket');
  const gymDirectory = useGymDirectory();
  const matchGym = createGymMatcher(gymDirectory.data ?? []);
  const [ringDay, setRingDay] = useState(useInitialRingDay(tournament));
  const formSchema = z
    .custom<BracketFormValues>()
    .transform((values) => ({
      ...values,
      ...ringDay,
      entrants: parseEntrantList(values.entrants, bracketId, matchGym),
    }))
    .pipe(bracketFieldsSchema);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { division: '', weightClass: '', entrants: '' },
  });
  const entrantText = useWatch({ control, name: 'entrants' });
  const { leave } = useDiscardGuard(formState.isDirty);
  const { data: entrants } = bracketFieldsSchema.shape.entrants.safeParse(
    parseEntrantList(entrantText, bracketId, matchGym),
  );

  const submitForm = handleSubmit((fields) =>
    createBracket.mutate(
      { tournamentId: tournament.id, bracketId, fields },
      { onSuccess: () => leave() },
    ),
  );

  return (
    <FormScreen
      title={t('tournaments.ringside.createBracket')}
      submitLabel={t('tournaments.bracketForm.submit')}
      onSubmit={submitForm}
      isSubmitting={createBracket.isPending}
      isSubmitDisabled={gymDirectory.isLoading}
    >
      <SuggestedTextField
        control={control}
        name="division"
        label={t('tournaments.boutForm.division')}
        suggestions={bouts.map(({ division }) => division)}
      />
      <SuggestedTextField
        control={control}
        name="weightClass"
        label={t('tournaments.boutForm.weightClass')}
        suggestions={tournament.weightClasses}
      />
      <RingDayFields tournament={tournament} value={ringDay} onChange={setRingDay} />
      <FormTextField
        multiline
        control={control}
        name="entrants"
        label={t('tournaments.bracketForm.entrants')}
        placeholder={t('tournaments.bracketForm.placeholder')}
        hint={t('tournaments.bracketForm.hint')}
        autoCorrect={false}
        // An error of one entrant has no message at the field's own path.
        error={formState.errors.entrants && 'tournaments.errors.invalidListItem'}
      />
      {entrants && (
        <BracketPreview
          entrants={entrants}
          firstSlot={{ ...ringDay, order: getNextOrder(bouts, ringDay) }}
          onRedraw={() => setValue('entrants', shuffleLines(entrantText), { shouldDirty: true })}
        />
      )}
    </FormScreen>
  );
}

export function BracketFormScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TournamentGate title={t('tournaments.ringside.createBracket')}>
      {(data) => <BracketForm {...data} />}
    </TournamentGate>
  );
}
