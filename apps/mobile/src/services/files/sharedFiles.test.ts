import { setImmediate as flushPromises } from 'node:timers/promises';

import { createDevice, PLATFORMS } from '@test/doubles/device';
import { CACHE_DIRECTORY } from '@test/doubles/fileSystem';

const FILE = { name: 'My journal.txt', mimeType: 'text/plain', text: 'José 🌿' };
const FILE_PATH = `${CACHE_DIRECTORY}/shared/My journal.txt`;
const CANCELLED_RESULT = { success: false, message: 'CANCELED' };

function loadService(os) {
  const device = createDevice(os);
  const service = jest.requireActual('./createNativeFileService').createNativeFileService();
  return { device, files: device.fileSystem.files, service };
}

describe.each(PLATFORMS)('on %s', (os) => {
  test('shares the text as a UTF-8 file', async () => {
    const { device, files, service } = loadService(os);
    let sharedFile;
    device.share.open.mockImplementation(async ({ url, urls, type }) => {
      const path = decodeURIComponent((url ?? urls[0]).replace('file://', ''));
      sharedFile = { type, text: files.get(path).toString('utf8') };
      return { success: true };
    });
    await service.shareFile(FILE);
    expect(sharedFile).toEqual({ type: 'text/plain', text: FILE.text });
  });

  test('deletes the file after a cancel', async () => {
    const { device, files, service } = loadService(os);
    device.share.open.mockResolvedValue(CANCELLED_RESULT);
    await service.shareFile(FILE);
    await flushPromises();
    expect(files.size).toBe(0);
  });

  test('rejects and leaves no partial file when the disk is full', async () => {
    const { device, files, service } = loadService(os);
    device.fileSystem.state.isDiskFull = true;
    await expect(service.shareFile(FILE)).rejects.toThrow('ENOSPC');
    expect(files.size).toBe(0);
  });

  test('deleteSharedFiles resolves when nothing was shared', async () => {
    await expect(loadService(os).service.deleteSharedFiles()).resolves.toBeUndefined();
  });
});

test('iOS deletes the file when the sheet closes', async () => {
  const { files, service } = loadService('ios');
  await service.shareFile(FILE);
  expect(files.size).toBe(0);
});

test('Android keeps a falsely cancelled file until the app is active again', async () => {
  const { device, files, service } = loadService('android');
  device.share.open.mockImplementation(async () => {
    device.setAppState('background');
    return CANCELLED_RESULT;
  });
  await service.shareFile(FILE);
  await flushPromises();
  expect(files.has(FILE_PATH)).toBe(true);

  device.setAppState('active');
  await flushPromises();
  expect(files.has(FILE_PATH)).toBe(false);
});

test.each([
  ['shareFile', (service) => service.shareFile({ ...FILE, name: 'backup.json' })],
  ['deleteSharedFiles', (service) => service.deleteSharedFiles()],
])('Android keeps a shared file until the next %s', async (_name, runAction) => {
  const { device, files, service } = loadService('android');
  await service.shareFile(FILE);
  device.setAppState('active');
  await flushPromises();
  expect(files.has(FILE_PATH)).toBe(true);

  await runAction(service);
  expect(files.has(FILE_PATH)).toBe(false);
});
