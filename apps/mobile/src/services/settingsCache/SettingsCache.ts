import type { Profile } from '@linden/shared';

export type CachedSettings = Pick<
  Profile,
  'textScale' | 'reduceMotion' | 'appearance' | 'onboardingDone'
>;

/** A mirror of the Profile, for the screens shown before the database opens or when it cannot. */
export interface SettingsCache {
  read(): Promise<CachedSettings | null>;
  write(settings: CachedSettings): Promise<void>;
  clear(): Promise<void>;
}
