import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { BreathingScreen, CalmNowScreen } from '@/features/breathing';
import { DoctorHandOverScreen } from '@/features/doctorNotes';
import { HelpNowScreen, SupportServicesScreen } from '@/features/help';
import { ReadingScreen } from '@/features/library';
import { CrashBoundary } from '@/features/recovery';
import { usePendingShortcut } from '@/hooks';
import { PracticeScreen } from '@/screens/PracticeScreen';
import { useAppTheme } from '@/theme';

import { Stack } from './Stack';

function ShortcutListener() {
  usePendingShortcut();
  return null;
}

interface ContainerProps {
  initialState?: InitialState | undefined;
  children: ReactNode;
}

export function ThemedNavigationContainer({ initialState, children }: ContainerProps) {
  const { colors, isDark } = useAppTheme();
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [colors, isDark]);
  return (
    <NavigationContainer theme={theme} {...(initialState && { initialState })}>
      {children}
      <ShortcutListener />
    </NavigationContainer>
  );
}

/** A stack of the given screens plus those that can also appear above the lock screen. */
export function BaseStack({ children }: { children: ReactNode }) {
  const { reduceMotion } = useAppTheme();
  return (
    <Stack.Navigator
      screenLayout={({ children: screen }) => <CrashBoundary>{screen}</CrashBoundary>}
      screenOptions={{
        headerShown: false,
        headerBackButtonMenuEnabled: false,
        // On by default from iOS 26, where dragging the leaf would also go back.
        fullScreenGestureEnabled: false,
        animation: reduceMotion ? 'none' : 'default',
      }}
    >
      {children}
      <Stack.Screen name="HelpNow" getComponent={() => HelpNowScreen} />
      <Stack.Screen name="SupportServices" getComponent={() => SupportServicesScreen} />
      <Stack.Screen name="CalmNow" getComponent={() => CalmNowScreen} />
      <Stack.Screen
        name="Breathing"
        getComponent={() => BreathingScreen}
        // The first inhale has begun, and a slide would hide its cue for a third of a second.
        options={{ animation: reduceMotion ? 'none' : 'fade', animationDuration: 150 }}
      />
      <Stack.Screen name="Practice" getComponent={() => PracticeScreen} />
      <Stack.Screen name="Reading" getComponent={() => ReadingScreen} />
      <Stack.Screen name="DoctorHandOver" getComponent={() => DoctorHandOverScreen} />
    </Stack.Navigator>
  );
}
