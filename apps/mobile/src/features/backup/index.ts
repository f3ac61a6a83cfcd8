export { BackupOffer } from './BackupOffer';
export { BackupScreen } from './BackupScreen';
export { IncomingBackupProvider } from './IncomingBackupProvider';
export { formatProgress, ProgressStatus } from './ProgressStatus';
export { RestoreGuideScreen } from './RestoreGuideScreen';
export { RestoreScreen } from './RestoreScreen';
export { SaveBackupScreen } from './SaveBackupScreen';
export { useProgress } from './useProgress';
