import type { JournalEntry } from '@linden/shared';
import { useCallback, type ReactNode } from 'react';

import { Page, QueryErrorNotice } from '@/components/ui';
import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

interface EntryLoaderProps {
  entryId: string | null;
  background: 'page' | 'card';
  /** storedEntry is null when entryId is null or no entry has that id. */
  children: (storedEntry: JournalEntry | null) => ReactNode;
}

/** Renders the editor only after its entry is read, so a failed read never looks like an empty entry. */
export function EntryLoader({ entryId, background, children }: EntryLoaderProps) {
  const loadEntry = useCallback(
    async (repository: Repository) =>
      entryId === null ? null : repository.journalEntry.get(entryId),
    [entryId]
  );
  const { data: storedEntry, hasFailed, retry } = useRepositoryQuery([], loadEntry);

  if (entryId === null) return children(null);
  if (storedEntry !== undefined) return children(storedEntry);
  return <Page background={background}>{hasFailed && <QueryErrorNotice onRetry={retry} />}</Page>;
}
