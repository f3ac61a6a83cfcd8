import type { LocalDate } from '@linden/shared';

export type CheckInRoutes = {
  /** Edits checkInId, or starts a check-in for earlierDate or, with neither, for now. */
  CheckIn: { checkInId?: string; earlierDate?: LocalDate } | undefined;
  CheckInDay: { localDate: LocalDate };
  CheckInHistory: undefined;
  TalkToSomeone: undefined;
};
