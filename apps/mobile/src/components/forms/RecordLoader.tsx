import type { RecordMap, RecordType } from '@linden/shared';
import { Fragment, useCallback, type ReactNode } from 'react';

import { Notice, Page, QueryErrorNotice } from '@/components/ui';
import { useRepositoryQuery } from '@/hooks';
import type { RecordCollections } from '@/services/repository/Repository';

interface RecordLoaderProps<Type extends RecordType> {
  type: Type;
  /** Undefined for a new record, for which children receives null. */
  id: string | undefined;
  /** Passes null to children when no record has this id, instead of saying that it is gone. */
  isOptional?: boolean;
  children: (record: RecordMap[Type] | null) => ReactNode;
}

/**
 * Renders a form only after its record is read, so that a failed read never looks like an empty
 * record. It reads once per id, and remounts the form when id changes.
 */
export function RecordLoader<Type extends RecordType>({
  type,
  id,
  isOptional = false,
  children,
}: RecordLoaderProps<Type>) {
  const loadRecord = useCallback(
    async (collections: RecordCollections) => ({
      id,
      record: id === undefined ? null : await collections[type].get(id),
    }),
    [type, id]
  );
  const { data, hasFailed, retry } = useRepositoryQuery([], loadRecord);

  if (id === undefined) return children(null);
  if (data?.id !== id) {
    return <Page background="card">{hasFailed && <QueryErrorNotice onRetry={retry} />}</Page>;
  }
  if (data.record || isOptional) return <Fragment key={id}>{children(data.record)}</Fragment>;
  return (
    <Page background="card">
      <Notice icon="information-outline" message="This is no longer on this phone." />
    </Page>
  );
}
