export const backupTables = {
  settingReset: { columns: 'id TEXT PRIMARY KEY, createdAt TEXT NOT NULL' },
};
