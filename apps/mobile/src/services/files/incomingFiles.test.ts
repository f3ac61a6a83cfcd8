import { MAX_BACKUP_BYTES } from '@linden/shared';
import { createDevice } from '@test/doubles/device';
import { DOCUMENT_DIRECTORY } from '@test/doubles/fileSystem';

const TEXT = '{"name":"José"}';
const CONTENT_URI = 'content://downloads/document/msf%3A12';
const INBOX_PATH = `${DOCUMENT_DIRECTORY}/Inbox/Linden backup.json`;
const SOURCES = {
  android: { path: CONTENT_URI, url: CONTENT_URI },
  ios: { path: INBOX_PATH, url: `file:///private${encodeURI(INBOX_PATH)}` },
};

function loadService(os) {
  const device = createDevice(os);
  device.fileSystem.files.set(SOURCES[os].path, Buffer.from(TEXT));
  const service = jest.requireActual('./createNativeFileService').createNativeFileService();

  function openUrl(url) {
    const listener = jest.fn();
    service.subscribeToIncomingFiles(listener);
    service.receiveUrl(url);
    return listener.mock.lastCall?.[0];
  }

  return { device, files: device.fileSystem.files, service, openUrl };
}

describe.each(Object.entries(SOURCES))('on %s', (os, { path, url }) => {
  test('reads an opened file', async () => {
    expect(await loadService(os).openUrl(url).readText()).toBe(TEXT);
  });

  test.each([0, 1, 2, 3, 1000])('measures a file of %d bytes', async (sizeBytes) => {
    const { files, openUrl } = loadService(os);
    files.set(path, Buffer.alloc(sizeBytes));
    expect(await openUrl(url).getSizeBytes()).toBe(sizeBytes);
  });

  test('detects an oversized file without reading it', async () => {
    const { device, files, openUrl } = loadService(os);
    files.set(path, Buffer.alloc(MAX_BACKUP_BYTES + 1));
    expect(await openUrl(url).getSizeBytes()).toBeGreaterThan(MAX_BACKUP_BYTES);
    expect(device.fileSystem.state.bytesRead).toBeLessThanOrEqual(1);
  });

  test('reports the launch file once across subscriptions', () => {
    const { service } = loadService(os);
    const listener = jest.fn();
    service.receiveUrl(url);

    const unsubscribe = service.subscribeToIncomingFiles(listener);
    unsubscribe();
    service.subscribeToIncomingFiles(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('holds a file that arrives between subscriptions for the next listener', () => {
    const { service } = loadService(os);
    const unsubscribe = service.subscribeToIncomingFiles(jest.fn());
    unsubscribe();
    service.receiveUrl(url);

    const listener = jest.fn();
    service.subscribeToIncomingFiles(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports the same file again when it is reopened', () => {
    const { openUrl } = loadService(os);
    openUrl(url);
    expect(openUrl(url)).toBeDefined();
  });

  test('ignores a URL that is not a file', () => {
    expect(loadService(os).openUrl('tel:5550100')).toBeUndefined();
  });
});

test('Android ignores a file URL', () => {
  expect(loadService('android').openUrl(`file://${INBOX_PATH}`)).toBeUndefined();
});

test('release deletes the iOS Inbox copy', async () => {
  const { files, openUrl } = loadService('ios');
  await openUrl(SOURCES.ios.url).release();
  expect(files.size).toBe(0);
});

test('release keeps an iOS file outside the Inbox', async () => {
  const { files, openUrl } = loadService('ios');
  files.set('/var/shared/Inbox/backup.json', Buffer.from(TEXT));
  await openUrl('file:///var/shared/Inbox/backup.json').release();
  expect(files.has('/var/shared/Inbox/backup.json')).toBe(true);
});

test('release keeps the Android original', async () => {
  const { files, openUrl } = loadService('android');
  await openUrl(CONTENT_URI).release();
  expect(files.has(CONTENT_URI)).toBe(true);
});

test('deleteStaleFiles deletes every iOS Inbox file except the launch file', async () => {
  const { files, service } = loadService('ios');
  files.set(`${DOCUMENT_DIRECTORY}/Inbox/backup.json`, Buffer.from(TEXT));
  service.receiveUrl(SOURCES.ios.url);
  await service.deleteStaleFiles();
  expect([...files.keys()]).toEqual([INBOX_PATH]);
});
