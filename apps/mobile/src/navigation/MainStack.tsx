import { ClosedSheet } from '@/components/ui';
import { IncomingBackupProvider } from '@/features/backup';
import { StorageMonitor } from '@/features/recovery';
import { useIsAfterFirstFrame, useProfile } from '@/hooks';
import { FirstLaunchScreen } from '@/screens/FirstLaunchScreen';

import { BaseStack, ThemedNavigationContainer } from './BaseStack';
import { backupScreens } from './groups/backup';
import { careScreens } from './groups/care';
import { checkInScreens } from './groups/checkIns';
import { companionScreens } from './groups/companion';
import { helpScreens } from './groups/help';
import { journalScreens } from './groups/journal';
import { lessonScreens } from './groups/lessons';
import { paperworkScreens } from './groups/paperwork';
import { practiceScreens } from './groups/practices';
import { settingsScreens } from './groups/settings';
import { supportScreens } from './groups/support';
import { MainTabs } from './MainTabs';
import { Stack } from './Stack';

/** Prepares Calm now while the first screen is being read. */
function SheetPreloader() {
  return useIsAfterFirstFrame() && <ClosedSheet />;
}

// The groups use getComponent, so that inline requires load a screen's module on its first visit.
export function MainStack() {
  const { profile } = useProfile();
  return (
    <ThemedNavigationContainer>
      <IncomingBackupProvider>
        <BaseStack>
          {profile?.onboardingDone ? (
            <Stack.Screen name="Tabs" component={MainTabs} />
          ) : (
            <Stack.Screen name="Welcome" component={FirstLaunchScreen} />
          )}
          {backupScreens}
          {careScreens}
          {checkInScreens}
          {companionScreens}
          {helpScreens}
          {journalScreens}
          {lessonScreens}
          {paperworkScreens}
          {practiceScreens}
          {settingsScreens}
          {supportScreens}
        </BaseStack>
      </IncomingBackupProvider>
      <StorageMonitor />
      <SheetPreloader />
    </ThemedNavigationContainer>
  );
}
