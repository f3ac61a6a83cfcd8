import type { AudioService } from './audio/AudioService';
import type { Clipboard } from './clipboard/Clipboard';
import type { DateTimePicker } from './dateTimePicker/DateTimePicker';
import type { DeviceAuth } from './deviceAuth/DeviceAuth';
import type { Dialer } from './dialer/Dialer';
import type { FileService } from './files/FileService';
import type { Haptics } from './haptics/Haptics';
import type { KeepAwake } from './keepAwake/KeepAwake';
import type { NotificationScheduler } from './notifications/NotificationScheduler';
import type { Repository } from './repository/Repository';
import type { SettingsCache } from './settingsCache/SettingsCache';
import type { SystemAppearance } from './systemAppearance/SystemAppearance';
import type { Shortcuts } from './shortcuts/Shortcuts';

/** Everything the app needs from its platform. The entry point supplies the implementations. */
export interface Services {
  audio: AudioService;
  clipboard: Clipboard;
  DateTimePicker: DateTimePicker;
  deviceAuth: DeviceAuth;
  dialer: Dialer;
  files: FileService;
  haptics: Haptics;
  keepAwake: KeepAwake;
  notifications: NotificationScheduler;
  repository: Repository;
  settingsCache: SettingsCache;
  systemAppearance: SystemAppearance;
  shortcuts: Shortcuts;
}
