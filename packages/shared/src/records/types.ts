import type { z } from 'zod/v3';

import type { recordSchemas } from './schemas';

export type RecordType = keyof typeof recordSchemas;

export type RecordMap = { [Type in RecordType]: z.infer<(typeof recordSchemas)[Type]> };

export type RecordLists = { [Type in RecordType]: RecordMap[Type][] };

export type RecordSave<Types extends RecordType = RecordType> = {
  [Type in Types]: { operation: 'save'; type: Type; record: RecordMap[Type] };
}[Types];

export type RecordChange = RecordSave | { operation: 'delete'; type: RecordType; id: string };

export type Profile = RecordMap['profile'];
export type Preferences = RecordMap['preferences'];
export type ReminderSetting = RecordMap['reminderSetting'];
export type StepProgress = RecordMap['stepProgress'];
export type StepDraft = RecordMap['stepDraft'];
export type JournalEntry = RecordMap['journalEntry'];
export type ThoughtNote = RecordMap['thoughtNote'];
export type Value = RecordMap['value'];
export type Action = RecordMap['action'];
export type ExerciseSession = RecordMap['exerciseSession'];
export type CheckIn = RecordMap['checkIn'];
export type CrisisContact = RecordMap['crisisContact'];
export type SafetyPlanItem = RecordMap['safetyPlanItem'];
export type ImportantDate = RecordMap['importantDate'];
export type FavoritePractice = RecordMap['favoritePractice'];
