import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '../common/EmptyState';
import { List } from '../common/List';
import { ListSkeleton } from '../common/ListSkeleton';
import { QueryView } from '../common/QueryView';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/tokens';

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
  const styles = useStyles();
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

const useStyles = createStyles(() => ({ content: { paddingTop: spacing.sm } }));
