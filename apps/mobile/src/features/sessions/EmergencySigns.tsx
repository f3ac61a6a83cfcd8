import { EMERGENCY_SIGNS_TEXT } from '@linden/shared';

import { AppText } from '@/components/ui';

/** The largest scale at which the text fits above a small phone's player and captions. */
const COMPACT_MAX_SCALE = 1.3;

export function EmergencySigns({ isCompact = false }: { isCompact?: boolean }) {
  return (
    <AppText
      variant="footnote"
      color="textMuted"
      {...(isCompact && { maxScale: COMPACT_MAX_SCALE })}
    >
      {EMERGENCY_SIGNS_TEXT}
    </AppText>
  );
}
