import type { LessonId, PracticeId, Preferences, ReadingId, SafetyPlanItem } from '@linden/shared';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Lessons: undefined;
  Journal: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Lock: undefined;
  StartupError: undefined;

  LessonDetail: { lessonId: LessonId };
  StepPlayer: { stepId: string };
  Breathing: Pick<
    Preferences,
    'breathingDurationMin' | 'breathingPattern' | 'spokenCuesEnabled' | 'vibrationEnabled'
  > & { stepId?: string };
  HardMoments: undefined;
  Nights: undefined;
  Practice: { practiceId: PracticeId; autoplay?: boolean };
  Readings: undefined;
  Reading: { readingId: ReadingId };
  WhatHelps: undefined;

  JournalEditor: { entryId?: string; prompt?: string } | undefined;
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
  CheckIn: { checkInId: string } | undefined;
  CheckInHistory: undefined;

  HelpNow: undefined;
  ContactEditor: { contactId: string } | undefined;
  SafetyPlan: undefined;
  SafetyPlanSection: { section: SafetyPlanItem['section'] };

  Nickname: undefined;
  AboutYou: undefined;
  ImportantDateEditor: { importantDateId: string } | undefined;
  Backup: undefined;
  Restore: undefined;
  Privacy: undefined;
  About: undefined;
  Erase: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
