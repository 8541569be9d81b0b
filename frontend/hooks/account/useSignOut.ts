import { router } from 'expo-router';
import { signOutMember } from '../../services/account/signIn';
import { confirmAction } from '../../store/dialogStore';
import { showErrorToast, showToast } from '../../store/toastStore';
import { useServices } from '../common/useServices';
import { useTranslation } from '../common/useTranslation';
import { useUnsyncedEntryCount } from '../training/useUnsyncedEntryCount';

/** Returns a function that asks, with a warning about unsynced entries, and then signs out. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const services = useServices();
  const count = useUnsyncedEntryCount();

  async function confirmAndSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('account.signOut.title'),
      message: count > 0 ? t('account.signOut.unsynced', { count }) : t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
      isDestructive: count > 0,
      icon: 'logout',
    });
    if (!isConfirmed) return;
    await signOutMember(services);
    if (router.canDismiss()) router.dismissAll();
    showToast('success', t('account.signOut.done'));
  }

  return () => void confirmAndSignOut().catch(showErrorToast);
}
