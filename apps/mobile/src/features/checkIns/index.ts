export { CheckInHistoryScreen } from './CheckInHistoryScreen';
export { CheckInPrompt } from './CheckInPrompt';
export { CheckInScreen } from './CheckInScreen';
export { useLatestCheckIn } from './useLatestCheckIn';
