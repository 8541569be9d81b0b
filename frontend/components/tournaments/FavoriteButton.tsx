import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useFavoriteIds, useSaveFavorite } from '../../hooks/tournaments/useFavorites';
import { playHaptic } from '../../lib/haptics';
import { requireMember } from '../../store/signInPromptStore';
import { IconButton } from '../common/IconButton';

export function FavoriteButton({ tournament }: { tournament: Tournament }): ReactElement {
  const { t } = useTranslation();
  const { requestPermission } = useNotificationPermission();
  const isFavorite = useFavoriteIds()?.includes(tournament.id) ?? false;
  const saveFavorite = useSaveFavorite((change) => change.isFavorite && requestPermission());

  function toggleFavorite(uid: string): void {
    playHaptic('light');
    saveFavorite({ uid, tournamentId: tournament.id, isFavorite: !isFavorite });
  }

  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-border'}
      color={isFavorite ? 'primaryText' : 'textSecondary'}
      label={t(isFavorite ? 'tournaments.favorite.remove' : 'tournaments.favorite.add', {
        name: tournament.name,
      })}
      isSelected={isFavorite}
      onPress={() => requireMember(toggleFavorite)}
    />
  );
}
