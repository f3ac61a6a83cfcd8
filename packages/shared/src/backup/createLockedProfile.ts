import { getDeclaration, parseRecord, SINGLETON_ID, type Profile } from '../records';

/** Replaces an unreadable profile. Its lockEnabled is unknown, so the lock is on. */
export function createLockedProfile(): Profile {
  const createdAt = new Date().toISOString();
  return parseRecord('profile', {
    ...getDeclaration('profile').defaults,
    id: SINGLETON_ID,
    onboardingDone: true,
    lockEnabled: true,
    createdAt,
    updatedAt: createdAt,
  });
}
