import { useEffect } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { soundAudioService } from '@/services/audio/soundAudioService';
import { nativeClipboard } from '@/services/clipboard/nativeClipboard';
import { NativeDateTimePicker } from '@/services/dateTimePicker/NativeDateTimePicker';
import { biometricsDeviceAuth } from '@/services/deviceAuth/biometricsDeviceAuth';
import { linkingDialer } from '@/services/dialer/linkingDialer';
import { createNativeFileService } from '@/services/files/createNativeFileService';
import { nativeHaptics } from '@/services/haptics/nativeHaptics';
import { nativeKeepAwake } from '@/services/keepAwake/nativeKeepAwake';
import { listenForUrls } from '@/services/links/listenForUrls';
import { notifeeNotificationScheduler } from '@/services/notifications/notifeeNotificationScheduler';
import { registerReminderRenewal } from '@/services/notifications/registerReminderRenewal';
import { createNitroSqliteDriver } from '@/services/repository/nitroSqliteDriver';
import { createSqlRepository } from '@/services/repository/sqlRepository';
import { asyncStorageSettingsCache } from '@/services/settingsCache/asyncStorageSettingsCache';
import { nativeSystemAppearance } from '@/services/systemAppearance/nativeSystemAppearance';
import { createUrlShortcuts } from '@/services/shortcuts/createUrlShortcuts';

import { name as appName } from './app.json';

const services = {
  audio: soundAudioService,
  clipboard: nativeClipboard,
  DateTimePicker: NativeDateTimePicker,
  deviceAuth: biometricsDeviceAuth,
  dialer: linkingDialer,
  files: createNativeFileService(),
  haptics: nativeHaptics,
  keepAwake: nativeKeepAwake,
  notifications: notifeeNotificationScheduler,
  repository: createSqlRepository(createNitroSqliteDriver()),
  settingsCache: asyncStorageSettingsCache,
  systemAppearance: nativeSystemAppearance,
  shortcuts: createUrlShortcuts(),
};

// Opens while the first view is being set up. App repeats the call, and reports a failure.
void Promise.allSettled([services.repository.open()]);

const urlListener = listenForUrls((url) => {
  services.files.receiveUrl(url);
  services.shortcuts.receiveUrl(url);
});

function Root({ launchUrl }) {
  useEffect(() => {
    urlListener.handleMount(launchUrl).then(services.files.deleteStaleFiles);
    return urlListener.handleUnmount;
  }, [launchUrl]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

// Outside any component: Android delivers a reminder to a runtime that has no root view.
registerReminderRenewal(services);
AppRegistry.registerComponent(appName, () => Root);
