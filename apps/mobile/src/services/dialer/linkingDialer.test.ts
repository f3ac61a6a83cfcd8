import { Linking, Platform } from 'react-native';

import { linkingDialer } from './linkingDialer';

test.each([
  ['555 0100', 'tel:5550100'],
  ['+44 20-7946-0000', 'tel:+442079460000'],
  ['0800 555', 'tel:0800555'],
])('openDialer("%s") opens %s', async (phone, expectedUrl) => {
  await linkingDialer.openDialer(phone);
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('openTextMessage opens an sms URL', async () => {
  await linkingDialer.openTextMessage('555 0100');
  expect(Linking.openURL).toHaveBeenLastCalledWith('sms:5550100');
});

test.each([
  ['ios', 'sms:5550100&body=Ring%20me%20%26%20Jo%3F'],
  ['android', 'sms:5550100?body=Ring%20me%20%26%20Jo%3F'],
])('openTextMessage encodes the body on %s', async (platform, expectedUrl) => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
  await linkingDialer.openTextMessage('555 0100', 'Ring me & Jo?');
  replacedPlatform.restore();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('openDialer rejects when openURL resolves to false', async () => {
  Linking.openURL.mockResolvedValueOnce(false);
  await expect(linkingDialer.openDialer('555 0100')).rejects.toThrow('"tel" scheme');
});

test.each([true, false])('canCall returns %s from canOpenURL', async (expected) => {
  Linking.canOpenURL.mockResolvedValueOnce(expected);
  expect(await linkingDialer.canCall()).toBe(expected);
});

test('canCall is false when canOpenURL rejects', async () => {
  Linking.canOpenURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  expect(await linkingDialer.canCall()).toBe(false);
});
