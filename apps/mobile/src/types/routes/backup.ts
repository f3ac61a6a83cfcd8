export type BackupRoutes = {
  Backup: undefined;
  Restore: undefined;
};
