import { BACKUP_MIME_TYPE, getBackupFileName, serializeBackup, toLocalDate } from '@linden/shared';
import { useState } from 'react';

import { presentToast, useAsyncAction, usePreferences } from '@/hooks';
import { listAllRecords } from '@/services/repository/listAllRecords';
import { useServices } from '@/store';

import { FILE_FAILURE_MESSAGE, useFileSharing } from './useFileSharing';

/** Shows no success message, because the share sheet does not report whether the file was kept. */
export function useBackupSaving() {
  const { repository } = useServices();
  const { updatePreferences } = usePreferences();
  const shareFile = useFileSharing();
  const [isSaving, setIsSaving] = useState(false);

  async function shareBackup() {
    const now = new Date();
    const createdAt = now.toISOString();
    const result = serializeBackup({ createdAt, records: await listAllRecords(repository) });
    if (!result.ok) {
      presentToast('This is too much for one backup. Use Export journal to keep your entries.');
      return;
    }
    const name = getBackupFileName(toLocalDate(now));
    await shareFile({ name, mimeType: BACKUP_MIME_TYPE, text: result.text });
    // The file is already shared. If this write fails, the next offer only comes sooner.
    await Promise.allSettled([updatePreferences({ backupPromptedAt: createdAt })]);
  }

  const saveBackup = useAsyncAction(async () => {
    setIsSaving(true);
    await shareBackup().finally(() => setIsSaving(false));
  }, FILE_FAILURE_MESSAGE);

  return { isSaving, saveBackup };
}
