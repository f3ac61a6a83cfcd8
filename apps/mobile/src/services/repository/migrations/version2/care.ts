export const careTables = {
  doctorNote: {
    columns: `
      id TEXT PRIMARY KEY,
      estimatedLossDate TEXT,
      answers TEXT NOT NULL,
      requestIds TEXT NOT NULL,
      customRequest TEXT,
      localDate TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL`,
    indexes: { doctorNoteByDay: '(localDate, createdAt, id)' },
  },
  weekItem: {
    columns: `
      id TEXT PRIMARY KEY,
      actionId TEXT NOT NULL REFERENCES action (id) ON DELETE CASCADE,
      endDate TEXT NOT NULL,
      updatedAt TEXT NOT NULL`,
    indexes: { weekItemByAction: '(actionId)' },
  },
  avoidedItem: {
    columns: `
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL,
      text TEXT NOT NULL,
      rank INTEGER NOT NULL,
      isRegained INTEGER NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL`,
    indexes: { avoidedItemByRank: '(rank, createdAt, id)' },
  },
  approachStep: {
    columns: `
      id TEXT PRIMARY KEY,
      itemId TEXT NOT NULL REFERENCES avoidedItem (id) ON DELETE CASCADE,
      text TEXT NOT NULL,
      rank INTEGER NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL`,
    indexes: {
      approachStepByRank: '(rank, createdAt, id)',
      approachStepByItem: '(itemId, rank, createdAt, id)',
    },
  },
  approachAttempt: {
    columns: `
      id TEXT PRIMARY KEY,
      stepId TEXT NOT NULL REFERENCES approachStep (id) ON DELETE CASCADE,
      status TEXT NOT NULL,
      intensityBefore INTEGER NOT NULL,
      intensityAfter INTEGER,
      localDate TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL`,
    indexes: {
      approachAttemptByTime: '(createdAt, id)',
      approachAttemptByStep: '(stepId, createdAt, id)',
    },
  },
};
