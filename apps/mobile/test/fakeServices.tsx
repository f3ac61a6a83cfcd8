import { getRecordingTiming } from '@linden/shared';
import { View } from 'react-native';

import { createMemoryRepository } from './repository/memoryRepository';

/** Plays against the clock, so fake timers advance it. */
function createFakeTrack(audioAsset) {
  const { durationSec } = getRecordingTiming(audioAsset);
  let offsetSec = 0;
  let startedAtMs = null;

  const getPositionSec = () =>
    Math.min(
      durationSec,
      offsetSec + (startedAtMs === null ? 0 : (Date.now() - startedAtMs) / 1000)
    );
  const isPlaying = () => startedAtMs !== null && getPositionSec() < durationSec;

  function stopPlayback() {
    offsetSec = getPositionSec();
    startedAtMs = null;
  }

  return {
    audioAsset,
    play: jest.fn((startSec) => {
      offsetSec = startSec;
      startedAtMs = Date.now();
    }),
    seek(positionSec) {
      offsetSec = positionSec;
      startedAtMs &&= Date.now();
    },
    getStatus: async () => ({ positionSec: getPositionSec(), isPlaying: isPlaying() }),
    release: jest.fn(stopPlayback),
    isPlaying,
    /** Simulates an incoming call. */
    interrupt: stopPlayback,
  };
}

function createFakeAudio() {
  const tracks = [];
  return {
    tracks,
    loadTrack: jest.fn(async (audioAsset) => {
      tracks.push(createFakeTrack(audioAsset));
      return tracks.at(-1);
    }),
  };
}

function createFakeNotifications() {
  const notifications = {
    isPermitted: true,
    pending: new Map(),
    requestPermission: async () => notifications.isPermitted,
    hasPermission: async () => notifications.isPermitted,
    openSystemSettings: jest.fn(async () => {}),
    scheduleWeekly: async (notification) =>
      void notifications.pending.set(notification.id, notification),
    cancelPending: async () => notifications.pending.clear(),
    dismissDisplayed: jest.fn(async () => {}),
  };
  return notifications;
}

function createFakeFiles() {
  const listeners = new Set();
  return {
    shareFile: jest.fn(async () => {}),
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
    DateTimePicker: FakeDateTimePicker,
    clipboard: { copyText: jest.fn() },
    haptics: { playCue: jest.fn() },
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
