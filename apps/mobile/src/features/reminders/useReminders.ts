import { SINGLETON_ID, type ReminderSetting } from '@linden/shared';

import { useRecords } from '@/hooks';
import { scheduleReminders } from '@/services/notifications/scheduleReminders';
import { useRecordStore, useServices, useTransientStore } from '@/store';

type ReminderChoice = Pick<ReminderSetting, 'enabled' | 'time' | 'days'>;

const DEFAULT_CHOICE: ReminderChoice = {
  enabled: false,
  time: '10:00',
  days: [0, 1, 2, 3, 4, 5, 6],
};

/** Scheduling runs inside the write queue, so that it never overlaps another change or Erase. */
export function useReminders() {
  const { notifications } = useServices();
  const commit = useRecordStore((state) => state.commit);
  const updateTransientState = useTransientStore((state) => state.update);
  const choice: ReminderChoice = useRecords('reminderSetting')[0] ?? DEFAULT_CHOICE;

  async function applySchedule({ enabled, time, days }: ReminderChoice): Promise<ReminderSetting> {
    const isDenied = enabled && !(await notifications.hasPermission());
    updateTransientState({ isNotificationPermissionDenied: isDenied });
    const permittedChoice = { enabled: enabled && !isDenied, time, days };
    const scheduledIds = await scheduleReminders(notifications, permittedChoice);
    return {
      ...permittedChoice,
      id: SINGLETON_ID,
      scheduledIds,
      updatedAt: new Date().toISOString(),
    };
  }

  /** Schedules the stored setting again, and turns it off if permission was withdrawn. */
  const renewReminders = () =>
    commit(async ({ reminderSetting: [stored] }) => {
      if (!stored?.enabled) {
        await notifications.cancelPending();
        if (await notifications.hasPermission())
          updateTransientState({ isNotificationPermissionDenied: false });
        return [];
      }
      const record = await applySchedule(stored);
      return record.enabled ? [] : [{ operation: 'save', type: 'reminderSetting', record }];
    });

  async function updateReminders(getChanges: (current: ReminderChoice) => Partial<ReminderChoice>) {
    try {
      await commit(async ({ reminderSetting: [stored] }) => {
        const current = stored ?? DEFAULT_CHOICE;
        const record = await applySchedule({ ...current, ...getChanges(current) });
        return [{ operation: 'save', type: 'reminderSetting', record }];
      });
    } catch (error) {
      await renewReminders();
      throw error;
    }
  }

  async function setRemindersEnabled(enabled: boolean) {
    if (enabled) await notifications.requestPermission();
    await updateReminders(() => ({ enabled }));
  }

  return { choice, renewReminders, updateReminders, setRemindersEnabled };
}
