export const paperworkTables = {
  paperworkAnswer: {
    columns: `
      id TEXT PRIMARY KEY,
      answerId TEXT NOT NULL,
      updatedAt TEXT NOT NULL`,
    indexes: {},
  },
  paperworkTask: {
    columns: `
      id TEXT PRIMARY KEY,
      customTitle TEXT,
      customPeriod TEXT,
      status TEXT NOT NULL,
      contactName TEXT NOT NULL,
      reference TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL`,
    indexes: { paperworkTaskByTime: '(createdAt, id)' },
  },
};
