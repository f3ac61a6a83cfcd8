import { readFileSync } from 'node:fs';
import v8 from 'node:v8';
import vm from 'node:vm';

import scheduler from 'scheduler/cjs/scheduler.production.js';

import { createModuleGlobals } from './nativeModules';
import { createViewTree } from './viewTree';

const FRAME_MS = 16;
const ERROR_LOG_LEVEL = 3;

/** Compiles every function ahead of its first call, as the release build does. */
function compileBundle(bundlePath) {
  v8.setFlagsFromString('--no-lazy');
  v8.setFlagsFromString('--no-flush-bytecode');
  const script = new vm.Script(readFileSync(bundlePath, 'utf8'), { filename: bundlePath });
  v8.setFlagsFromString('--lazy');
  return script;
}

function exitWithError(error) {
  console.error(error.stack ?? error);
  process.exit(1);
}

/** Runs an Android release bundle in a context of its own, with stand-ins for all native code. */
export function createPhoneRuntime(bundlePath, driver) {
  const script = compileBundle(bundlePath);
  const { uiManager, ...screen } = createViewTree();
  const context = Object.assign(vm.createContext(vm.constants.DONT_CONTEXTIFY), {
    ...createModuleGlobals(driver),
    nativeFabricUIManager: uiManager,
    nativeRuntimeScheduler: scheduler,
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook: (message, level) => level === ERROR_LOG_LEVEL && exitWithError(message),
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$handleException: exitWithError,
    HermesInternal: { hasPromise: () => true },
    setTimeout,
    clearTimeout,
    setInterval,
    clearInterval,
    requestAnimationFrame: (callback) => setTimeout(callback, FRAME_MS),
    cancelAnimationFrame: clearTimeout,
  });

  function launchApp() {
    script.runInContext(context);
    context.RN$AppRegistry.runApplication('Linden', { rootTag: 1, initialProps: {}, fabric: true });
  }

  return { launchApp, ...screen };
}
