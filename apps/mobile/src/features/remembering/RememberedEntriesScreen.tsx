import { useCallback } from 'react';

import { EmptyView, Page, PagedList, PageTitle } from '@/components/ui';
import { EntryRow } from '@/features/journal';
import type { PageLoader } from '@/hooks';
import type { JournalEntrySummary } from '@/services/repository/Repository';
import type { ScreenProps } from '@/types/routes';

export function RememberedEntriesScreen({ route }: ScreenProps<'RememberedEntries'>) {
  const { kind } = route.params;
  const loadPage: PageLoader<JournalEntrySummary> = useCallback(
    (repository, request) => repository.listJournalPage(request, '', { kind }),
    [kind]
  );

  return (
    <Page isScrollable={false}>
      <PagedList
        recordType="journalEntry"
        loadPage={loadPage}
        renderItem={({ item }) => <EntryRow entry={item} />}
        header={<PageTitle title={kind === 'memory' ? 'Memories' : 'Letters'} />}
        emptyView={
          <EmptyView sceneId="remembering" message="None are left here. Go back to write one." />
        }
      />
    </Page>
  );
}
