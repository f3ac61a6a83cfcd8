export { ReminderControls } from './ReminderControls';
export { useReminderRenewal } from './useReminderRenewal';
