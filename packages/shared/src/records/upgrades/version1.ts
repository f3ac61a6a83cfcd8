import type { ColumnType } from '../declareRecord';

interface Singleton {
  id: 'default';
  updatedAt: string;
}

interface Editable {
  id: string;
  createdAt: string;
  updatedAt: string;
}

/** The records of the released version 1. Never edit them. */
export interface Version1Records {
  profile: Singleton & {
    nickname: string | null;
    onboardingDone: boolean;
    textScale: number;
    reduceMotion: boolean;
    appearance: 'system' | 'light' | 'dark';
    lockEnabled: boolean;
    createdAt: string;
  };
  preferences: Singleton & {
    helplineCountry: 'US' | 'CA' | 'GB' | 'IE' | 'AU' | 'NZ' | 'IN' | 'ZA' | 'other' | null;
    breathingDurationMin: 2 | 3 | 5;
    breathingPattern: '4-4' | '4-6';
    spokenCuesEnabled: boolean;
    vibrationEnabled: boolean;
    thoughtDisplayMode: 'stream' | 'card';
    backupPromptedAt: string | null;
  };
  reminderSetting: Singleton & {
    enabled: boolean;
    time: string;
    days: number[];
    scheduledIds: string[];
  };
  stepProgress: {
    stepId: string;
    status: 'notStarted' | 'inProgress' | 'complete';
    completedAt: string | null;
    updatedAt: string;
  };
  stepDraft: {
    stepId: string;
    audioPositionSec: number | null;
    text: string | null;
    recordId: string | null;
    emotion: string | null;
    intensityBefore: number | null;
    updatedAt: string;
  };
  journalEntry: Editable & {
    stepId: string | null;
    prompt: string | null;
    text: string;
    localDate: string;
  };
  thoughtNote: { id: string; text: string; reframed: string; localDate: string; createdAt: string };
  value: Editable & { label: string; isCustom: boolean };
  action: Editable & {
    valueId: string;
    text: string;
    dueDate: string | null;
    status: 'planned' | 'done' | 'dropped';
    doneAt: string | null;
  };
  exerciseSession: {
    id: string;
    stepId: string | null;
    practiceId: string | null;
    kind: 'breathing' | 'bodyScan' | 'makingRoom' | 'quickCalm' | 'guided';
    durationSec: number;
    emotion: string | null;
    intensityBefore: number | null;
    intensityAfter: number | null;
    completed: boolean;
    localDate: string;
    startedAt: string;
    updatedAt: string;
  };
  checkIn: {
    id: string;
    mood: number;
    tags: ('sad' | 'anxious' | 'angry' | 'lonely' | 'numb' | 'calm' | 'hopeful')[];
    note: string | null;
    localDate: string;
    at: string;
    updatedAt: string;
  };
  crisisContact: Editable & { label: string; phone: string };
  safetyPlanItem: Editable & {
    section:
      | 'warningSigns'
      | 'copingAlone'
      | 'distractions'
      | 'peopleToTell'
      | 'professionals'
      | 'saferHome';
    text: string;
    phone: string | null;
  };
  lossDetails: Singleton & { partnerName: string | null; estimatedLossDate: string | null };
  importantDate: Editable & { label: string; date: string; dismissedOccurrence: string | null };
  favoritePractice: { id: string; createdAt: string };
}

export type Version1Type = keyof Version1Records;

export const VERSION_1_COLUMN_TYPES: Record<Version1Type, Record<string, ColumnType>> = {
  profile: { onboardingDone: 'boolean', reduceMotion: 'boolean', lockEnabled: 'boolean' },
  preferences: { spokenCuesEnabled: 'boolean', vibrationEnabled: 'boolean' },
  reminderSetting: { enabled: 'boolean', days: 'json', scheduledIds: 'json' },
  stepProgress: {},
  stepDraft: {},
  journalEntry: {},
  thoughtNote: {},
  value: { isCustom: 'boolean' },
  action: {},
  exerciseSession: { completed: 'boolean' },
  checkIn: { tags: 'json' },
  crisisContact: {},
  safetyPlanItem: {},
  lossDetails: {},
  importantDate: {},
  favoritePractice: {},
};

/** The small tables, which a conversion may read whole. */
export const VERSION_1_LOOKUP_TYPES = [
  'profile',
  'preferences',
  'stepProgress',
  'stepDraft',
  'value',
  'crisisContact',
  'safetyPlanItem',
  'lossDetails',
  'importantDate',
] as const;

export type Version1Lookup = {
  [Type in (typeof VERSION_1_LOOKUP_TYPES)[number]]: Version1Records[Type][];
};
