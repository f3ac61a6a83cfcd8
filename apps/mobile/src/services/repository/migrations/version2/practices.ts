export const practiceTables = {
  exerciseSession: {
    columns: `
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
      updatedAt TEXT NOT NULL`,
    indexes: {
      exerciseSessionByTime: '(startedAt, id)',
      exerciseSessionRatedBefore: '(startedAt, id) WHERE intensityBefore IS NOT NULL',
      exerciseSessionRatedAfter: '(startedAt, id) WHERE intensityAfter IS NOT NULL',
    },
  },
  playbackPosition: {
    columns: `
      id TEXT PRIMARY KEY,
      positionSec REAL NOT NULL,
      sessionId TEXT,
      updatedAt TEXT NOT NULL`,
  },
  playbackSettings: {
    columns: `
      id TEXT PRIMARY KEY,
      speed REAL NOT NULL,
      nightChoiceId TEXT,
      nightSoundId TEXT,
      nightDurationMin INTEGER NOT NULL,
      updatedAt TEXT NOT NULL`,
  },
};
