import { SINGLETON_ID, type Preferences } from '@linden/shared';

import { useCommit } from './useCommit';
import { useRecords } from './useRecords';

type PreferenceFields = Omit<Preferences, 'id' | 'updatedAt'>;

const DEFAULT_PREFERENCES: PreferenceFields = {
  helplineCountry: null,
  breathingDurationMin: 2,
  breathingPattern: '4-6',
  spokenCuesEnabled: false,
  vibrationEnabled: false,
  thoughtDisplayMode: 'stream',
  backupPromptedAt: null,
};

export function usePreferences() {
  const preferences: PreferenceFields = useRecords('preferences')[0] ?? DEFAULT_PREFERENCES;
  const commit = useCommit();

  const updatePreferences = (changes: Partial<PreferenceFields>) =>
    commit((cache) => {
      const current = cache.preferences[0] ?? DEFAULT_PREFERENCES;
      const updatedAt = new Date().toISOString();
      return [
        {
          operation: 'save',
          type: 'preferences',
          record: { ...current, ...changes, id: SINGLETON_ID, updatedAt },
        },
      ];
    });

  return { preferences, updatePreferences };
}
