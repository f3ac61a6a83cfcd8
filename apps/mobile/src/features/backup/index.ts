export { BackupOffer } from './BackupOffer';
export { BackupScreen } from './BackupScreen';
export { IncomingBackupProvider } from './IncomingBackupProvider';
export { RestoreScreen } from './RestoreScreen';
export { FILE_FAILURE_MESSAGE, useFileSharing } from './useFileSharing';
