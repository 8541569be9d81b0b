import type { SignUpValues } from '@onetwo/domain/account/signUp';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { logError } from '../../lib/logError';
import { cancelSignUp, completeSignUp } from '../../services/account/signUp';
import { useSessionStore } from '../../store/sessionStore';
import { useSettingsStore } from '../../store/settingsStore';
import { closeSignInPrompt } from '../../store/signInPromptStore';
import { useServices } from '../common/useServices';
import { useNotificationPermission } from '../notifications/useNotificationPermission';

/** Submits the sign-up form. Unmounting without a submission under way cancels the sign-up. */
export function useSignUp(): UseMutationResult<void, Error, SignUpValues> {
  const services = useServices();
  const { requestIfUndetermined } = useNotificationPermission();
  const mutation = useMutation({
    mutationFn: (values: SignUpValues) => {
      const { locale, theme, textScale, regionCode } = useSettingsStore.getState();
      const settings = { locale, theme, textScale, regionCode };
      return completeSignUp(services, { ...values, settings });
    },
    onSuccess: (_result, { gymId }) => {
      if (gymId !== null) void requestIfUndetermined();
    },
    meta: { showsOwnError: true },
  });

  const cancelIfUnfinished = useEffectEvent(() => {
    if (mutation.isPending || mutation.isSuccess || !useSessionStore.getState().needsSignUp) return;
    useSessionStore.setState({ needsSignUp: false });
    closeSignInPrompt();
    cancelSignUp(services).catch((error) => logError('Cancelling the sign-up failed', error));
  });
  useEffect(() => () => cancelIfUnfinished(), []);

  return mutation;
}
