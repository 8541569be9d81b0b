import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TournamentFormScreen } from '../../../../components/tournaments/operator/TournamentFormScreen';

export default function TournamentFormRoute(): ReactElement {
  const { tournamentId } = useLocalSearchParams<{ tournamentId?: string }>();
  return <TournamentFormScreen tournamentId={tournamentId} />;
}
