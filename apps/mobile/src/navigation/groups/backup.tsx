import {
  BackupScreen,
  RestoreGuideScreen,
  RestoreScreen,
  SaveBackupScreen,
} from '@/features/backup';
import { RescueScreen } from '@/features/recovery';

import { Stack } from '../Stack';

export const backupScreens = (
  <Stack.Group>
    <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
    <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
    <Stack.Screen name="SaveBackup" getComponent={() => SaveBackupScreen} />
    <Stack.Screen name="RestoreGuide" getComponent={() => RestoreGuideScreen} />
    <Stack.Screen name="Rescue" getComponent={() => RescueScreen} />
  </Stack.Group>
);
