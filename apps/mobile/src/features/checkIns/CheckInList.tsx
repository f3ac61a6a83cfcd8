import type { CheckIn } from '@linden/shared';
import { useCallback, type ReactElement, type ReactNode } from 'react';

import { PagedList } from '@/components/ui';
import type { PageLoader } from '@/hooks';
import type { RecordFilter } from '@/services/repository/Repository';

import { CheckInRow } from './CheckInRow';

interface CheckInListProps {
  /** Must be memoized. Undefined lists every check-in. */
  filter: RecordFilter<CheckIn> | undefined;
  header: ReactNode;
  emptyView: ReactElement;
}

function renderCheckIn({ item }: { item: CheckIn }) {
  return <CheckInRow checkIn={item} />;
}

export function CheckInList({ filter, ...listProps }: CheckInListProps) {
  const loadPage: PageLoader<CheckIn> = useCallback(
    (repository, request) => repository.checkIn.listPage(request, filter),
    [filter]
  );
  return (
    <PagedList recordType="checkIn" loadPage={loadPage} renderItem={renderCheckIn} {...listProps} />
  );
}
