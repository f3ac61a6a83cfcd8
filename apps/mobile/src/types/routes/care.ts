import type { AvoidedItem, DoctorSummary, NotEasedPartId, WeekItem } from '@linden/shared';

export type CareRoutes = {
  DoctorNotes: undefined;
  DoctorNote: { noteId: string };
  DoctorQuestions: { noteId: string } | undefined;
  /** Open with useHandOver, which shows it above the lock screen when the lock is on. */
  DoctorHandOver: { summary: DoctorSummary };
  NotEased: undefined;
  NotEasedGuide: { partId: NotEasedPartId };
  MyWeek: undefined;
  /** Fills an empty slot, or replaces an ended week's item with a smaller one. */
  WeekItemEditor: { slotId: WeekItem['id'] };
  AvoidedItems: undefined;
  AvoidedItem: { itemId: string };
  AvoidedItemEditor: { itemId: string } | undefined;
  ApproachStepEditor: { item: AvoidedItem; stepId?: string };
  ApproachAttempt: { stepId: string };
};
