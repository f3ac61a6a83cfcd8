import type { RecordType } from '@linden/shared';
import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePagedQuery, type PageLoader } from '@/hooks';
import { layoutMetrics, gaps } from '@/theme';

import { QueryErrorNotice } from './QueryErrorNotice';
import { RecyclingList } from './RecyclingList';
import { Column } from './Stack';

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
    <RecyclingList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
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
