export { AboutYouQuestionsScreen } from './AboutYouQuestionsScreen';
export { AboutYouScreen } from './AboutYouScreen';
export { DayPlanScreen } from './dates/DayPlanScreen';
export { ImportantDateEditorScreen } from './dates/ImportantDateEditorScreen';
export { ImportantDateList } from './dates/ImportantDateList';
export { ImportantDayScreen } from './dates/ImportantDayScreen';
export { UpcomingDateCard } from './dates/UpcomingDateCard';
export { InvitationCard } from './InvitationCard';
