import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { QueryResult } from '@/src/hooks/data/QueryResult';
import type { PagedResult } from '@/src/hooks/data/usePagedDocuments';
import { colors } from '@/src/theme/colors';
import { QueryBoundary, UnreadableNotice } from '../feedback/QueryBoundary';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 8 };

/** By default FlashList holds its scroll anchor, which would hide a new first row above the fold. */
const SCROLL_ANCHORING = { disabled: true };

interface QueryListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType'> {
  result: QueryResult<Item[]> & Partial<PagedResult<Item>>;
  /** What the list holds, for its error text: "transfers". */
  subject: string;
  /** Scrolls with the rows, and stays mounted in every state. */
  header?: ReactElement;
  footer?: ReactElement;
  /** For rows that draw their own dividers, and need no gap. */
  isCompact?: boolean;
  emptyState: ReactElement;
  renderItem: (item: Item) => ReactElement;
}

/** A virtualized list with its loading, empty, error and offline states. It fills its parent. */
export function QueryList<Item extends { id: string }>({
  result,
  subject,
  header,
  footer,
  isCompact = false,
  emptyState,
  renderItem,
  getItemType,
}: QueryListProps<Item>) {
  const { unreadableCount = 0 } = result;
  const renderRow = useCallback(
    ({ item }: { item: Item }) => (
      <View className={isCompact ? '' : 'pb-2'}>{renderItem(item)}</View>
    ),
    [isCompact, renderItem],
  );

  return (
    <FlashList
      data={result.data ?? []}
      keyExtractor={(item) => item.id}
      getItemType={getItemType}
      renderItem={renderRow}
      ListHeaderComponent={
        header || unreadableCount > 0 ? (
          <View className="gap-2 pb-3">
            {header}
            <UnreadableNotice count={unreadableCount} />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <QueryBoundary result={{ ...result, unreadableCount: 0 }} subject={subject}>
          {() => emptyState}
        </QueryBoundary>
      }
      ListFooterComponent={
        result.isLoadingMore ? (
          <ActivityIndicator color={colors.accent} aria-label="Loading more" />
        ) : (
          footer
        )
      }
      onEndReached={result.loadMore}
      onEndReachedThreshold={0.5}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
