import { createDoctorPage, type DoctorSummary, type LocalDate } from '@linden/shared';
import { useState } from 'react';

import { AppButton, SharePageDialog } from '@/components/ui';

interface ShareSummaryButtonProps {
  summary: DoctorSummary;
  localDate: LocalDate;
}

export function ShareSummaryButton({ summary, localDate }: ShareSummaryButtonProps) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <AppButton label="Share or print" variant="secondary" onPress={() => setIsDialogOpen(true)} />
      <SharePageDialog
        isOpen={isDialogOpen}
        title="Share this note?"
        fileName={`linden-note-${localDate}.html`}
        createHtml={() => createDoctorPage(summary)}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
