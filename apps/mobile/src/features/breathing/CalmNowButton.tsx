import { memo, useState } from 'react';

import { AppButton, ModalSheet } from '@/components/ui';

import { useCalmNow } from './useCalmNow';

/** Mounted on each opening, so that it starts from the settings last used anywhere in the app. */
function CalmNowSheet({ onClose }: { onClose: () => void }) {
  const { content, startButton } = useCalmNow(onClose);
  return (
    <ModalSheet isOpen isInstant title="Calm now" onClose={onClose} footer={startButton}>
      {content}
    </ModalSheet>
  );
}

export const CalmNowButton = memo(function CalmNowButton() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <AppButton label="Calm now" icon="weather-windy" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <CalmNowSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
});
