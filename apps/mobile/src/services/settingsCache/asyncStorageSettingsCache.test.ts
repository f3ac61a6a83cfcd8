import { createDevice } from '@test/doubles/device';

const SETTINGS = { textScale: 1.2, reduceMotion: true, appearance: 'dark', onboardingDone: true };

let cache;
let storage;

beforeEach(() => {
  createDevice('ios');
  cache = jest.requireActual('./asyncStorageSettingsCache').asyncStorageSettingsCache;
  storage = jest
    .requireMock('@react-native-async-storage/async-storage')
    .createAsyncStorage('linden');
});

test('read returns what was written', async () => {
  await cache.write(SETTINGS);
  expect(await cache.read()).toEqual(SETTINGS);
});

test('read returns null after clear', async () => {
  await cache.write(SETTINGS);
  await cache.clear();
  expect(await cache.read()).toBeNull();
});

test('write stores no other profile field', async () => {
  await cache.write({ ...SETTINGS, nickname: 'Ruth' });
  expect(JSON.parse(await storage.getItem('settings'))).toEqual(SETTINGS);
});

test.each(['{"textScale":', '{"textScale":9}'])('read treats %s as a cache miss', async (json) => {
  await storage.setItem('settings', json);
  expect(await cache.read()).toBeNull();
});
