import { localeSchema } from '@onetwo/domain/account/settings';
import { getLocalDate } from '@onetwo/domain/common/calendar';
import {
  findMediaKeys,
  formatLogCsv,
  LOG_COLUMNS,
  type AccountExport,
} from '@onetwo/domain/moderation/dataExport';
import { i18n } from '../../lib/i18n';
import type { Services } from '../../lib/ports';
import { callFunction } from '../common/callFunction';
import { listLocalEntries } from '../training/entries';

export type ExportFormat = 'json' | 'csv';

async function createJsonExport(services: Services, uid: string): Promise<string> {
  const [{ documents }, entries] = await Promise.all([
    callFunction<AccountExport>(services, 'moderation-exportAccount', {}),
    listLocalEntries(services, uid),
  ]);
  const photoUrls = findMediaKeys(documents).map((key) => [key, services.mediaStore.urlFor(key)]);
  const content = {
    exportedAt: new Date().toISOString(),
    documents,
    unsyncedTrainingEntries: entries.filter(({ syncStatus }) => syncStatus !== 'synced'),
    photoUrls: Object.fromEntries(photoUrls),
  };
  return JSON.stringify(content, null, 2);
}

/** Reads the device's database, so it works offline and includes entries that wait for sync. */
async function createCsvExport(services: Services, uid: string): Promise<string> {
  const headers = LOG_COLUMNS.map((column) => i18n.t(`settings.export.columns.${column}`));
  return formatLogCsv(
    await listLocalEntries(services, uid),
    headers,
    localeSchema.parse(i18n.language),
  );
}

/** Opens the system's share sheet with everything as JSON, or the training log as CSV. */
export async function exportData(
  services: Services,
  uid: string,
  format: ExportFormat,
): Promise<void> {
  const date = getLocalDate(Date.now());
  if (format === 'json') {
    const json = await createJsonExport(services, uid);
    await services.sharer.shareTextFile(`onetwo-data-${date}.json`, json, 'application/json');
  } else {
    const csv = await createCsvExport(services, uid);
    await services.sharer.shareTextFile(`onetwo-log-${date}.csv`, csv, 'text/csv');
  }
}
