export const journalTables = {
  journalEntry: {
    // text is last, so that reading another column never follows its overflow pages.
    columns: `
      id TEXT PRIMARY KEY,
      stepId TEXT,
      prompt TEXT,
      kind TEXT NOT NULL,
      localDate TEXT NOT NULL,
      localTime TEXT,
      returnDate TEXT,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      text TEXT NOT NULL`,
    indexes: {
      journalEntryByOrder: '(localDate, createdAt, id)',
      journalEntryByStep: '(stepId, localDate, createdAt, id) WHERE stepId IS NOT NULL',
      journalEntryByKind: '(kind, localDate, createdAt, id)',
    },
  },
  rememberingSettings: {
    columns: `
      id TEXT PRIMARY KEY,
      isShown INTEGER NOT NULL,
      hasSeenDictationTip INTEGER NOT NULL,
      updatedAt TEXT NOT NULL`,
  },
};
