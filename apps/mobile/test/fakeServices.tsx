import { View } from 'react-native';

import { createUrlShortcuts } from '@/services/shortcuts/createUrlShortcuts';

import { createFakeAudio } from './fakeAudio';
import { createMemoryRepository } from './repository/memoryRepository';

function createFakeNotifications() {
  const notifications = {
    isPermitted: true,
    pending: new Map(),
    requestPermission: async () => notifications.isPermitted,
    hasPermission: async () => notifications.isPermitted,
    openSystemSettings: jest.fn(async () => {}),
    scheduleWeekly: async (notification) =>
      void notifications.pending.set(notification.id, notification),
    async cancelPending(keptIds = []) {
      for (const id of notifications.pending.keys()) {
        if (!keptIds.includes(id)) notifications.pending.delete(id);
      }
    },
    dismissDisplayed: jest.fn(async () => {}),
  };
  return notifications;
}

function createFakeFiles() {
  const listeners = new Set();
  return {
    shareFile: jest.fn(async () => 'shared'),
    shareText: jest.fn(async () => 'shared'),
    setLockState: jest.fn(),
    deleteSharedFiles: jest.fn(async () => {}),
    subscribeToIncomingFiles(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitIncomingFile: (file) => listeners.forEach((listener) => listener(file)),
  };
}

function createFakeSettingsCache() {
  let storedSettings = null;
  return {
    read: async () => storedSettings,
    async write(settings) {
      storedSettings = settings;
    },
    async clear() {
      storedSettings = null;
    },
  };
}

/** Pick a value with fireEvent(screen.getByLabelText('Choose a date'), 'change', date). */
function FakeDateTimePicker({ accessibilityLabel, onChange }) {
  return <View accessibilityLabel={accessibilityLabel} onChange={onChange} />;
}

export function createFakeServices() {
  return {
    repository: createMemoryRepository(),
    audio: createFakeAudio(),
    notifications: createFakeNotifications(),
    files: createFakeFiles(),
    settingsCache: createFakeSettingsCache(),
    shortcuts: createUrlShortcuts(),
    DateTimePicker: FakeDateTimePicker,
    clipboard: { copyText: jest.fn() },
    haptics: { playCue: jest.fn() },
    systemAppearance: { setColorScheme: jest.fn() },
    keepAwake: { setEnabled: jest.fn() },
    dialer: {
      canCall: jest.fn(async () => true),
      openDialer: jest.fn(async () => {}),
      openTextMessage: jest.fn(async () => {}),
    },
    deviceAuth: {
      isDeviceSecure: jest.fn(async () => true),
      authenticate: jest.fn(async () => true),
    },
  };
}
