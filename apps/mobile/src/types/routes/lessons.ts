import type { LessonId } from '@linden/shared';

export type LessonRoutes = {
  LessonDetail: { lessonId: LessonId };
  StepPlayer: { stepId: string };
  Leaf: { thoughtNoteId: string } | undefined;
  SavedThoughts: undefined;
  Values: undefined;
  ValuePicker: undefined;
  ActionEditor: {
    /** Only a suggestion, unless she has chosen a value with this label. */
    valueLabel?: string | undefined;
    actionId?: string;
    /** An action that Linden offers. A planned action with the same text is edited instead. */
    initialText?: string;
    /** Supplies example actions. */
    stepId?: string | undefined;
  };
};
