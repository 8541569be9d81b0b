import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TournamentScreen } from '../../components/tournaments/detail/TournamentScreen';

export default function TournamentRoute(): ReactElement {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  return <TournamentScreen key={tournamentId} tournamentId={tournamentId} />;
}
