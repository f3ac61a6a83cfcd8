export { LockScreen } from './LockScreen';
export { LockSwitchRow } from './LockSwitchRow';
export { useAutoLock } from './useAutoLock';
export { useIsDeviceSecure } from './useIsDeviceSecure';
