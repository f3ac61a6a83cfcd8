export { DisplaySettings } from './DisplaySettings';
export { ProfileTheme } from './ProfileTheme';
