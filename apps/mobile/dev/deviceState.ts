import { createStore } from 'zustand';

import type { WeeklyNotification } from '@/services/notifications/NotificationScheduler';

/** The simulated device, which the stand-ins read and the developer panel edits. */
export const deviceState = createStore(() => ({
  isKeyboardOpen: false,
  denyNotifications: false,
  removeDialer: false,
  removePasscode: false,
  hideShareResult: false,
  failAudio: false,
  failWrites: false,
  failReads: new URLSearchParams(location.search).has('failReads'),
  pendingNotifications: [] as WeeklyNotification[],
  lastOpenedUrl: '',
}));
