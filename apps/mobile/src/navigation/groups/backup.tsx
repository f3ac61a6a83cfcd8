import { BackupScreen, RestoreScreen } from '@/features/backup';

import { Stack } from '../Stack';

export const backupScreens = (
  <Stack.Group>
    <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
    <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
  </Stack.Group>
);
