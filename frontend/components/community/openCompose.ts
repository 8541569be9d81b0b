import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { i18n } from '../../lib/i18n';
import { requireMember } from '../../store/signInPromptStore';
import { showToast } from '../../store/toastStore';

export function openCompose(): void {
  if (onlineManager.isOnline()) requireMember(() => router.push('/compose'));
  else showToast('info', i18n.t('community.compose.offline'));
}
