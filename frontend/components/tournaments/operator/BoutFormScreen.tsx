import { zodResolver } from '@hookform/resolvers/zod';
import { CORNERS, type Bout, type Corner } from '@onetwo/domain/tournaments/bout';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { useNewDocumentId } from '../../../hooks/common/useNewDocumentId';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useInitialRingDay } from '../../../hooks/tournaments/useInitialRingDay';
import type { TournamentData } from '../../../hooks/tournaments/useTournament';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { Card } from '../../common/Card';
import { FormScreen } from '../../common/FormScreen';
import { FormTextField } from '../../common/FormTextField';
import { NotFoundState } from '../../common/NotFoundState';
import { Screen } from '../../common/Screen';
import { Column, Row } from '../../common/Stack';
import { StaffHeader } from '../../common/StaffHeader';
import { Text } from '../../common/Text';
import { formatSlot } from '../boutLabels';
import { CornerTag } from '../bouts/CornerTag';
import { boutFormSchema, getBoutFormValues } from './boutFormValues';
import { ConflictNotice } from './ConflictNotice';
import { EntrantFields } from './EntrantFields';
import { RingDayFields } from './RingDayFields';
import { SuggestedTextField } from './SuggestedTextField';
import { TournamentGate } from './TournamentGate';

function BoutForm({
  tournament,
  bouts,
  bout,
}: TournamentData & { bout: Bout | null }): ReactElement {
  const { t } = useTranslation();
  const newId = useNewDocumentId();
  const addBout = useTournamentMutation('addBout');
  const editBout = useTournamentMutation('editBout');
  const [expectedRevision, setExpectedRevision] = useState(bout?.revision ?? 0);
  const [ringDay, setRingDay] = useState(useInitialRingDay(tournament));
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(boutFormSchema),
    defaultValues: getBoutFormValues(bout, newId),
  });
  const { leave } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((details) => {
    const input = { tournamentId: tournament.id, boutId: bout?.id ?? newId, details };
    const options = { onSuccess: () => leave() };
    if (bout) editBout.mutate({ ...input, expectedRevision }, options);
    else addBout.mutate({ ...input, ...ringDay }, options);
  });

  function loadLatest(latest: Bout): void {
    reset(getBoutFormValues(latest, newId), { keepDirtyValues: true });
    setExpectedRevision(latest.revision);
  }

  function renderCorner(corner: Corner): ReactElement {
    const source = bouts.find(({ id }) => id === bout?.[`${corner}SourceBoutId`]);
    return (
      <Card key={corner}>
        <Column gap="md">
          <Row gap="sm">
            <CornerTag corner={corner} size={24} />
            <Text role="heading" variant="subheading">
              {t(`tournaments.corners.${corner}`)}
            </Text>
          </Row>
          {source && (
            <Text variant="bodySmall" color="textSecondary">
              {t('tournaments.boutForm.fromSource', { slot: formatSlot(t, source) })}
            </Text>
          )}
          {(!source || bout?.[`${corner}EntrantId`]) && (
            <EntrantFields
              control={control}
              corner={corner}
              isReplaceable={bout?.result === null && !source}
            />
          )}
        </Column>
      </Card>
    );
  }

  return (
    <FormScreen
      title={bout ? formatSlot(t, bout) : t('tournaments.ringside.addBout')}
      submitLabel={t('common.actions.save')}
      onSubmit={submitForm}
      isSubmitting={addBout.isPending || editBout.isPending}
      footer={
        bout &&
        bout.revision !== expectedRevision &&
        !editBout.isPending &&
        !editBout.isSuccess && <ConflictNotice onLoadLatest={() => loadLatest(bout)} />
      }
    >
      {!bout && <RingDayFields tournament={tournament} value={ringDay} onChange={setRingDay} />}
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
      {CORNERS.map(renderCorner)}
      <FormTextField
        control={control}
        name="round"
        label={t('tournaments.boutForm.round')}
        hint={t('tournaments.boutForm.roundHint')}
      />
    </FormScreen>
  );
}

/** Adds a bout to the end of a ring, or edits the one that the route's `boutId` names. */
export function BoutFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { boutId } = useLocalSearchParams();
  const title = t(boutId ? 'tournaments.ringside.editBout' : 'tournaments.ringside.addBout');
  return (
    <TournamentGate title={title}>
      {(data) => {
        const bout = boutId ? data.bouts.find(({ id }) => id === boutId) : null;
        if (bout !== undefined) return <BoutForm {...data} bout={bout} />;
        return (
          <Screen header={<StaffHeader title={title} />}>
            <NotFoundState />
          </Screen>
        );
      }}
    </TournamentGate>
  );
}
