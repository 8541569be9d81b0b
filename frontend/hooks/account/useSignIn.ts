import type { Provider } from '@onetwo/domain/account/provider';
import { useMutation } from '@tanstack/react-query';
import { signInWithProvider } from '../../services/account/signIn';
import { useServices } from '../common/useServices';

interface SignIn {
  signIn: (provider: Provider) => void;
  /** Stays set after a sign-in, because the screen remains until the profile arrives. */
  busyProvider: Provider | null;
  error: Error | null;
}

export function useSignIn(): SignIn {
  const services = useServices();
  const { mutate, variables, isPending, data, error } = useMutation({
    mutationFn: (provider: Provider) => signInWithProvider(services, provider),
    meta: { showsOwnError: true },
  });
  const isBusy = isPending || data === 'signedIn';
  return { signIn: mutate, busyProvider: isBusy ? (variables ?? null) : null, error };
}
