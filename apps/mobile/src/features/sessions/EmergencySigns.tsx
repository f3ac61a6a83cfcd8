import { EMERGENCY_SIGNS_TEXT } from '@linden/shared';

import { AppText } from '@/components/ui';

export function EmergencySigns() {
  return (
    <AppText variant="footnote" color="textMuted">
      {EMERGENCY_SIGNS_TEXT}
    </AppText>
  );
}
