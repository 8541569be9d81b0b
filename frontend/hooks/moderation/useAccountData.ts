import type { DeletionRequest } from '@onetwo/domain/moderation/accountDeletion';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { deleteAccount } from '../../services/moderation/deleteAccount';
import { exportData, type ExportFormat } from '../../services/moderation/exportData';
import { showToast } from '../../store/toastStore';
import { useServices } from '../common/useServices';
import { useTranslation } from '../common/useTranslation';

export function useExportData(uid: string): UseMutationResult<void, Error, ExportFormat> {
  const services = useServices();
  return useMutation({ mutationFn: (format) => exportData(services, uid, format) });
}

export function useDeleteAccount(uid: string): UseMutationResult<void, Error, DeletionRequest> {
  const { t } = useTranslation();
  const services = useServices();
  return useMutation({
    mutationFn: (request) => deleteAccount(services, uid, request),
    onSuccess: () => {
      showToast('success', t('settings.deletion.deleted'));
      router.dismissTo('/');
    },
  });
}
