import { createFakeServices } from '@test/fakeServices';
import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { StoreProvider } from '@/store';

import { AccessModeContext } from './useAccessMode';
import { useSharing } from './useSharing';

const FILE = { name: 'summary.html', mimeType: 'text/html', text: '<p>Text</p>' };

beforeEach(() => jest.clearAllMocks());

function renderSharing(accessMode = 'full') {
  const services = createFakeServices();
  const wrapper = ({ children }) => (
    <StoreProvider services={services}>
      <AccessModeContext value={accessMode}>{children}</AccessModeContext>
    </StoreProvider>
  );
  return { files: services.files, ...renderHook(useSharing, { wrapper }).result.current };
}

test('a double tap opens one share sheet', async () => {
  const { files, shareText } = renderSharing();

  expect(await Promise.all([shareText('Hello'), shareText('Hello')])).toEqual([
    'shared',
    'cancelled',
  ]);
  expect(files.shareText.mock.calls).toEqual([['Hello']]);
});

test.each(['restricted', 'hidden'])('nothing is shared in %s mode', async (accessMode) => {
  const { files, shareFile, shareText } = renderSharing(accessMode);
  await shareText('Hello');
  await shareFile(FILE);

  expect(files.shareText).not.toHaveBeenCalled();
  expect(files.shareFile).not.toHaveBeenCalled();
});

test('a failure to build the file is reported, and a retry works', async () => {
  const { shareFile } = renderSharing();

  expect(await shareFile(() => Promise.reject(new Error('SQLITE_IOERR')))).toBe('failed');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Could not create the file; try again.'
  );
  expect(await shareFile(FILE)).toBe('shared');
});
