export { ReminderControls } from './ReminderControls';
export { useReminderRenewal } from './useReminderRenewal';
export { useReminders } from './useReminders';
