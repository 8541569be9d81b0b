import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUid } from '../../../hooks/account/useSession';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useEntryList } from '../../../hooks/training/useEntries';
import { requestSync, useIsFirstSyncRunning } from '../../../hooks/training/useTrainingSync';
import type { OwnEntry } from '../../../services/training/entries';
import { requireSignIn } from '../../../store/signInPromptStore';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { List } from '../../common/List';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { Row } from '../../common/Stack';
import { TabHeader } from '../../common/TabHeader';
import { spacing } from '../../theme/tokens';
import { EntryCard } from '../EntryCard';
import { GuestLog } from './GuestLog';
import { LogOverview } from './LogOverview';
import { LogSkeleton } from './LogSkeleton';

function renderEntry({ item }: { item: OwnEntry }): ReactElement {
  return <EntryCard entry={item} />;
}

function EmptyLog(): ReactElement {
  const { t } = useTranslation();
  if (useIsFirstSyncRunning())
    return <ListSkeleton rowCount={2} variant="card" hasGutter={false} />;
  return (
    <EmptyState
      icon="sports-mma"
      title={t('training.list.emptyTitle')}
      message={t('training.list.emptyMessage')}
    />
  );
}

function MemberLog(): ReactElement {
  const queryClient = useQueryClient();
  const entryList = useEntryList();
  return (
    <QueryView query={entryList} skeleton={<LogSkeleton />}>
      {(entries) => (
        <List
          data={entries}
          renderItem={renderEntry}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={LogOverview}
          ListEmptyComponent={EmptyLog}
          paging={entryList}
          onRefresh={() => requestSync(queryClient)}
          hasTallHeader
          hasGutter
          gap="md"
        />
      )}
    </QueryView>
  );
}

export function LogScreen(): ReactElement {
  const { t } = useTranslation();
  const uid = useUid();
  const actions = (
    <Row gap="sm">
      <Button
        label={t('training.newEntry')}
        variant="secondary"
        onPress={() => requireSignIn(() => router.push('/entries/edit'))}
        style={styles.action}
      />
      <Button
        label={t('training.startRoutine')}
        onPress={() => router.push('/routines')}
        style={styles.action}
      />
    </Row>
  );

  return (
    <Screen
      isTab
      isScrollable={uid === null}
      header={<TabHeader title={t('training.title')} />}
      footer={actions}
    >
      {uid === null ? <GuestLog /> : <MemberLog key={uid} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', paddingHorizontal: spacing.xs },
});
