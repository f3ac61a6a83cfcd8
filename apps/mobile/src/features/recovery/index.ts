export { CrashBoundary } from './CrashBoundary';
export { StartupErrorScreen } from './StartupErrorScreen';
