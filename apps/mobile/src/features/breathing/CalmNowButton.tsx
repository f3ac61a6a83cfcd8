import { memo, useState } from 'react';

import { AppButton, ModalSheet } from '@/components/ui';
import { useHardDayNote } from '@/features/hardDayNote';

import { useCalmNow } from './useCalmNow';

interface CalmNowSheetProps {
  hasHardDayNote: boolean;
  onClose: () => void;
}

/** Mounted on each opening, so that it starts from the settings last used anywhere in the app. */
function CalmNowSheet({ hasHardDayNote, onClose }: CalmNowSheetProps) {
  const { content, startButton } = useCalmNow(hasHardDayNote, onClose);
  return (
    <ModalSheet isOpen isInstant title="Calm now" onClose={onClose} footer={startButton}>
      {content}
    </ModalSheet>
  );
}

export const CalmNowButton = memo(function CalmNowButton() {
  // Queried here, so that the sheet opens with its final labels.
  const hasHardDayNote = Boolean(useHardDayNote().data);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <AppButton label="Calm now" icon="weather-windy" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <CalmNowSheet hasHardDayNote={hasHardDayNote} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
});
