import { formatMemoryPage, formatQuantity } from '@linden/shared';
import { useState } from 'react';

import { AppButton, EmptyView, Page, PagedList, PageTitle, SharePageDialog } from '@/components/ui';
import { presentToast, useAsyncAction, useSettings, type PageLoader } from '@/hooks';
import type { JournalEntrySummary } from '@/services/repository/Repository';
import { useServices } from '@/store';

import { MemoryCheckbox } from './MemoryCheckbox';

const listMemoryPage: PageLoader<JournalEntrySummary> = (repository, request) =>
  repository.listJournalPage(request, '', { kind: 'memory' });

/** Nothing is selected at first, because some memories are not for other people. */
export function PrintMemoriesScreen() {
  const { repository } = useServices();
  const [{ partnerName }] = useSettings('lossDetails');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasSelection = selectedIds.size > 0;
  const listMemories = () => repository.journalEntry.list({ kind: 'memory' });

  function toggleMemory(id: string) {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    setSelectedIds(nextIds);
  }

  const toggleAll = useAsyncAction(async () => {
    const memories = hasSelection ? [] : await listMemories();
    setSelectedIds(new Set(memories.map(({ id }) => id)));
  }, 'Your memories could not be opened. Please try again.');

  function requestPage() {
    if (hasSelection) setIsDialogOpen(true);
    else presentToast('Please tick one memory or more first.');
  }

  async function createHtml() {
    const memories = (await listMemories()).filter(({ id }) => selectedIds.has(id));
    return formatMemoryPage(memories, partnerName);
  }

  return (
    <Page isScrollable={false} footer={<AppButton label="Make the page" onPress={requestPage} />}>
      <PagedList
        recordType="journalEntry"
        loadPage={listMemoryPage}
        renderItem={({ item }) => (
          <MemoryCheckbox
            memory={item}
            isChecked={selectedIds.has(item.id)}
            onPress={() => toggleMemory(item.id)}
          />
        )}
        header={
          <>
            <PageTitle title="A page to print" subtitle="Tick the ones to put on it." />
            <AppButton
              label={hasSelection ? 'Untick them all' : 'Tick them all'}
              variant="secondary"
              onPress={toggleAll}
            />
          </>
        }
        emptyView={<EmptyView sceneId="remembering" message="Go back to add a memory first." />}
      />
      <SharePageDialog
        isOpen={isDialogOpen}
        title={`Share ${formatQuantity(selectedIds.size, 'memory', 'memories')}?`}
        fileName="linden-memories.html"
        createHtml={createHtml}
        onClose={() => setIsDialogOpen(false)}
      />
    </Page>
  );
}
