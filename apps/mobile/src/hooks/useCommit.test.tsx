import { createFakeServices } from '@test/fakeServices';
import { buildRecord, buildSaveChanges } from '@test/fixtures/records';
import { act, renderHook } from '@testing-library/react-native';

import { StoreProvider, useRecordStore, useTransientStore } from '@/store';

import { useCommit } from './useCommit';

const RISKY_TEXT = 'I want to die';

/** Returns whether committing lists on top of storedLists raises the safety banner. */
async function commitAndReadBanner(lists, storedLists = {}) {
  const services = createFakeServices();
  await services.repository.applyChanges(buildSaveChanges(storedLists));
  const { result } = renderHook(
    () => ({
      commit: useCommit(),
      load: useRecordStore((state) => state.load),
      isBannerVisible: useTransientStore((state) => state.isSafetyBannerVisible),
    }),
    { wrapper: ({ children }) => <StoreProvider services={services}>{children}</StoreProvider> }
  );
  await act(result.current.load);
  await act(() => result.current.commit(buildSaveChanges(lists)));
  return result.current.isBannerVisible;
}

test.each([
  ['profile', 'nickname'],
  ['lossDetails', 'partnerName'],
  ['value', 'label'],
  ['crisisContact', 'label'],
  ['importantDate', 'label'],
  ['exerciseSession', 'emotion'],
  ['checkIn', 'note'],
  ['journalEntry', 'text'],
])('runs the phrase check on %s.%s', async (type, field) => {
  const record = buildRecord(type, { [field]: RISKY_TEXT });
  expect(await commitAndReadBanner({ [type]: [record] })).toBe(true);
});

test('does not check an unchanged field of a cached record again', async () => {
  const profile = buildRecord('profile', { nickname: RISKY_TEXT });
  const lists = { profile: [{ ...profile, textScale: 1.4 }] };
  expect(await commitAndReadBanner(lists, { profile: [profile] })).toBe(false);
});
