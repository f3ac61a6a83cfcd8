export { DisplaySettings } from './DisplaySettings';
export { ProfileTheme } from './ProfileTheme';
export { WelcomeTextSizeButton } from './WelcomeTextSizeButton';
