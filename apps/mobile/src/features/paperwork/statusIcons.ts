import type { TaskStatus } from '@linden/shared';

import type { GlyphName } from '@/components/icons/Glyph';

export const STATUS_ICONS: Record<TaskStatus, GlyphName> = {
  open: 'circle-outline',
  done: 'check-circle',
  waiting: 'dots-horizontal-circle-outline',
  delegated: 'account-circle-outline',
  notNeeded: 'minus-circle-outline',
};
