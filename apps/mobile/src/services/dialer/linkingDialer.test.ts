import { Linking } from 'react-native';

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
