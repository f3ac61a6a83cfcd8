export * from './calendarMonth';
export * from './lowMoodOffer';
export * from './lowMoodPattern';
export * from './moment';
export * from './moodChart';
export * from './moodSummary';
export * from './tagCounts';
