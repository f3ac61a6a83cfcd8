import { formatLocalDate, toLocalDate } from '@linden/shared';
import { useState } from 'react';

import { AppButton, ConfirmDialog, Notice } from '@/components/ui';
import { DELETE_FAILED_MESSAGE, useAsyncAction, useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';
import { useServices } from '@/store';

const queryDamagedFiles = (repository: Repository) => repository.listDamagedFiles();

export function DamagedFileNotice() {
  const { repository } = useServices();
  // A rescue counts as a write to every type.
  const { data: files = [], retry } = useRepositoryQuery(['profile'], queryDamagedFiles);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const removeFiles = useAsyncAction(async () => {
    // Listed again, because one can have expired meanwhile.
    await repository.deleteDamagedFiles(await repository.listDamagedFiles());
    retry();
  }, DELETE_FAILED_MESSAGE);

  const lastFile = files.at(-1);
  if (!lastFile) return null;
  return (
    <Notice
      icon="file-clock-outline"
      tintName="amber"
      message={`A damaged file with your earlier writing stays on this phone until ${formatLocalDate(toLocalDate(lastFile.expiresAt))}.`}
    >
      <AppButton label="Remove it now" variant="plain" onPress={() => setIsDialogOpen(true)} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Remove the damaged file?"
        message="Everything that Linden rescued from it stays."
        confirmLabel="Remove"
        isDestructive
        onConfirm={removeFiles}
        onClose={() => setIsDialogOpen(false)}
      />
    </Notice>
  );
}
