import { formatJournalExport, getJournalExportFileName, toLocalDate } from '@linden/shared';
import { useState } from 'react';

import { ConfirmDialog, LinkRow } from '@/components/ui';
import { FILE_FAILURE_MESSAGE, useFileSharing } from '@/features/backup';
import { presentToast, useAsyncAction } from '@/hooks';
import { useServices } from '@/store';

export function ExportJournalRow() {
  const { repository } = useServices();
  const shareFile = useFileSharing();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const requestExport = useAsyncAction(async () => {
    const { items } = await repository.listJournalPage({ cursor: null, limit: 1 }, '');
    if (items.length > 0) setIsDialogOpen(true);
    else presentToast('There is nothing to export yet. Your journal is there when you want it.');
  }, FILE_FAILURE_MESSAGE);

  const exportJournal = useAsyncAction(async () => {
    const today = toLocalDate(new Date());
    await shareFile({
      name: getJournalExportFileName(today),
      mimeType: 'text/plain',
      text: formatJournalExport(await repository.journalEntry.list(), today),
    });
  }, FILE_FAILURE_MESSAGE);

  return (
    <>
      <LinkRow
        icon="file-export-outline"
        tintName="amber"
        label="Export journal"
        description="A text file to keep, print or share"
        onPress={requestExport}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Export your journal?"
        message="A file with all your entries will leave Linden. Anyone who has the file can read it."
        confirmLabel="Export"
        onConfirm={exportJournal}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
