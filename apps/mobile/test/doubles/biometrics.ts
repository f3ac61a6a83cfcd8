/** Mirrors react-native-biometrics on a device with no enrolled face or fingerprint. */
export function createBiometricsDouble() {
  const state = { hasPasscode: true, isCancelled: false };
  const showPrompt = jest.fn();

  const library = {
    isSensorAvailable: async () => ({ available: false, isDeviceSecure: state.hasPasscode }),

    async authenticateWithOptions({ allowDeviceCredentials }) {
      if (!allowDeviceCredentials || !state.hasPasscode) throw new Error('Biometry not available');
      await showPrompt();
      if (state.isCancelled) throw new Error('User canceled');
      return { success: true };
    },
  };

  return { state, showPrompt, library };
}
