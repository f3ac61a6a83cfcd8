import { useEffect, useReducer, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import { useCurrentHour, useProfile } from '@/hooks';
import type { CachedSettings } from '@/services/settingsCache/SettingsCache';
import { useRecordStore, useServices } from '@/store';
import { NightScreenContext, ThemeScope } from '@/theme';

import { WelcomeTextScaleContext } from './WelcomeTextSizeButton';

const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 6;

// The profile is the source of truth, so a failure of its mirror needs no handling.
function ignoreError() {}

/** Mirrors the profile to the settings cache, and returns the mirror while the database is not open. */
function useDisplaySettings(): CachedSettings | null {
  const { settingsCache } = useServices();
  const { profile } = useProfile();
  const isDatabaseReady = useRecordStore((state) => state.status === 'ready');
  const [cachedSettings, setCachedSettings] = useState<CachedSettings | null>(null);

  useEffect(() => {
    settingsCache.read().then(setCachedSettings, ignoreError);
  }, [settingsCache]);

  useEffect(() => {
    if (!profile) return;
    const { textScale, reduceMotion, appearance, onboardingDone } = profile;
    settingsCache.write({ textScale, reduceMotion, appearance, onboardingDone }).catch(ignoreError);
  }, [profile, settingsCache]);

  return isDatabaseReady ? (profile ?? null) : cachedSettings;
}

export function ProfileTheme({ children }: { children: ReactNode }) {
  const settings = useDisplaySettings();
  const systemPalette = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [systemReduceMotion, setSystemReduceMotion] = useState(false);
  const [welcomeTextScale, setWelcomeTextScale] = useState<number | null>(null);
  const [nightScreenCount, countNightScreen] = useReducer(
    (count: number, change: number) => count + change,
    0
  );
  const { systemAppearance } = useServices();
  const { hour } = useCurrentHour();

  const appearance = settings?.appearance ?? 'system';
  const isNightTime = hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
  const isNight = nightScreenCount > 0 || (isNightTime && appearance !== 'light');
  const dayPalette = appearance === 'system' ? systemPalette : appearance;
  const colorScheme = isNight ? 'dark' : appearance;

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setSystemReduceMotion);
  }, []);

  useEffect(() => systemAppearance.setColorScheme(colorScheme), [systemAppearance, colorScheme]);

  return (
    <ThemeScope
      paletteName={isNight ? 'night' : dayPalette}
      textScale={(settings?.onboardingDone ? null : welcomeTextScale) ?? settings?.textScale ?? 1}
      reduceMotion={settings?.reduceMotion ?? systemReduceMotion}
    >
      <NightScreenContext value={countNightScreen}>
        <WelcomeTextScaleContext value={setWelcomeTextScale}>{children}</WelcomeTextScaleContext>
      </NightScreenContext>
    </ThemeScope>
  );
}
