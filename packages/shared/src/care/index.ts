export * from '../content/care';
export { findLatestAttempt, isAttemptOpen } from './attempts';
export { moveInOrder, UNSORTED_RANK } from './difficultyOrder';
export { canEditDoctorNote, doctorNoteFormSchemas, isCrisisAnswer } from './doctorNote';
export { createDoctorPage } from './doctorPage';
export {
  createDoctorSummary,
  getCheckInRange,
  type DoctorSummary,
  type SummaryAnswer,
  type SummarySection,
} from './doctorSummary';
export {
  buildWeekItemDrop,
  buildWeekItemSave,
  getWeekEndDate,
  hasWeekEnded,
  type Week,
  type WeekEntry,
} from './myWeek';
export { isInEarlyMonths, NOT_EASED_MIN_MONTH_COUNT } from './notEasedOffer';
