import {
  createDoctorPage,
  PRINTING_ADVICE,
  type DoctorSummary,
  type LocalDate,
} from '@linden/shared';
import { useState } from 'react';

import { AppButton, ConfirmDialog } from '@/components/ui';
import { useSharing } from '@/hooks';

interface ShareSummaryButtonProps {
  summary: DoctorSummary;
  localDate: LocalDate;
}

export function ShareSummaryButton({ summary, localDate }: ShareSummaryButtonProps) {
  const { shareFile } = useSharing();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const sharePage = () =>
    void shareFile({
      name: `linden-note-${localDate}.html`,
      mimeType: 'text/html',
      text: createDoctorPage(summary),
    });

  return (
    <>
      <AppButton label="Share or print" variant="secondary" onPress={() => setIsDialogOpen(true)} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Share this note?"
        message={`The file will leave Linden, and anyone who has it can read it. ${PRINTING_ADVICE}`}
        confirmLabel="Share the file"
        cancelLabel="Not now"
        onConfirm={sharePage}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
