import type { Profile } from '@linden/shared';

import { useCommit } from './useCommit';
import { useRecords } from './useRecords';

/** profile is undefined before Begin. */
export function useProfile() {
  const [profile] = useRecords('profile');
  const commit = useCommit();

  const updateProfile = (changes: Partial<Profile>) =>
    commit((cache) =>
      cache.profile.map((current) => ({
        operation: 'save',
        type: 'profile',
        record: { ...current, ...changes, updatedAt: new Date().toISOString() },
      }))
    );

  return { profile, updateProfile };
}
