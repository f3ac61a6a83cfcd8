export const draftTables = {
  draft: {
    columns: `
      id TEXT PRIMARY KEY,
      form TEXT NOT NULL,
      subject TEXT NOT NULL,
      localDate TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      fields TEXT NOT NULL`,
  },
};
