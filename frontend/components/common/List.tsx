import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { RefreshControl, View } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE, GUTTER, spacing } from '../theme/tokens';
import { PagingFooter, type Paging } from './PagingFooter';
import { useRefreshControl } from './useRefreshControl';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: () => Promise<unknown>;
  /** An infinite query, whose next page loads as the end comes near. */
  paging?: Paging;
  hasGutter?: boolean;
  /** The space between items. */
  gap?: keyof typeof spacing | number;
  hasFloatingButton?: boolean;
}

export function List<Item>({
  onRefresh,
  paging,
  hasGutter = false,
  gap,
  hasFloatingButton = false,
  contentContainerStyle,
  ...props
}: ListProps<Item>): ReactElement {
  const refreshProps = useRefreshControl(onRefresh);
  const gapHeight = typeof gap === 'string' ? spacing[gap] : gap;
  const renderSeparator = (): ReactElement => <View style={{ height: gapHeight }} />;

  function loadNextPage(): void {
    if (paging?.hasNextPage && !paging.isFetchingNextPage && !paging.isFetchNextPageError) {
      void paging.fetchNextPage();
    }
  }

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList's default would keep an item that is added at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshProps && <RefreshControl {...refreshProps} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ItemSeparatorComponent={gapHeight ? renderSeparator : undefined}
      ListFooterComponent={paging && <PagingFooter paging={paging} />}
      {...props}
      contentContainerStyle={[
        {
          paddingTop: gapHeight && !props.ListHeaderComponent ? spacing.md : 0,
          paddingHorizontal: hasGutter ? GUTTER : 0,
          paddingBottom: hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.xxl,
        },
        contentContainerStyle,
      ]}
    />
  );
}
