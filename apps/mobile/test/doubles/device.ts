import { createBiometricsDouble } from './biometrics';
import { createFileSystemDouble } from './fileSystem';
import { createNotifeeDouble } from './notifee';
import { createSoundDouble } from './sound';

export const PLATFORMS = ['ios', 'android'] as const;

/** Like installDevice, on a new module registry. */
export function createDevice(os: string) {
  jest.resetModules();
  return installDevice(os);
}

/**
 * Installs a double for each native module. Modules loaded afterwards with jest.requireActual run
 * the libraries' own JavaScript as it runs on `os`.
 */
export function installDevice(os: string) {
  const { AppState, DeviceEventEmitter, Linking, NativeModules, Platform, Vibration } =
    jest.requireActual('react-native');

  Platform.OS = os;
  AppState.currentState = 'active';
  AppState.addEventListener = jest.fn((type, listener) =>
    DeviceEventEmitter.addListener(`appState:${type}`, listener)
  );
  Linking.addEventListener = (type, listener) => DeviceEventEmitter.addListener(type, listener);
  Linking.getInitialURL.mockResolvedValue(null);

  const device = {
    biometrics: createBiometricsDouble(),
    clipboard: { setString: jest.fn() },
    fileSystem: createFileSystemDouble(os),
    haptics: { triggerPattern: jest.fn() },
    keepAwake: { activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn() },
    linking: Linking,
    notifee: createNotifeeDouble(os),
    share: {
      getConstants: () => ({}),
      isBase64File: () => Promise.resolve(false),
      open: jest.fn().mockResolvedValue({ success: true, message: '' }),
    },
    sound: createSoundDouble(os),
    userDefaults: {},
    vibration: Vibration,

    emitEvent(eventName: string, payload?: object) {
      DeviceEventEmitter.emit(eventName, payload);
    },
    setAppState(appState: string) {
      AppState.currentState = appState;
      DeviceEventEmitter.emit('appState:change', appState);
    },
  };

  const emitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };
  Object.assign(NativeModules, {
    LindenAudioSession: os === 'ios' ? device.sound.audioSessionModule : undefined,
    NotifeeApiModule: { ...emitterMethods, ...device.notifee.nativeModule },
    RNCClipboard: { ...emitterMethods, ...device.clipboard },
    RNFSManager: { ...emitterMethods, ...device.fileSystem.nativeModule },
    RNHapticFeedback: device.haptics,
    RNShare: device.share,
    RNSound: { ...emitterMethods, ...device.sound.nativeModule },
    SettingsManager: {
      getConstants: () => ({ settings: { ...device.userDefaults } }),
      setValues: (values) => Object.assign(device.userDefaults, values),
    },
  });

  // These wrappers add no behavior of their own, so the whole package is replaced.
  jest.doMock('@sayem314/react-native-keep-awake', () => device.keepAwake);
  jest.doMock('@sbaiahmed1/react-native-biometrics', () => device.biometrics.library);
  jest.doMock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest')
  );

  return device;
}
