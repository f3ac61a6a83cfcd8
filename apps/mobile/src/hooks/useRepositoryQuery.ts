import type { RecordType } from '@linden/shared';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';

import type { Repository } from '@/services/repository/Repository';
import { useRecordStore, useServices } from '@/store';

interface QueryResult<Data> {
  /** Undefined until the first result. The previous result stays while the query runs again. */
  data: Data | undefined;
  hasFailed: boolean;
  retry: () => void;
}

/**
 * Runs the query while the screen is focused, and again after each write to recordTypes.
 * query must be memoized or defined at module level.
 */
export function useRepositoryQuery<Data>(
  recordTypes: readonly RecordType[],
  query: (repository: Repository) => Promise<Data>
): QueryResult<Data> {
  const { repository } = useServices();
  const revision = useRecordStore(({ revisions }) =>
    recordTypes.reduce((sum, type) => sum + (revisions[type] ?? 0), 0)
  );
  const [result, setResult] = useState<{ data?: Data; hasFailed: boolean }>({ hasFailed: false });
  const [retryCount, setRetryCount] = useState(0);

  const request = useMemo(() => ({ query, revision, retryCount }), [query, revision, retryCount]);
  const fulfilledRequest = useRef<typeof request>(null);

  // Unlike useIsFocused, useFocusEffect does not render the caller on every navigation.
  useFocusEffect(
    useCallback(() => {
      if (fulfilledRequest.current === request) return undefined;
      let isCurrent = true;
      request.query(repository).then(
        (data) => {
          if (!isCurrent) return;
          fulfilledRequest.current = request;
          setResult({ data, hasFailed: false });
        },
        () => isCurrent && setResult((previous) => ({ ...previous, hasFailed: true }))
      );
      return () => {
        isCurrent = false;
      };
    }, [repository, request])
  );

  return {
    data: result.data,
    hasFailed: result.hasFailed,
    retry: () => setRetryCount(retryCount + 1),
  };
}
