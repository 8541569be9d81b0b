import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ImportScreen } from '../../../../../components/tournaments/operator/ImportScreen';

export default function ImportRoute(): ReactElement {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  return <ImportScreen tournamentId={tournamentId} />;
}
