export const companionTables = {
  lossDetails: {
    columns: `
      id TEXT PRIMARY KEY,
      partnerName TEXT,
      estimatedLossDate TEXT,
      circumstanceIds TEXT NOT NULL,
      updatedAt TEXT NOT NULL`,
  },
  importantDate: {
    columns: `
      id TEXT PRIMARY KEY,
      label TEXT NOT NULL,
      date TEXT NOT NULL,
      dismissedOccurrence TEXT,
      plan TEXT,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL`,
  },
  homeSettings: {
    columns: `
      id TEXT PRIMARY KEY,
      weeklyNotesEnabled INTEGER NOT NULL,
      noteHistory TEXT NOT NULL,
      keptNoteIds TEXT NOT NULL,
      invitationDate TEXT,
      invitationClosed INTEGER NOT NULL,
      updatedAt TEXT NOT NULL`,
  },
};
