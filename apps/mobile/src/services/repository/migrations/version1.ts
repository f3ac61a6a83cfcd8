import type { Migration } from './Migration';

const SCHEMA = [
  `CREATE TABLE profile (
    id TEXT PRIMARY KEY,
    nickname TEXT,
    onboardingDone INTEGER NOT NULL,
    textScale REAL NOT NULL,
    reduceMotion INTEGER NOT NULL,
    appearance TEXT NOT NULL,
    lockEnabled INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE preferences (
    id TEXT PRIMARY KEY,
    helplineCountry TEXT,
    breathingDurationMin INTEGER NOT NULL,
    breathingPattern TEXT NOT NULL,
    spokenCuesEnabled INTEGER NOT NULL,
    vibrationEnabled INTEGER NOT NULL,
    thoughtDisplayMode TEXT NOT NULL,
    backupPromptedAt TEXT,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE reminderSetting (
    id TEXT PRIMARY KEY,
    enabled INTEGER NOT NULL,
    time TEXT NOT NULL,
    days TEXT NOT NULL,
    scheduledIds TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE stepProgress (
    stepId TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    completedAt TEXT,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE stepDraft (
    stepId TEXT PRIMARY KEY,
    audioPositionSec REAL,
    text TEXT,
    recordId TEXT,
    emotion TEXT,
    intensityBefore INTEGER,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE journalEntry (
    id TEXT PRIMARY KEY,
    stepId TEXT,
    prompt TEXT,
    localDate TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    text TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE journalSummary (
    id TEXT PRIMARY KEY REFERENCES journalEntry (id) ON DELETE CASCADE,
    createdAt TEXT NOT NULL,
    localDate TEXT NOT NULL,
    prompt TEXT,
    firstLine TEXT NOT NULL,
    signature TEXT NOT NULL,
    foldedText TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX journalSummaryByTime ON journalSummary (createdAt, id, signature)',

  `CREATE TABLE thoughtNote (
    id TEXT PRIMARY KEY,
    text TEXT NOT NULL,
    reframed TEXT NOT NULL,
    localDate TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX thoughtNoteByTime ON thoughtNote (createdAt, id)',

  `CREATE TABLE value (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    isCustom INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE action (
    id TEXT PRIMARY KEY,
    valueId TEXT NOT NULL REFERENCES value (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    dueDate TEXT,
    status TEXT NOT NULL,
    doneAt TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX actionByValue ON action (valueId)',

  `CREATE TABLE exerciseSession (
    id TEXT PRIMARY KEY,
    stepId TEXT,
    practiceId TEXT,
    kind TEXT NOT NULL,
    durationSec INTEGER NOT NULL,
    emotion TEXT,
    intensityBefore INTEGER,
    intensityAfter INTEGER,
    completed INTEGER NOT NULL,
    localDate TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX exerciseSessionByTime ON exerciseSession (startedAt, id)',

  `CREATE TABLE checkIn (
    id TEXT PRIMARY KEY,
    mood INTEGER NOT NULL,
    tags TEXT NOT NULL,
    note TEXT,
    localDate TEXT NOT NULL,
    at TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX checkInByTime ON checkIn (at, id)',
  'CREATE INDEX checkInMoodByDate ON checkIn (localDate, mood)',

  `CREATE TABLE crisisContact (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    phone TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE safetyPlanItem (
    id TEXT PRIMARY KEY,
    section TEXT NOT NULL,
    text TEXT NOT NULL,
    phone TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE lossDetails (
    id TEXT PRIMARY KEY,
    partnerName TEXT,
    estimatedLossDate TEXT,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE importantDate (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    date TEXT NOT NULL,
    dismissedOccurrence TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE favoritePractice (
    id TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL
  ) STRICT`,
];

export const migrateToVersion1: Migration = async (connection) => {
  for (const sql of SCHEMA) await connection.query({ sql });
};
