import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { RefreshControl, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useIsFirstFrame } from '../../hooks/common/useIsFirstFrame';
import { FLOATING_BUTTON_CLEARANCE, GUTTER, spacing } from '../theme/tokens';
import { PagingFooter, type Paging } from './PagingFooter';
import { useRefreshControl } from './useRefreshControl';

/** Keeps the first results in view between a search field and the keyboard. */
const RESULTS_CLEARANCE = 200;
/** How far past the screen rows are rendered, once the user has started to scroll. */
const DRAW_DISTANCE = 250;
/** FlashList's default, 2, takes three layout passes to fill the screen. */
const FIRST_LAYOUT_OPTIONS = { initialDrawBatchSize: 8 };
const NO_ROWS = { data: [], ListEmptyComponent: null, onEndReached: null };

function renderSearchScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={RESULTS_CLEARANCE} />;
}

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: () => Promise<unknown>;
  /** An infinite query, whose next page loads as the end comes near. */
  paging?: Paging;
  hasGutter?: boolean;
  /** The space between items. */
  gap?: keyof typeof spacing | number;
  hasFloatingButton?: boolean;
  /** The header holds a search field, which must scroll clear of the keyboard. */
  hasSearchHeader?: boolean;
  /** The header fills most of the screen, so the rows follow it in a background render. */
  hasTallHeader?: boolean;
}

export function List<Item>({
  ref,
  onRefresh,
  paging,
  hasGutter = false,
  gap,
  hasFloatingButton = false,
  hasSearchHeader = false,
  hasTallHeader = false,
  contentContainerStyle,
  onScroll,
  ...props
}: ListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle<FlashListRef<Item> | null, FlashListRef<Item> | null>(
    ref,
    () => listRef.current,
  );
  useScrollToTop(listRef);
  const refreshProps = useRefreshControl(onRefresh);
  const [hasScrolled, setHasScrolled] = useState(false);
  const isHeaderOnly = useIsFirstFrame() && hasTallHeader;
  const gapHeight = typeof gap === 'string' ? spacing[gap] : gap;
  // Padding, because a separator would add a view to each row.
  const renderCell = ({ style, ...cellProps }: ViewProps): ReactElement => (
    <View {...cellProps} style={[style, { paddingBottom: gapHeight }]} />
  );

  function loadNextPage(): void {
    if (paging?.hasNextPage && !paging.isFetchingNextPage && !paging.isFetchNextPageError) {
      void paging.fetchNextPage();
    }
  }

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList's default would keep an item that is added at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      renderScrollComponent={hasSearchHeader ? renderSearchScrollView : undefined}
      refreshControl={refreshProps && <RefreshControl {...refreshProps} />}
      overrideProps={FIRST_LAYOUT_OPTIONS}
      drawDistance={hasScrolled ? DRAW_DISTANCE : 0}
      onScroll={(event) => {
        setHasScrolled(true);
        onScroll?.(event);
      }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      CellRendererComponent={gapHeight ? renderCell : undefined}
      ListFooterComponent={paging && <PagingFooter paging={paging} />}
      {...props}
      {...(isHeaderOnly && NO_ROWS)}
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
