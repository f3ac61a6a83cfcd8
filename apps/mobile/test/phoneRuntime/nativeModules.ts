import { version as nitroVersion } from 'react-native-nitro-modules/package.json';

const WINDOW = { width: 390, height: 844, scale: 1, fontScale: 1 };
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
export const WINDOW_METRICS = { frame: { x: 0, y: 0, ...WINDOW }, insets: INSETS };

const CONSTANTS_BY_MODULE = {
  AppState: { initialAppState: 'active' },
  DeviceInfo: { Dimensions: { window: WINDOW, screen: WINDOW } },
  PlatformConstants: { Version: 36, reactNativeVersion: { major: 0, minor: 86, patch: 3 } },
  RNCSafeAreaContext: { initialWindowMetrics: WINDOW_METRICS },
  SourceCode: { scriptURL: 'assets://index.android.bundle' },
};

const METHODS_BY_MODULE = {
  Appearance: { getColorScheme: () => 'light' },
  NativeMicrotasksCxx: { queueMicrotask },
  NotifeeApiModule: {
    getNotificationSettings: async () => ({ authorizationStatus: 0 }),
    getTriggerNotificationIds: async () => [],
  },
  RNAsyncStorage: { getValues: async () => [] },
  RNFSManager: { readDir: async () => [] },
};

/** A method that is not in methods does nothing, and resolves with no value. */
export function createNativeObject(methods = {}) {
  const doNothing = async () => {};
  return new Proxy(methods, { get: (target, name) => (name in target ? target[name] : doNothing) });
}

function createModule(name) {
  // React Native then uses nativePerformanceNow.
  if (name === 'NativePerformanceCxx') return null;
  // Every flag then has its default.
  if (name === 'NativeReactNativeFeatureFlagsCxx') return new Proxy({}, { get: () => () => null });
  const getConstants = () => CONSTANTS_BY_MODULE[name] ?? {};
  return createNativeObject({ getConstants, ...METHODS_BY_MODULE[name] });
}

/** Returns the globals through which the phone's bundle reaches native modules. driver runs its SQL. */
export function createModuleGlobals(driver) {
  const sqlite = createNativeObject({
    executeAsync: async (_name, sql, params) => ({ results: await driver.query({ sql, params }) }),
    executeBatchAsync: (_name, commands) =>
      driver.batch(commands.map(({ query, params }) => ({ sql: query, params }))),
  });

  return {
    nativeModuleProxy: new Proxy(
      {},
      { get: (modules, name) => (modules[name] ??= createModule(name)) }
    ),
    NitroModulesProxy: createNativeObject({
      version: nitroVersion,
      createHybridObject: () => sqlite,
      isHybridObject: () => false,
      box: (object) => ({ unbox: () => object }),
    }),
    __workletsModuleProxy: createNativeObject(),
    __reanimatedModuleProxy: createNativeObject(),
  };
}
