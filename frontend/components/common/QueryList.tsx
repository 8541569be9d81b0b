import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { EmptyState } from './EmptyState';
import { List } from './List';
import { ListSkeleton } from './ListSkeleton';
import { QueryView } from './QueryView';

interface QueryListProps<Item> extends Pick<
  ComponentProps<typeof List<Item>>,
  'gap' | 'hasFloatingButton' | 'paging' | 'onRefresh'
> {
  query: ComponentProps<typeof QueryView<Item[]>>['query'];
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  emptyState: ComponentProps<typeof EmptyState>;
}

/** A query's items as a list of cards, with its loading, error and empty states. */
export function QueryList<Item>({
  query,
  getKey,
  renderCard,
  emptyState,
  ...listProps
}: QueryListProps<Item>): ReactElement {
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={3} variant="card" />}>
      {(items) => (
        <List
          hasGutter
          gap="md"
          contentContainerStyle={styles.content}
          {...listProps}
          data={items}
          keyExtractor={getKey}
          renderItem={({ item }) => renderCard(item)}
          ListEmptyComponent={<EmptyState {...emptyState} />}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
