export const valueTables = {
  action: {
    columns: `
      id TEXT PRIMARY KEY,
      valueId TEXT NOT NULL REFERENCES value (id) ON DELETE CASCADE,
      stepId TEXT,
      text TEXT NOT NULL,
      dueDate TEXT,
      status TEXT NOT NULL,
      doneAt TEXT,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL`,
    indexes: {
      actionByOrder: '(createdAt, id)',
      actionByValue: '(valueId, status, createdAt, id)',
      actionByDueDate: '(status, dueDate)',
    },
  },
};
