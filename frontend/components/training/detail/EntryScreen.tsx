import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useOwnEntry } from '../../../hooks/training/useEntries';
import { QueryGate } from '../../common/QueryGate';
import { OwnEntryScreen } from './OwnEntryScreen';
import { ServerEntryScreen } from './ServerEntryScreen';

/** Shows the member's own entry from SQLite, and any other from the server. */
export function EntryScreen(): ReactElement {
  const { t } = useTranslation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const ownEntry = useOwnEntry(entryId);

  if (ownEntry.data === null) return <ServerEntryScreen entryId={entryId} />;
  return (
    <QueryGate title={t('training.entry.title')} query={ownEntry}>
      {(entry) => <OwnEntryScreen entry={entry} />}
    </QueryGate>
  );
}
