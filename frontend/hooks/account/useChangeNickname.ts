import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { changeNickname } from '../../services/account/nicknames';
import { useServices } from '../common/useServices';

export function useChangeNickname(): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({ mutationFn: (nickname: string) => changeNickname(services, nickname) });
}
