import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BoutFormScreen } from '../../../../../components/tournaments/operator/BoutFormScreen';

export default function BoutFormRoute(): ReactElement {
  const { tournamentId, boutId } = useLocalSearchParams<{
    tournamentId: string;
    boutId?: string;
  }>();
  return <BoutFormScreen tournamentId={tournamentId} boutId={boutId} />;
}
