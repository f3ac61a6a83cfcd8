export const AUTHORIZATION_STATUS = { notDetermined: -1, denied: 0, authorized: 1, provisional: 2 };

/** AlarmType.SET and AlarmType.SET_AND_ALLOW_WHILE_IDLE. */
const INEXACT_ALARM_TYPES = [0, 1];

/** Mirrors Notifee's native module in an app without the exact alarm permission. */
export function createNotifeeDouble(os: string) {
  const state = {
    authorizationStatus:
      os === 'ios' ? AUTHORIZATION_STATUS.notDetermined : AUTHORIZATION_STATUS.denied,
    promptResult: AUTHORIZATION_STATUS.authorized,
    isChannelBlocked: false,
    channelIds: new Set(),
    pending: new Map(),
    displayedIds: new Set(),
  };

  const getNotificationSettings = async () => ({ authorizationStatus: state.authorizationStatus });

  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    getNotificationSettings,
    requestPermission() {
      state.authorizationStatus = state.promptResult;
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
    cancelTriggerNotifications: async () => state.pending.clear(),
    cancelDisplayedNotifications: async () => state.displayedIds.clear(),
  };

  return { state, nativeModule };
}
