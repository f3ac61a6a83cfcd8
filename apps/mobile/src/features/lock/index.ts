export { LockScreen } from './LockScreen';
export { LockSwitchRow } from './LockSwitchRow';
export { useAutoLock } from './useAutoLock';
