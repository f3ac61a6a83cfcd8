export * from './backup';
export * from './care';
export * from './companion';
export * from './checkIns';
export * from './content';
export * from './drafts';
export * from './findSupport';
export {
  COUNTRIES,
  findCountry,
  findCountryForLocale,
  getSourceHost,
  type Country,
  type CountryCode,
  type Helpline,
  type SupportCategory,
  type SupportService,
} from './countries';
export * from './paperwork';
export { html, PRINTING_ADVICE, type Html } from './printable';
export { getRecordingTiming, NIGHT_SOUNDS, type NightSound } from './recordings';
export * from './records';
export * from './remembering';
export * from './rules/actions';
export * from './rules/backupOffer';
export * from './rules/breathingPhase';
export * from './rules/dateLabels';
export * from './rules/exercises';
export * from './rules/exerciseSession';
export * from './rules/exerciseTimer';
export * from './rules/greeting';
export * from './rules/initials';
export * from './rules/journalEntry';
export * from './rules/journalExport';
export * from './rules/journalOverflow';
export * from './rules/localDate';
export * from './rules/lossPeriods';
export * from './rules/moods';
export * from './rules/narrationCues';
export * from './rules/nightQueue';
export * from './rules/phoneNumber';
export * from './rules/playbackItem';
export * from './rules/practiceHistory';
export * from './rules/progress';
export * from './rules/reframeThought';
export * from './rules/reminders';
export * from './rules/safetyPlan';
export * from './rules/search';
export * from './rules/time';
export * from './rules/values';
export * from './safety';
