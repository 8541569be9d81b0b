import { getTournamentPath, type Tournament } from '@onetwo/domain/tournaments/tournament';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { confirmAction, showActionSheet } from '../../../store/dialogStore';

interface TournamentMenus {
  showTournamentMenu: () => void;
  showAddMenu: () => void;
}

export function useTournamentMenus({ id: tournamentId, status }: Tournament): TournamentMenus {
  const { t } = useTranslation();
  const setCancelled = useTournamentMutation('setCancelled');
  const basePath = `/operator/tournaments/${tournamentId}` as const;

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
    showAddMenu: () =>
      showActionSheet({
        actions: [
          {
            icon: 'table-chart',
            label: t('tournaments.ringside.importSheet'),
            onPress: () => router.push(`${basePath}/import`),
          },
          {
            icon: 'account-tree',
            label: t('tournaments.ringside.createBracket'),
            onPress: () => router.push(`${basePath}/bracket`),
          },
          {
            icon: 'sports-mma',
            label: t('tournaments.ringside.addBout'),
            onPress: () => router.push(`${basePath}/bout`),
          },
        ],
      }),
  };
}
