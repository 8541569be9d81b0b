import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RingsideScreen } from '../../../../../components/tournaments/operator/RingsideScreen';

export default function RingsideRoute(): ReactElement {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  return <RingsideScreen tournamentId={tournamentId} />;
}
