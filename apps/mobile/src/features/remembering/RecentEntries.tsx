import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';

import { AppButton, Notice, QueryErrorNotice } from '@/components/ui';
import { EntryRow } from '@/features/journal';
import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';
import type { RememberedKind } from '@/types/routes/journal';

const ENTRY_COUNT = 2;
const ICONS = { memory: 'flower-outline', partnerLetter: 'email-outline' } as const;

interface RecentEntriesProps {
  kind: RememberedKind;
  emptyMessage: string;
  allLabel: string;
  /** Shown below the entries, if there are any. */
  children?: ReactNode;
}

export function RecentEntries({ kind, emptyMessage, allLabel, children }: RecentEntriesProps) {
  const navigation = useNavigation();
  const listEntries = useCallback(
    (repository: Repository) =>
      repository.listJournalPage({ cursor: null, limit: ENTRY_COUNT }, '', { kind }),
    [kind]
  );
  const { data: page, hasFailed, retry } = useRepositoryQuery(['journalEntry'], listEntries);
  if (hasFailed) return <QueryErrorNotice onRetry={retry} />;
  if (!page) return null;
  if (page.items.length === 0) {
    return <Notice icon={ICONS[kind]} tintName="rose" message={emptyMessage} />;
  }

  return (
    <>
      {page.items.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {page.nextCursor !== null && (
        <AppButton
          label={allLabel}
          variant="secondary"
          onPress={() => navigation.navigate('RememberedEntries', { kind })}
        />
      )}
      {children}
    </>
  );
}
