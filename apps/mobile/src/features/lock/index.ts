export { LockScreen } from './LockScreen';
export { LockSwitchRow } from './LockSwitchRow';
export { useLockOnBackground } from './useLockOnBackground';
