import { getNextReminderDate, type ReminderSetting } from '@linden/shared';

import type { NotificationScheduler } from './NotificationScheduler';

// Visible on the lock screen, so it must not reveal what the app is for.
const REMINDER_CONTENT = { title: 'A moment for yourself', body: 'Whenever you are ready.' };

/** Replaces all pending notifications with one weekly reminder per day, and returns their ids. */
export async function scheduleReminders(
  notifications: NotificationScheduler,
  { enabled, time, days }: Pick<ReminderSetting, 'enabled' | 'time' | 'days'>
): Promise<string[]> {
  const scheduledIds: string[] = [];
  for (const weekday of enabled ? days : []) {
    const id = `reminder-${weekday}`;
    const firstDeliveryMs = getNextReminderDate(weekday, time, new Date()).getTime();
    await notifications.scheduleWeekly({ id, firstDeliveryMs, ...REMINDER_CONTENT });
    scheduledIds.push(id);
  }
  // Last, so that a process killed midway still has every reminder.
  await notifications.cancelPending(scheduledIds);
  return scheduledIds;
}
