import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { storedRebuildRecord } from '../../lib/database/rebuildRecord';
import { i18n } from '../../lib/i18n';
import { logError } from '../../lib/logError';
import type { Services } from '../../lib/ports';
import { resetPullCursors } from '../../services/training/syncTraining';
import { confirmAction } from '../../store/dialogStore';
import { useUid } from '../account/useSession';
import { useServices } from '../common/useServices';
import { invalidateLocalQueries } from './useLocalQuery';
import { requestSync } from './useTrainingSync';

async function reportDataLoss(): Promise<void> {
  const opensLog = await confirmAction({
    title: i18n.t('training.dataLoss.title'),
    message: i18n.t('training.dataLoss.message'),
    confirmLabel: i18n.t('training.dataLoss.openLog'),
    cancelLabel: i18n.t('common.actions.close'),
    icon: 'warning-amber',
  });
  if (opensLog) router.navigate('/log');
}

async function completeRecovery(
  services: Services,
  queryClient: QueryClient,
  uid: string | null,
): Promise<void> {
  const record = await storedRebuildRecord.read(services.databases, uid);
  if (record === null) return;
  if (record.hasLostData) {
    if (uid !== null) await resetPullCursors(services, uid);
    void invalidateLocalQueries(queryClient);
    void requestSync(queryClient);
    await reportDataLoss();
  }
  await storedRebuildRecord.delete(services.databases, uid);
}

/** After a corrupt database has lost rows, downloads the synced ones again and tells the user. */
export function useDatabaseRecovery(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const uid = useUid();

  useEffect(() => {
    let lastRun = Promise.resolve();
    // In sequence, because the first read can itself cause a rebuild, which is reported once.
    function queueRecovery(): void {
      lastRun = lastRun
        .then(() => completeRecovery(services, queryClient, uid))
        .catch((error) => logError('Completing the database recovery failed', error));
    }
    queueRecovery();
    return services.databases.subscribeToRebuilds(queueRecovery);
  }, [services, queryClient, uid]);
}
