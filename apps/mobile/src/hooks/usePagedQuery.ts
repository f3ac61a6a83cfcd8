import type { RecordType } from '@linden/shared';
import { useCallback, useRef, useState } from 'react';

import type { Page, PageRequest, Repository } from '@/services/repository/Repository';
import { useServices } from '@/store';

import { useAsyncAction } from './useAsyncAction';
import { useRepositoryQuery } from './useRepositoryQuery';

const PAGE_SIZE = 30;

export type PageLoader<Item> = (
  repository: Repository,
  request: PageRequest
) => Promise<Page<Item>>;

/** loadPage must be memoized or defined at module level. A new loadPage restarts at the first page. */
export function usePagedQuery<Item>(recordType: RecordType, loadPage: PageLoader<Item>) {
  const { repository } = useServices();
  // A refresh reloads as many rows as were showing, to keep the scroll position.
  const loadedRange = useRef({ loadPage, rowCount: PAGE_SIZE });
  const loadFirstPage = useCallback(
    (source: Repository) => {
      if (loadedRange.current.loadPage !== loadPage)
        loadedRange.current = { loadPage, rowCount: PAGE_SIZE };
      return loadPage(source, { cursor: null, limit: loadedRange.current.rowCount });
    },
    [loadPage]
  );
  const { data: firstPage, hasFailed, retry } = useRepositoryQuery([recordType], loadFirstPage);

  const [extended, setExtended] = useState<{ firstPage: Page<Item>; allPages: Page<Item> }>();
  const allPages = extended && extended.firstPage === firstPage ? extended.allPages : firstPage;

  const loadMore = useAsyncAction(async () => {
    if (!firstPage || !allPages?.nextCursor) return;
    const nextPage = await loadPage(repository, { cursor: allPages.nextCursor, limit: PAGE_SIZE });
    const items = [...allPages.items, ...nextPage.items];
    loadedRange.current = { loadPage, rowCount: items.length };
    setExtended({ firstPage, allPages: { items, nextCursor: nextPage.nextCursor } });
  }, 'The older ones could not be opened. Please try again.');

  return { items: allPages?.items, hasFailed, retry, loadMore };
}
