export { BreathingScreen } from './BreathingScreen';
export { BreathingStep } from './BreathingStep';
export { CalmNowButton } from './CalmNowButton';
export { CalmNowScreen } from './CalmNowScreen';
export { useBreathingSetup } from './useBreathingSetup';
