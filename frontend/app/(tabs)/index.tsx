import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { useOwnProfile } from '../../hooks/account/useSession';

// PLACEHOLDER
export default function CommunityRoute(): ReactElement {
  return <Text>{useOwnProfile()?.nickname ?? 'guest'}</Text>;
}
