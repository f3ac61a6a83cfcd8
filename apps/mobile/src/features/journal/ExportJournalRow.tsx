import {
  formatJournalExport,
  formatQuantity,
  getJournalExportFileName,
  toLocalDate,
} from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog, LinkRow } from '@/components/ui';
import { formatProgress, useProgress } from '@/features/backup';
import { FILE_FAILURE_MESSAGE, presentToast, useAsyncAction, useSharing } from '@/hooks';
import { useServices } from '@/store';

export function ExportJournalRow() {
  const navigation = useNavigation();
  const { repository } = useServices();
  const { shareFile } = useSharing();
  const { progress, trackProgress } = useProgress();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [damagedCount, setDamagedCount] = useState(0);

  const requestExport = useAsyncAction(async () => {
    if ((await repository.journalEntry.count({}, 1)) > 0) setIsDialogOpen(true);
    else presentToast('There is nothing to export yet. Your journal is there when you want it.');
  }, FILE_FAILURE_MESSAGE);

  async function createExportFile() {
    const today = toLocalDate(new Date());
    const { records, invalidRows } = await trackProgress((onProgress) =>
      repository.readSnapshot(['journalEntry'], onProgress)
    );
    setDamagedCount(invalidRows.length);
    // The share sheet must not open over Help now.
    if (!navigation.isFocused()) return null;
    return {
      name: getJournalExportFileName(today),
      mimeType: 'text/plain',
      text: formatJournalExport(
        records.journalEntry,
        today,
        invalidRows.map(({ fields }) => fields)
      ),
      deleteOnCancel: true,
    } as const;
  }

  function getDescription(): string {
    if (progress !== null) return formatProgress('Making the file', progress);
    if (damagedCount === 0) return 'A text file to keep, print or share';
    return `${formatQuantity(damagedCount, 'entry is', 'entries are')} damaged. Look at the end of the file.`;
  }

  return (
    <>
      <LinkRow
        icon="file-export-outline"
        tintName="amber"
        label="Export journal"
        description={getDescription()}
        onPress={() => progress === null && requestExport()}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Export your journal?"
        message="A file with all your entries will leave Linden. Anyone who has the file can read it."
        confirmLabel="Export"
        onConfirm={() => void shareFile(createExportFile)}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
