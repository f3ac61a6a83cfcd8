export { LockScreen } from './LockScreen';
export { LockSwitchRow } from './LockSwitchRow';
export { useIsLocked } from './useIsLocked';
