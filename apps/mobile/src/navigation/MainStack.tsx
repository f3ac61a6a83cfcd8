import { AboutYouScreen, ImportantDateEditorScreen } from '@/features/aboutYou';
import { BackupScreen, IncomingBackupProvider, RestoreScreen } from '@/features/backup';
import { CheckInHistoryScreen, CheckInScreen } from '@/features/checkIns';
import { ContactEditorScreen, SafetyPlanScreen, SafetyPlanSectionScreen } from '@/features/help';
import { JournalEditorScreen } from '@/features/journal';
import { LessonDetailScreen } from '@/features/lessons';
import {
  HardMomentsScreen,
  NightsScreen,
  ReadingsScreen,
  WhatHelpsScreen,
} from '@/features/library';
import { SavedThoughtsScreen } from '@/features/thoughts';
import { ActionEditorScreen, ValuePickerScreen, ValuesScreen } from '@/features/values';
import { useProfile } from '@/hooks';
import { EraseScreen } from '@/screens/settings/EraseScreen';
import { AboutAppScreen, PrivacyNoticeScreen } from '@/screens/settings/InformationScreens';
import { NicknameScreen } from '@/screens/settings/NicknameScreen';
import { StepPlayerScreen } from '@/screens/StepPlayerScreen';
import { FirstLaunchScreen } from '@/screens/FirstLaunchScreen';

import { BaseStack, Stack, ThemedNavigationContainer } from './BaseStack';
import { MainTabs } from './MainTabs';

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
          <Stack.Screen name="LessonDetail" component={LessonDetailScreen} />
          <Stack.Screen name="StepPlayer" component={StepPlayerScreen} />
          <Stack.Screen name="HardMoments" component={HardMomentsScreen} />
          <Stack.Screen name="Nights" component={NightsScreen} />
          <Stack.Screen name="Readings" component={ReadingsScreen} />
          <Stack.Screen name="WhatHelps" component={WhatHelpsScreen} />
          <Stack.Screen name="JournalEditor" component={JournalEditorScreen} />
          <Stack.Screen name="SavedThoughts" component={SavedThoughtsScreen} />
          <Stack.Screen name="Values" component={ValuesScreen} />
          <Stack.Screen name="ValuePicker" component={ValuePickerScreen} />
          <Stack.Screen name="ActionEditor" component={ActionEditorScreen} />
          <Stack.Screen name="CheckIn" component={CheckInScreen} />
          <Stack.Screen name="CheckInHistory" component={CheckInHistoryScreen} />
          <Stack.Screen
            name="ContactEditor"
            component={ContactEditorScreen}
            getId={({ params }) => params?.contactId}
          />
          <Stack.Screen name="SafetyPlan" component={SafetyPlanScreen} />
          <Stack.Screen name="SafetyPlanSection" component={SafetyPlanSectionScreen} />
          <Stack.Screen name="Nickname" component={NicknameScreen} />
          <Stack.Screen name="AboutYou" component={AboutYouScreen} />
          <Stack.Screen name="ImportantDateEditor" component={ImportantDateEditorScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="Privacy" component={PrivacyNoticeScreen} />
          <Stack.Screen name="About" component={AboutAppScreen} />
          <Stack.Screen name="Erase" component={EraseScreen} />
        </BaseStack>
      </IncomingBackupProvider>
    </ThemedNavigationContainer>
  );
}
