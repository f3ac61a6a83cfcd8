import { getRecordSchema } from '@linden/shared';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { SettingsCache } from './SettingsCache';

const STORAGE_KEY = 'settings';

const storage = createAsyncStorage('linden');

const cachedSettingsSchema = getRecordSchema('profile').pick({
  textScale: true,
  reduceMotion: true,
  appearance: true,
  onboardingDone: true,
});

export const asyncStorageSettingsCache: SettingsCache = {
  async read() {
    try {
      const json = await storage.getItem(STORAGE_KEY);
      return json === null ? null : cachedSettingsSchema.parse(JSON.parse(json));
    } catch {
      // The Profile is the source of truth, so an unreadable value is a cache miss.
      return null;
    }
  },

  async write(settings) {
    // Parsing strips other fields, such as the nickname when the caller passes a whole Profile.
    await storage.setItem(STORAGE_KEY, JSON.stringify(cachedSettingsSchema.parse(settings)));
  },

  clear: () => storage.clear(),
};
