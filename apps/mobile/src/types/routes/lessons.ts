import type { LessonId } from '@linden/shared';

export type LessonRoutes = {
  LessonDetail: { lessonId: LessonId };
  StepPlayer: { stepId: string };
  SavedThoughts: undefined;
  Values: undefined;
  ValuePicker: undefined;
  /** The value is created on save if no value has this label. stepId supplies example actions. */
  ActionEditor: {
    valueLabel: string;
    actionId?: string;
    initialText?: string;
    stepId?: string | undefined;
  };
};
