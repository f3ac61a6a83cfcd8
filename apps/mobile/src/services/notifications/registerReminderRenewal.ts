import { SINGLETON_ID } from '@linden/shared';
import notifee, { type Event, EventType } from '@notifee/react-native';

import type { Services } from '../Services';
import { scheduleReminders } from './scheduleReminders';

/**
 * Reschedules from the stored setting after each delivery. Android repeats a weekly trigger every
 * 168 hours, which shifts the local time at each daylight saving change.
 */
export function registerReminderRenewal({
  notifications,
  repository,
}: Pick<Services, 'notifications' | 'repository'>): void {
  async function handleEvent({ type }: Event) {
    if (type !== EventType.DELIVERED) return;
    try {
      await repository.open();
      const setting = await repository.reminderSetting.get(SINGLETON_ID);
      await (setting ? scheduleReminders(notifications, setting) : notifications.cancelPending());
    } catch {
      // No screen can report this. The schedule is renewed again on the next return to the app.
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => void handleEvent(event));
}
