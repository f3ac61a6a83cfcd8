export const checkInTables = {
  checkIn: {
    columns: `
      id TEXT PRIMARY KEY,
      mood INTEGER NOT NULL,
      tags TEXT NOT NULL,
      note TEXT,
      localDate TEXT NOT NULL,
      localTime TEXT,
      at TEXT NOT NULL,
      updatedAt TEXT NOT NULL`,
    indexes: { checkInByOrder: '(localDate, at, id)', checkInMoodByDate: '(localDate, mood)' },
  },
  supportDismissal: {
    columns: 'id TEXT PRIMARY KEY, updatedAt TEXT NOT NULL, localDate TEXT NOT NULL',
  },
};
