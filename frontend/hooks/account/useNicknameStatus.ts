import { nicknameInputSchema } from '@onetwo/domain/account/signUp';
import { skipToken, useQuery } from '@tanstack/react-query';
import { checkNickname } from '../../services/account/nicknames';
import { useDebouncedText } from '../common/useDebouncedText';
import { useServices } from '../common/useServices';
import { useOwnProfile } from './useSession';

/** `unknown` also covers a malformed or unchanged nickname, and a check that failed. */
type NicknameStatus = 'unknown' | 'checking' | 'available' | 'taken';

export function useNicknameStatus(text: string): NicknameStatus {
  const services = useServices();
  const profile = useOwnProfile();
  const isTyping = useDebouncedText(text) !== text;
  const nickname = nicknameInputSchema.safeParse({ nickname: text }).data?.nickname;
  const isCheckable = nickname !== undefined && nickname !== profile?.nickname;
  const { data, isFetching } = useQuery({
    queryKey: ['nicknameAvailability', profile?.id, nickname],
    queryFn: isCheckable && !isTyping ? () => checkNickname(services, nickname) : skipToken,
    gcTime: 0,
  });

  if (!isCheckable) return 'unknown';
  if (data) return data.isAvailable ? 'available' : 'taken';
  return isTyping || isFetching ? 'checking' : 'unknown';
}
