import { authenticateWithOptions, isSensorAvailable } from '@sbaiahmed1/react-native-biometrics';

import type { DeviceAuth } from './DeviceAuth';

export const biometricsDeviceAuth: DeviceAuth = {
  async isDeviceSecure() {
    // `available` covers only biometrics, and is false on a device that has just a passcode.
    const { isDeviceSecure } = await isSensorAvailable();
    return isDeviceSecure;
  },

  async authenticate() {
    try {
      const { success } = await authenticateWithOptions({
        title: 'Unlock Linden',
        // Replaces Android's default, "Please verify your identity".
        subtitle: '',
        allowDeviceCredentials: true,
      });
      return success;
    } catch {
      // The library rejects on cancellation and lockout.
      return false;
    }
  },
};
