import type { NotificationScheduler } from '@/services/notifications/NotificationScheduler';

import { deviceState } from '../deviceState';

/** Stored, because a phone remembers its permission across launches. */
const WAS_ASKED_KEY = 'linden.wasAskedForNotifications';
const { getState, setState } = deviceState;

async function hasPermission() {
  return localStorage.getItem(WAS_ASKED_KEY) === 'true' && !getState().denyNotifications;
}

export function setPermissionAsked(wasAsked: boolean): void {
  localStorage.setItem(WAS_ASKED_KEY, String(wasAsked));
}

export const browserNotifications: NotificationScheduler = {
  hasPermission,
  requestPermission() {
    setPermissionAsked(true);
    return hasPermission();
  },
  openSystemSettings: async () => location.assign('#panel'),
  async scheduleWeekly(notification) {
    const others = getState().pendingNotifications.filter(({ id }) => id !== notification.id);
    setState({ pendingNotifications: [...others, notification] });
  },
  async cancelPending(keptIds = []) {
    const kept = getState().pendingNotifications.filter(({ id }) => keptIds.includes(id));
    setState({ pendingNotifications: kept });
  },
  dismissDisplayed: async () => {},
};
