import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BracketFormScreen } from '../../../../../components/tournaments/operator/BracketFormScreen';

export default function BracketFormRoute(): ReactElement {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  return <BracketFormScreen tournamentId={tournamentId} />;
}
