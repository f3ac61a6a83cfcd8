import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { presentSaveFailure, useAccessMode, usePreferences } from '@/hooks';
import type { StackRoutes } from '@/types/routes';

export type BreathingSettings = Omit<StackRoutes['Breathing'], 'stepId'>;

/** Holds the settings being chosen, starting from the ones last used. */
export function useBreathingSetup(stepId?: string) {
  const navigation = useNavigation();
  const isRestricted = useAccessMode() === 'restricted';
  const { preferences, updatePreferences } = usePreferences();
  const [initialSettings] = useState<BreathingSettings>({
    breathingDurationMin: preferences.breathingDurationMin,
    breathingPattern: preferences.breathingPattern,
    spokenCuesEnabled: preferences.spokenCuesEnabled,
    vibrationEnabled: preferences.vibrationEnabled,
  });
  const [settings, setSettings] = useState(initialSettings);

  function startBreathing() {
    navigation.navigate('Breathing', stepId === undefined ? settings : { ...settings, stepId });
    if (!isRestricted && settings !== initialSettings) {
      updatePreferences(settings).catch(presentSaveFailure);
    }
  }

  return { settings, setSettings, startBreathing };
}
