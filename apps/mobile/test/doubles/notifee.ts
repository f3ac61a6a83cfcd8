export const AUTHORIZATION_STATUS = { notDetermined: -1, denied: 0, authorized: 1, provisional: 2 };

export const ANDROID_DELETE_DELAY_MS = 10;

/** AlarmType.SET and AlarmType.SET_AND_ALLOW_WHILE_IDLE. */
const INEXACT_ALARM_TYPES = [0, 1];

/** Mirrors Notifee's native module in an app without the exact alarm permission. */
export function createNotifeeDouble(os: string) {
  const state = {
    authorizationStatus:
      os === 'ios' ? AUTHORIZATION_STATUS.notDetermined : AUTHORIZATION_STATUS.denied,
    hasPrompted: false,
    showPrompt: async () => AUTHORIZATION_STATUS.authorized,
    isChannelBlocked: false,
    channelIds: new Set(),
    pending: new Map(),
    displayedIds: new Set(),
  };

  const getNotificationSettings = async () => ({ authorizationStatus: state.authorizationStatus });

  /** null cancels every trigger. Android resolves without waiting for its database. */
  async function cancelTriggers(ids) {
    const deleteTriggers = () => {
      for (const id of ids ?? [...state.pending.keys()]) state.pending.delete(id);
    };
    if (os === 'android') setTimeout(deleteTriggers, ANDROID_DELETE_DELAY_MS);
    else deleteTriggers();
  }

  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    getNotificationSettings,
    async requestPermission() {
      // Neither system prompts again after a final answer.
      if (!state.hasPrompted) {
        state.hasPrompted = true;
        state.authorizationStatus = await state.showPrompt();
      }
      return getNotificationSettings();
    },
    isChannelBlocked: async () => state.isChannelBlocked,
    openNotificationSettings: jest.fn().mockResolvedValue(undefined),
    createChannel: async ({ id }) => state.channelIds.add(id),
    async createTriggerNotification(notification, trigger) {
      const isExact =
        trigger.alarmManager && !INEXACT_ALARM_TYPES.includes(trigger.alarmManager.type);
      if (os === 'android' && isExact) return;
      state.pending.set(notification.id, { notification, trigger });
    },
    getTriggerNotificationIds: async () => [...state.pending.keys()],
    cancelTriggerNotifications: () => cancelTriggers(null),
    cancelTriggerNotificationsWithIds: cancelTriggers,
    cancelAllNotificationsWithIds: cancelTriggers,
    cancelDisplayedNotifications: async () => state.displayedIds.clear(),
  };

  return { state, nativeModule };
}
