import { buildRecord, buildRecordLists, buildSaveChanges } from '@test/fixtures/records';
import { createMemoryRepository } from '@test/repository/memoryRepository';

import { createRecordStore } from './recordStore';

async function createLoadedStore() {
  const repository = createMemoryRepository();
  const store = createRecordStore(repository);
  await store.getState().load();
  return { repository, store, ...store.getState() };
}

const createValueChanges = (label = 'Family') =>
  buildSaveChanges({ value: [buildRecord('value', { label })] });

test('the cache holds the normalized record', async () => {
  const { store, commit } = await createLoadedStore();
  await commit(() => createValueChanges('  Family '));

  expect(store.getState().cache.value).toMatchObject([{ label: 'Family' }]);
});

test('a change factory sees the write queued before it', async () => {
  const { commit } = await createLoadedStore();
  const createChanges = jest.fn(() => []);
  await Promise.all([commit(() => createValueChanges()), commit(createChanges)]);

  expect(createChanges.mock.calls[0][0].value).toHaveLength(1);
});

test('a failed write leaves the cache unchanged', async () => {
  const { repository, store, commit } = await createLoadedStore();
  jest.spyOn(repository, 'applyChanges').mockRejectedValueOnce(new Error('Injected failure.'));

  await expect(commit(() => createValueChanges())).rejects.toThrow('Injected failure.');
  expect(store.getState().cache.value).toEqual([]);
});

test('a write queued behind Erase is dropped', async () => {
  const { repository, commit, eraseAll } = await createLoadedStore();
  await Promise.all([eraseAll(async () => {}), commit(() => createValueChanges())]);

  expect(await repository.value.list()).toEqual([]);
});

test('a setting that was changed back to its default survives a restore', async () => {
  const { store, commit, restore } = await createLoadedStore();
  const buildLists = (appearance) => ({ profile: [buildRecord('profile', { appearance })] });
  await commit(() => buildSaveChanges(buildLists('dark')));
  await commit(() => buildSaveChanges(buildLists('system')));
  await restore(buildRecordLists(buildLists('dark')), () => {});

  expect(store.getState().cache.profile).toMatchObject([{ appearance: 'system' }]);
});

test('deleting a value invalidates the queries of its actions', async () => {
  const { store, commit } = await createLoadedStore();
  await commit(() => [{ operation: 'delete', type: 'value', id: 'value-1' }]);

  expect(store.getState().revisions).toMatchObject({ value: 1, action: 1 });
});
