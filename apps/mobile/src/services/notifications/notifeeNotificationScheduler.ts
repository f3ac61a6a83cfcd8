import notifee, {
  AlarmType,
  AuthorizationStatus,
  type NotificationSettings,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { palettes } from '@/theme/palettes';

import type { NotificationScheduler } from './NotificationScheduler';

const CHANNEL = { id: 'reminders', name: 'Reminders', sound: 'default', badge: false };

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

// Android's authorizationStatus ignores channels.
async function canDisplay(settings: NotificationSettings): Promise<boolean> {
  return isAuthorized(settings) && !(await notifee.isChannelBlocked(CHANNEL.id));
}

export const notifeeNotificationScheduler: NotificationScheduler = {
  async requestPermission() {
    return canDisplay(await notifee.requestPermission({ badge: false, carPlay: false }));
  },

  async hasPermission() {
    return canDisplay(await notifee.getNotificationSettings());
  },

  async openSystemSettings() {
    if (Platform.OS === 'ios') {
      // openNotificationSettings is a no-op on iOS.
      await Linking.openSettings();
      return;
    }
    const isOnlyChannelBlocked =
      isAuthorized(await notifee.getNotificationSettings()) &&
      (await notifee.isChannelBlocked(CHANNEL.id));
    await notifee.openNotificationSettings(isOnlyChannelBlocked ? CHANNEL.id : undefined);
  },

  async scheduleWeekly({ id, title, body, firstDeliveryMs }) {
    await notifee.createChannel(CHANNEL);
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        android: {
          channelId: CHANNEL.id,
          smallIcon: 'ic_notification',
          color: palettes.light.colors.primary,
          // Without a pressAction, a tap does not open the app.
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: firstDeliveryMs,
        repeatFrequency: RepeatFrequency.WEEKLY,
        // Exact alarms need a permission, and without it nothing is scheduled and nothing throws.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      }
    );
  },

  async cancelPending(keptIds = []) {
    // Always by id. Android resolves before it deletes, so cancelling all can remove later ones too.
    const pendingIds = await notifee.getTriggerNotificationIds();
    const staleIds = pendingIds.filter((id) => !keptIds.includes(id));
    if (staleIds.length > 0) await notifee.cancelTriggerNotifications(staleIds);
  },

  dismissDisplayed: () => notifee.cancelDisplayedNotifications(),
};
