import { createDevice } from '@test/doubles/device';

test('copyText writes to the system clipboard', () => {
  const { clipboard } = createDevice('ios');
  jest.requireActual('./nativeClipboard').nativeClipboard.copyText('555 0100');
  expect(clipboard.setString).toHaveBeenCalledWith('555 0100');
});
