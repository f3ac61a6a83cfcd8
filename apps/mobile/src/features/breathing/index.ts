export { BreathingScreen } from './BreathingScreen';
export { BreathingStep } from './BreathingStep';
export { CalmNowButton } from './CalmNowButton';
