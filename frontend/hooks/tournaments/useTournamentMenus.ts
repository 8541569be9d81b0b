import type { RingDay } from '@onetwo/domain/tournaments/bout';
import { getTournamentPath, type Tournament } from '@onetwo/domain/tournaments/tournament';
import { router } from 'expo-router';
import { useTranslation } from '../common/useTranslation';
import { useTournamentMutation } from './useTournamentMutation';
import { confirmAction, showActionSheet } from '../../store/dialogStore';

interface TournamentMenus {
  showTournamentMenu: () => void;
  /** The chosen form starts on `ringDay`. */
  showAddMenu: (ringDay: RingDay) => void;
}

export function useTournamentMenus({ id: tournamentId, status }: Tournament): TournamentMenus {
  const { t } = useTranslation();
  const setCancelled = useTournamentMutation('setCancelled');

  function openForm(form: 'import' | 'bracket' | 'bout', { date, ring }: RingDay): void {
    router.push({
      pathname: `/operator/tournaments/[tournamentId]/${form}`,
      params: { tournamentId, date, ring },
    });
  }

  async function cancelTournament(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('tournaments.operator.cancelTitle'),
      message: t('tournaments.operator.cancelMessage'),
      confirmLabel: t('tournaments.operator.cancel'),
      cancelLabel: t('common.actions.close'),
      isDestructive: true,
    });
    if (isConfirmed) setCancelled.mutate({ tournamentId, isCancelled: true });
  }

  return {
    showTournamentMenu: () =>
      showActionSheet({
        actions: [
          {
            icon: 'edit',
            label: t('tournaments.form.editTitle'),
            onPress: () => router.push(`/operator/tournaments/edit?tournamentId=${tournamentId}`),
          },
          {
            icon: 'visibility',
            label: t('tournaments.operator.viewPublic'),
            onPress: () => router.push(getTournamentPath(tournamentId)),
          },
          status === 'cancelled'
            ? {
                icon: 'restore',
                label: t('tournaments.operator.reinstate'),
                onPress: () => setCancelled.mutate({ tournamentId, isCancelled: false }),
              }
            : {
                icon: 'event-busy',
                label: t('tournaments.operator.cancel'),
                isDestructive: true,
                onPress: cancelTournament,
              },
        ],
      }),
    showAddMenu: (ringDay) =>
      showActionSheet({
        actions: [
          {
            icon: 'table-chart',
            label: t('tournaments.ringside.importSheet'),
            onPress: () => openForm('import', ringDay),
          },
          {
            icon: 'account-tree',
            label: t('tournaments.ringside.createBracket'),
            onPress: () => openForm('bracket', ringDay),
          },
          {
            icon: 'sports-mma',
            label: t('tournaments.ringside.addBout'),
            onPress: () => openForm('bout', ringDay),
          },
        ],
      }),
  };
}
