import { createDevice, PLATFORMS } from '@test/doubles/device';
import { CACHE_DIRECTORY } from '@test/doubles/fileSystem';

const FILE = { name: 'summary.html', mimeType: 'text/html', text: 'José 🌿' };
const CANCELLED_RESULT = { success: false, message: 'CANCELED' };
const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());

function loadService(os) {
  const device = createDevice(os);
  const service = jest.requireActual('./createNativeFileService').createNativeFileService();
  const { files } = device.fileSystem;
  const hasFile = () => [...files.keys()].some((path) => path.endsWith(FILE.name));
  return { device, files, service, hasFile };
}

async function finishShare(share) {
  await Promise.allSettled([share, jest.advanceTimersByTimeAsync(150)]);
  return share;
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
    await finishShare(service.shareFile(FILE));
    expect(sharedFile).toEqual({ type: 'text/html', text: FILE.text });
  });

  test('shares a message without writing a file', async () => {
    const { device, files, service } = loadService(os);
    await finishShare(service.shareText('Could you ring me?'));
    expect(device.share.open.mock.lastCall[0].message).toBe('Could you ring me?');
    expect(files.size).toBe(0);
  });

  test('deletes a cancelled file that asks for it', async () => {
    const { device, files, service } = loadService(os);
    device.share.open.mockResolvedValue(CANCELLED_RESULT);
    await finishShare(service.shareFile({ ...FILE, deleteOnCancel: true }));
    expect(files.size).toBe(0);
  });

  test('rejects and leaves no partial file when the disk is full', async () => {
    const { device, files, service } = loadService(os);
    device.fileSystem.state.isDiskFull = true;
    await expect(service.shareFile(FILE)).rejects.toThrow('ENOSPC');
    expect(files.size).toBe(0);
  });

  test('rejects and leaves no file when the app locks during writing', async () => {
    const { files, service } = loadService(os);
    const share = service.shareFile(FILE);
    service.setLockState('locked');
    await expect(finishShare(share)).rejects.toThrow('locked');
    expect(files.size).toBe(0);
  });

  test('a launch deletes a file that is outside any share directory', async () => {
    const { files, service } = loadService(os);
    files.set(`${CACHE_DIRECTORY}/shared/${FILE.name}`, Buffer.from(FILE.text));
    await service.deleteStaleFiles();
    expect(files.size).toBe(0);
  });

  test('deleteSharedFiles resolves when nothing was shared', async () => {
    await expect(loadService(os).service.deleteSharedFiles()).resolves.toBeUndefined();
  });
});

test.each([
  ['ios', true, 'shared'],
  ['ios', false, 'cancelled'],
  ['android', true, 'unknown'],
  ['android', false, 'unknown'],
])('on %s, success=%s means %s', async (os, success, expectedResult) => {
  const { device, service } = loadService(os);
  device.share.open.mockResolvedValue({ success });
  expect(await finishShare(service.shareFile(FILE))).toBe(expectedResult);
});

test('iOS deletes the file when the sheet closes', async () => {
  const { files, service } = loadService('ios');
  await finishShare(service.shareFile(FILE));
  expect(files.size).toBe(0);
});

describe('after a share that Android misreports as cancelled', () => {
  async function shareToAnotherApp() {
    const context = loadService('android');
    context.device.share.open.mockImplementationOnce(async () => {
      context.device.setAppState('background');
      return CANCELLED_RESULT;
    });
    context.service.shareFile(FILE);
    await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);
    return context;
  }

  async function relaunchAfter(durationMs, service) {
    await jest.advanceTimersByTimeAsync(0);
    // A new clock has none of the killed process's timers.
    jest.useFakeTimers({ now: Date.now() + durationMs });
    await service.deleteStaleFiles();
  }

  async function expectDeletionAfter(durationMs, hasFile) {
    await jest.advanceTimersByTimeAsync(durationMs - 1);
    expect(hasFile()).toBe(true);
    await jest.advanceTimersByTimeAsync(1);
    expect(hasFile()).toBe(false);
  }

  test('the file stays until ten minutes after the return', async () => {
    const { device, hasFile } = await shareToAnotherApp();
    device.setAppState('active');
    await expectDeletionAfter(10 * MINUTE_MS, hasFile);
  });

  test('a launch counts as the return if the process was killed', async () => {
    const { service, hasFile } = await shareToAnotherApp();
    await relaunchAfter(60 * MINUTE_MS, service);
    await expectDeletionAfter(10 * MINUTE_MS, hasFile);
  });

  test('a launch within the ten minutes keeps the deadline', async () => {
    const { device, service, hasFile } = await shareToAnotherApp();
    device.setAppState('active');
    await relaunchAfter(4 * MINUTE_MS, service);
    await expectDeletionAfter(6 * MINUTE_MS, hasFile);
  });

  test('a launch after the ten minutes deletes the file', async () => {
    const { device, service, hasFile } = await shareToAnotherApp();
    device.setAppState('active');
    await relaunchAfter(11 * MINUTE_MS, service);
    expect(hasFile()).toBe(false);
  });

  test('the file survives another share', async () => {
    const { device, service, hasFile } = await shareToAnotherApp();
    device.setAppState('active');
    device.share.open.mockResolvedValue(CANCELLED_RESULT);
    await finishShare(service.shareFile({ ...FILE, name: 'journal.txt', deleteOnCancel: true }));
    expect(hasFile()).toBe(true);
  });

  test('deleteSharedFiles deletes the file at once', async () => {
    const { service, hasFile } = await shareToAnotherApp();
    await service.deleteSharedFiles();
    expect(hasFile()).toBe(false);
  });
});
