import type { RecordType } from '@linden/shared';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePagedQuery, type PageLoader } from '@/hooks';
import { layoutMetrics, gaps } from '@/theme';

import { QueryErrorNotice } from './QueryErrorNotice';
import { PageScrollView } from './reveal/PageScrollView';
import { Column } from './Stack';

// With the default, a new first row would be inserted above the viewport.
const FIXED_SCROLL_OFFSET = { disabled: true };

interface PagedListProps<Item> {
  recordType: RecordType;
  /** Must be memoized or defined at module level. */
  loadPage: PageLoader<Item>;
  renderItem: ListRenderItem<Item>;
  header: ReactNode;
  emptyView: ReactElement;
}

function Separator() {
  return <View style={styles.separator} />;
}

function getItemKey(item: { id: string }): string {
  return item.id;
}

/** A newest-first list, paged from the repository. Use it in a Page with isScrollable={false}. */
export function PagedList<Item extends { id: string }>({
  recordType,
  loadPage,
  renderItem,
  header,
  emptyView,
}: PagedListProps<Item>) {
  const { items, hasFailed, retry, loadMore } = usePagedQuery(recordType, loadPage);
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      renderScrollComponent={PageScrollView}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <Column gap={16} style={styles.header}>
          {header}
          {hasFailed && <QueryErrorNotice onRetry={retry} />}
        </Column>
      }
      ListEmptyComponent={items && !hasFailed ? emptyView : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layoutMetrics.gutter, paddingBottom: gaps[24] },
  header: { paddingTop: gaps[4], paddingBottom: gaps[16] },
  separator: { height: gaps[12] },
});
