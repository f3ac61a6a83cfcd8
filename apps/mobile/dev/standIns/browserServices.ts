import { VIBRATION_PATTERNS } from '@/services/haptics/vibrationPatterns';
import type { SqlDriver } from '@/services/repository/SqlDriver';
import { createSqlRepository } from '@/services/repository/sqlRepository';
import type { Services } from '@/services/Services';
import type { CachedSettings } from '@/services/settingsCache/SettingsCache';
import { createUrlShortcuts } from '@/services/shortcuts/createUrlShortcuts';

import { createWorkerSqliteDriver } from '../database/workerSqliteDriver';
import { deviceState } from '../deviceState';
import { browserAudio } from './browserAudio';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';
import { browserNotifications } from './browserNotifications';

const SETTINGS_KEY = 'linden.settings';
const { getState, setState } = deviceState;

function injectFaults(driver: SqlDriver): SqlDriver {
  const rejectCall = () => Promise.reject(new Error('Simulated storage failure.'));
  return {
    ...driver,
    query(statement) {
      const { failReads, failWrites } = getState();
      const shouldFail = failReads || (failWrites && statement.sql === 'COMMIT');
      return shouldFail ? rejectCall() : driver.query(statement);
    },
    batch: (statements) => (getState().failWrites ? rejectCall() : driver.batch(statements)),
  };
}

async function openPhoneUrl(url: string) {
  if (getState().removeDialer) throw new Error('Simulated device has no dialer.');
  setState({ lastOpenedUrl: url });
}

let wakeLock: Promise<WakeLockSentinel | null> | null = null;

export const browserShortcuts = createUrlShortcuts();

export const browserServices: Services = {
  repository: createSqlRepository(injectFaults(createWorkerSqliteDriver())),
  audio: browserAudio,
  files: browserFiles,
  shortcuts: browserShortcuts,
  DateTimePicker: BrowserDateTimePicker,
  clipboard: { copyText: (text) => void navigator.clipboard.writeText(text) },
  haptics: { playCue: (cue) => navigator.vibrate(VIBRATION_PATTERNS[cue].flat()) },
  keepAwake: {
    setEnabled(isEnabled) {
      void wakeLock?.then((sentinel) => sentinel?.release());
      wakeLock = isEnabled ? navigator.wakeLock.request().catch(() => null) : null;
    },
  },
  dialer: {
    canCall: async () => !getState().removeDialer,
    openDialer: (phone) => openPhoneUrl(`tel:${phone}`),
    openTextMessage: (phone, body) => openPhoneUrl(`sms:${phone}${body ? `?body=${body}` : ''}`),
  },
  deviceAuth: {
    isDeviceSecure: async () => !getState().removePasscode,
    authenticate: async () => window.confirm('Simulate a successful passcode check?'),
  },
  notifications: browserNotifications,
  systemAppearance: { setColorScheme: () => {} },
  settingsCache: {
    read: async () =>
      JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? 'null') as CachedSettings | null,
    write: async (settings) => localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)),
    clear: async () => localStorage.removeItem(SETTINGS_KEY),
  },
};
