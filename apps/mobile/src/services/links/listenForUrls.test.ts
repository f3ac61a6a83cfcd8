import { createDevice } from '@test/doubles/device';

const URL = 'linden://help-now';

function receiveNewIntent() {
  const device = createDevice('android');
  const listener = jest.fn();
  const handlers = jest.requireActual('./listenForUrls').listenForUrls(listener);
  device.linking.getInitialURL.mockResolvedValue(URL);
  device.emitEvent('url', { url: URL });
  return { listener, ...handlers };
}

test('reports a URL once when it is both an event and the initial URL', async () => {
  const { listener, handleMount } = receiveNewIntent();
  await handleMount();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports the same URL again when it launches a later activity', async () => {
  const { listener, handleMount, handleUnmount } = receiveNewIntent();
  handleUnmount();
  await handleMount();
  expect(listener).toHaveBeenCalledTimes(2);
});
