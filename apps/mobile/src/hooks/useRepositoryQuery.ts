import type { RecordType } from '@linden/shared';
import { useEffect, useState } from 'react';

import type { Repository } from '@/services/repository/Repository';
import { useRecordStore, useServices } from '@/store';

import { useIsScreenVisible } from './useIsScreenVisible';

interface QueryResult<Data> {
  /** Undefined until the first result. The previous result stays while the query runs again. */
  data: Data | undefined;
  hasFailed: boolean;
  retry: () => void;
}

/**
 * Runs the query while the screen is visible, and again after each write to recordTypes.
 * query must be memoized or defined at module level.
 */
export function useRepositoryQuery<Data>(
  recordTypes: readonly RecordType[],
  query: (repository: Repository) => Promise<Data>
): QueryResult<Data> {
  const { repository } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const revision = useRecordStore(({ revisions }) =>
    isScreenVisible ? recordTypes.reduce((sum, type) => sum + (revisions[type] ?? 0), 0) : null
  );
  const [result, setResult] = useState<{ data?: Data; hasFailed: boolean }>({ hasFailed: false });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (revision === null) return undefined;
    let isCurrent = true;
    query(repository).then(
      (data) => isCurrent && setResult({ data, hasFailed: false }),
      () => isCurrent && setResult((previous) => ({ ...previous, hasFailed: true }))
    );
    return () => {
      isCurrent = false;
    };
  }, [repository, query, revision, retryCount]);

  return {
    data: result.data,
    hasFailed: result.hasFailed,
    retry: () => setRetryCount(retryCount + 1),
  };
}
