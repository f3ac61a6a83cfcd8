export { CrashBoundary } from './CrashBoundary';
export { DamagedFileNotice } from './DamagedFileNotice';
export { RescueScreen } from './RescueScreen';
export { StartupScreen } from './StartupScreen';
export { StorageMonitor } from './StorageMonitor';
