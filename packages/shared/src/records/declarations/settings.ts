import { z } from 'zod/v3';

import { id, localTime, singletonFields, timestamp } from '../commonFields';
import { declareSettings, type DeclaredRecord } from '../declareRecord';
import { fieldSchemas, MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '../fields';

const breathingDurationMin = z.union([z.literal(2), z.literal(3), z.literal(5)]);
export const BREATHING_DURATIONS_MIN = breathingDurationMin.options.map(({ value }) => value);
export const BREATHING_PATTERNS = ['4-4', '4-6'] as const;

export const settingsRecords = {
  profile: declareSettings({
    createSchema: () =>
      z.object({
        ...singletonFields,
        nickname: fieldSchemas.nickname.nullable(),
        onboardingDone: z.boolean(),
        textScale: z.number().min(MIN_TEXT_SCALE).max(MAX_TEXT_SCALE),
        reduceMotion: z.boolean(),
        appearance: z.enum(['system', 'light', 'dark']),
        lockEnabled: z.boolean(),
        createdAt: timestamp,
      }),
    defaults: {
      nickname: null,
      onboardingDone: false,
      textScale: MIN_TEXT_SCALE,
      reduceMotion: false,
      appearance: 'system',
      lockEnabled: false,
    },
    columnTypes: { onboardingDone: 'boolean', reduceMotion: 'boolean', lockEnabled: 'boolean' },
    writingFields: ['nickname'],
    mergeExceptions: (stored, incoming) => ({
      lockEnabled: stored.lockEnabled || incoming.lockEnabled,
      createdAt: incoming.createdAt < stored.createdAt ? incoming.createdAt : stored.createdAt,
    }),
  }),

  /** Separate from the profile because Help now writes here before Begin. */
  preferences: declareSettings({
    createSchema: () =>
      z.object({
        ...singletonFields,
        helplineCountry: z
          .string()
          .regex(/^([A-Z]{2}|other)$/)
          .nullable(),
        breathingDurationMin,
        breathingPattern: z.enum(BREATHING_PATTERNS),
        spokenCuesEnabled: z.boolean(),
        vibrationEnabled: z.boolean(),
        thoughtDisplayMode: z.enum(['stream', 'card']),
        /** When a backup was last made or its offer last dismissed. */
        backupPromptedAt: timestamp.nullable(),
      }),
    defaults: {
      helplineCountry: null,
      breathingDurationMin: 2,
      breathingPattern: '4-6',
      spokenCuesEnabled: false,
      vibrationEnabled: false,
      thoughtDisplayMode: 'stream',
      backupPromptedAt: null,
    },
    columnTypes: { spokenCuesEnabled: 'boolean', vibrationEnabled: 'boolean' },
    writingFields: [],
  }),

  reminderSetting: declareSettings({
    createSchema: () =>
      z.object({
        ...singletonFields,
        enabled: z.boolean(),
        time: localTime,
        days: z.array(z.number().int().min(0).max(6)).min(1).max(7),
        scheduledIds: z.array(id),
      }),
    defaults: { enabled: false, time: '10:00', days: [0, 1, 2, 3, 4, 5, 6], scheduledIds: [] },
    columnTypes: { enabled: 'boolean', days: 'json', scheduledIds: 'json' },
    writingFields: [],
  }),
};

export type Profile = DeclaredRecord<typeof settingsRecords.profile>;
export type Preferences = DeclaredRecord<typeof settingsRecords.preferences>;
export type ReminderSetting = DeclaredRecord<typeof settingsRecords.reminderSetting>;
