import { z } from 'zod/v3';

import { fieldSchemas, MAX_TEXT_SCALE, MIN_TEXT_SCALE, normalizeText } from './fields';

export const CHECK_IN_TAGS = [
  'sad',
  'anxious',
  'angry',
  'lonely',
  'numb',
  'calm',
  'hopeful',
] as const;
const breathingDurationMin = z.union([z.literal(2), z.literal(3), z.literal(5)]);
export const BREATHING_DURATIONS_MIN = breathingDurationMin.options.map(({ value }) => value);
export const BREATHING_PATTERNS = ['4-4', '4-6'] as const;
export const SAFETY_PLAN_SECTIONS = [
  'warningSigns',
  'copingAlone',
  'distractions',
  'peopleToTell',
  'professionals',
  'saferHome',
] as const;

/** The id of every record type that has at most one row. */
export const SINGLETON_ID = 'default';

const id = z.string().regex(/^[\w-]{1,64}$/);
const singletonId = z.literal(SINGLETON_ID);
// Fixed precision keeps timestamps comparable as strings.
const timestamp = z.string().datetime({ precision: 3 });
const localDate = z.string().date();
const intensity = z.number().int().min(0).max(10);
const shortText = z.string().max(1000).transform(normalizeText);

/** Every stored record type. Storage, backup and erase are all derived from these keys. */
export const recordSchemas = {
  profile: z.object({
    id: singletonId,
    nickname: fieldSchemas.nickname.nullable(),
    onboardingDone: z.boolean(),
    textScale: z.number().min(MIN_TEXT_SCALE).max(MAX_TEXT_SCALE),
    reduceMotion: z.boolean(),
    appearance: z.enum(['system', 'light', 'dark']),
    lockEnabled: z.boolean(),
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  /** Separate from the profile because Help now writes here before Begin. */
  preferences: z.object({
    id: singletonId,
    helplineCountry: z.enum(['US', 'CA', 'GB', 'IE', 'AU', 'NZ', 'IN', 'ZA', 'other']).nullable(),
    breathingDurationMin: breathingDurationMin,
    breathingPattern: z.enum(BREATHING_PATTERNS),
    spokenCuesEnabled: z.boolean(),
    vibrationEnabled: z.boolean(),
    thoughtDisplayMode: z.enum(['stream', 'card']),
    /** When a backup was last made or its offer last dismissed. */
    backupPromptedAt: timestamp.nullable(),
    updatedAt: timestamp,
  }),
  reminderSetting: z.object({
    id: singletonId,
    enabled: z.boolean(),
    time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
    days: z.array(z.number().int().min(0).max(6)).min(1).max(7),
    scheduledIds: z.array(id),
    updatedAt: timestamp,
  }),
  stepProgress: z.object({
    stepId: id,
    status: z.enum(['notStarted', 'inProgress', 'complete']),
    completedAt: timestamp.nullable(),
    updatedAt: timestamp,
  }),
  /** The partial state that Leave keeps. Forms store unsaved text here too, under their own key. */
  stepDraft: z.object({
    stepId: id,
    audioPositionSec: z.number().min(0).nullable(),
    text: shortText.nullable(),
    /** The journal entry being edited. */
    recordId: id.nullable(),
    emotion: shortText.nullable(),
    intensityBefore: intensity.nullable(),
    updatedAt: timestamp,
  }),
  journalEntry: z.object({
    id,
    stepId: id.nullable(),
    prompt: shortText.nullable(),
    text: fieldSchemas.journalText,
    localDate,
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  thoughtNote: z.object({
    id,
    text: fieldSchemas.thoughtText,
    reframed: shortText,
    localDate,
    createdAt: timestamp,
  }),
  value: z.object({
    id,
    label: fieldSchemas.valueLabel,
    isCustom: z.boolean(),
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  action: z.object({
    id,
    valueId: id,
    text: fieldSchemas.actionText,
    dueDate: localDate.nullable(),
    status: z.enum(['planned', 'done', 'dropped']),
    doneAt: timestamp.nullable(),
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  exerciseSession: z.object({
    id,
    stepId: id.nullable(),
    practiceId: id.nullable(),
    /** `guided` covers hard moments and night practices. */
    kind: z.enum(['breathing', 'bodyScan', 'makingRoom', 'quickCalm', 'guided']),
    durationSec: z.number().int().min(0),
    emotion: fieldSchemas.emotion.nullable(),
    intensityBefore: intensity.nullable(),
    intensityAfter: intensity.nullable(),
    completed: z.boolean(),
    localDate,
    startedAt: timestamp,
    updatedAt: timestamp,
  }),
  checkIn: z.object({
    id,
    mood: z.number().int().min(1).max(5),
    tags: z.array(z.enum(CHECK_IN_TAGS)).max(CHECK_IN_TAGS.length),
    note: fieldSchemas.checkInNote.nullable(),
    localDate,
    at: timestamp,
    updatedAt: timestamp,
  }),
  crisisContact: z.object({
    id,
    label: fieldSchemas.contactLabel,
    phone: fieldSchemas.phone,
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  safetyPlanItem: z.object({
    id,
    section: z.enum(SAFETY_PLAN_SECTIONS),
    text: fieldSchemas.safetyPlanText,
    phone: fieldSchemas.phone.nullable(),
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  lossDetails: z.object({
    id: singletonId,
    partnerName: fieldSchemas.partnerName.nullable(),
    /** Derived from "about how long ago", so that the answer ages. Never shown as a date. */
    estimatedLossDate: localDate.nullable(),
    updatedAt: timestamp,
  }),
  importantDate: z.object({
    id,
    label: fieldSchemas.dateLabel,
    /** Recurs yearly on this month and day. */
    date: localDate,
    /** The occurrence whose offer on Home was dismissed. */
    dismissedOccurrence: localDate.nullable(),
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  /** The id is the practice's id. */
  favoritePractice: z.object({ id, createdAt: timestamp }),
};
