export type BackupRoutes = {
  Backup: undefined;
  SaveBackup: undefined;
  RestoreGuide: undefined;
  Restore: undefined;
  Rescue: undefined;
};
