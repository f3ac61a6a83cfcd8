import type { RecordMap, RecordType } from '@linden/shared';
import { Fragment, useCallback, type ReactNode } from 'react';

import { LoadingPage, Notice, Page } from '@/components/ui';
import { useRepositoryQuery } from '@/hooks';
import { UnreadableRecordError, type RecordCollections } from '@/services/repository/Repository';
import { useRecordStore } from '@/store';

const MISSING_MESSAGE = 'This is no longer on this phone.';
const UNREADABLE_MESSAGE = 'This is damaged and cannot be opened. Linden has left it as it is.';

interface RecordLoaderProps<Type extends RecordType> {
  type: Type;
  /** Undefined for a new record, for which children receives null. */
  id: string | undefined;
  /** Passes null to children when the record is missing or unreadable, instead of saying so. */
  isOptional?: boolean;
  children: (record: RecordMap[Type] | null) => ReactNode;
}

function RecordReader<Type extends RecordType>({
  type,
  id,
  isOptional = false,
  children,
}: RecordLoaderProps<Type>) {
  const loadRecord = useCallback(
    async (collections: RecordCollections) => {
      try {
        return { id, record: id === undefined ? null : await collections[type].get(id) };
      } catch (error) {
        if (!(error instanceof UnreadableRecordError)) throw error;
        return { id, record: null, isUnreadable: true };
      }
    },
    [type, id]
  );
  const { data, hasFailed, retry } = useRepositoryQuery([], loadRecord);

  if (id === undefined) return children(null);
  if (data?.id !== id) {
    return <LoadingPage background="card" hasFailed={hasFailed} onRetry={retry} />;
  }
  if (data.record || isOptional) return <Fragment key={id}>{children(data.record)}</Fragment>;
  return (
    <Page background="card">
      <Notice
        icon="information-outline"
        message={data.isUnreadable ? UNREADABLE_MESSAGE : MISSING_MESSAGE}
      />
    </Page>
  );
}

/**
 * Renders a form only after its record is read, so that a failed read never looks like an empty
 * record. It reads again, and remounts the form, only when id changes or a restore overwrites the
 * record. The form would otherwise save its stale copy over the restored one.
 */
export function RecordLoader<Type extends RecordType>(props: RecordLoaderProps<Type>) {
  const overwriteCount = useRecordStore((state) => state.overwriteCounts.get(props.id ?? '') ?? 0);
  return <RecordReader key={overwriteCount} {...props} />;
}
