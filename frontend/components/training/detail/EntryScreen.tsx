import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnEntry } from '../../../hooks/training/useEntries';
import { BackHeader } from '../../common/BackHeader';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { OwnEntryScreen } from './OwnEntryScreen';
import { ServerEntryScreen } from './ServerEntryScreen';

/** Shows the member's own entry from SQLite, and any other from the server. */
export function EntryScreen(): ReactElement {
  const { t } = useTranslation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const ownEntry = useOwnEntry(entryId);

  if (ownEntry.data) return <OwnEntryScreen entry={ownEntry.data} />;
  if (ownEntry.data === null) return <ServerEntryScreen entryId={entryId} />;
  return (
    <Screen header={<BackHeader title={t('training.entry.title')} />}>
      <QueryView query={ownEntry} skeleton={<ListSkeleton rowCount={3} variant="card" />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
