import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { JournalScreen } from '@/features/journal';
import { LessonsScreen } from '@/features/lessons';
import { CrashBoundary } from '@/features/recovery';
import { HomeTab } from '@/screens/HomeTab';
import { SettingsTab } from '@/screens/settings/SettingsTab';
import type { TabRoutes } from '@/types/routes';

import { BottomBar } from './BottomBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <BottomBar {...props} />}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeTab} />
      <Tab.Screen name="Lessons" getComponent={() => LessonsScreen} />
      <Tab.Screen name="Journal" getComponent={() => JournalScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsTab} />
    </Tab.Navigator>
  );
}
