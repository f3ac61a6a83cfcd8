export { CheckInDayScreen } from './calendar/CheckInDayScreen';
export { CheckInPrompt } from './CheckInPrompt';
export { CheckInScreen } from './CheckInScreen';
export { CheckInHistoryScreen } from './history/CheckInHistoryScreen';
export { LowMoodCard } from './lowMood/LowMoodCard';
export { TalkToSomeoneScreen } from './lowMood/TalkToSomeoneScreen';
export { useLowMoodPattern } from './lowMood/useLowMoodPattern';
export { useLatestCheckIn } from './useLatestCheckIn';
