import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { goBack } from '../../lib/navigation';
import { confirmAction } from '../../store/dialogStore';
import { useTranslation } from './useTranslation';

interface DiscardGuard {
  /** Leaves the screen without the question, as after a save. It goes back by default. */
  leave: (navigate?: () => void) => void;
}

/** Asks before the screen is left, by any means, while `isDirty`. */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => void): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isLeavingRef.current) {
      const isConfirmed = await confirmAction({
        title: t('ui.discard.title'),
        message: t('ui.discard.message'),
        confirmLabel: t('ui.discard.confirm'),
        cancelLabel: t('ui.discard.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    leave: (navigate = goBack) => {
      isLeavingRef.current = true;
      navigate();
    },
  };
}
