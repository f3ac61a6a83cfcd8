import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import { useProfile } from '@/hooks';
import type { CachedSettings } from '@/services/settingsCache/SettingsCache';
import { useRecordStore, useServices } from '@/store';
import { ThemeScope } from '@/theme';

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

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setSystemReduceMotion);
  }, []);

  const appearance = settings?.appearance ?? 'system';
  return (
    <ThemeScope
      paletteName={appearance === 'system' ? systemPalette : appearance}
      textScale={settings?.textScale ?? 1}
      reduceMotion={settings?.reduceMotion ?? systemReduceMotion}
    >
      {children}
    </ThemeScope>
  );
}
