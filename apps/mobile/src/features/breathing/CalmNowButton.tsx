import { useState } from 'react';

import { AppButton } from '@/components/ui';

import { CalmNowSheet } from './CalmNowSheet';

export function CalmNowButton() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <AppButton label="Calm now" icon="weather-windy" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <CalmNowSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
