import { useSettings } from './useSettings';

export function usePreferences() {
  const [preferences, updatePreferences] = useSettings('preferences');
  return { preferences, updatePreferences };
}
