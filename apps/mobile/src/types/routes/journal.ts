export type JournalRoutes = {
  JournalEditor: { entryId?: string; prompt?: string } | undefined;
};
