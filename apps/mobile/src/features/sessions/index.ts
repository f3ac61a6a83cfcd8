export { DurationChoices } from './DurationChoices';
export { EmergencySigns } from './EmergencySigns';
export { FavoriteSwitch } from './FavoriteSwitch';
export { SettingsDisclosure } from './SettingsDisclosure';
export { useSessionRecorder, type SessionLoader, type SessionSubject } from './useSessionRecorder';
