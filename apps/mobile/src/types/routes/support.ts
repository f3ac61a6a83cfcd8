import type { ReadingId } from '@linden/shared';

export type SupportRoutes = {
  HardMoments: undefined;
  Readings: undefined;
  Reading: { readingId: ReadingId };
};
