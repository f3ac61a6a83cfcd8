import { AppState, Platform, Settings } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';

import type { LockState, ShareResult } from './FileService';

/** The app accepts shared backups, so it would appear in its own Android share sheet. */
const ANDROID_APPLICATION_ID = 'app.linden.mobile';

// iOS never presents the share sheet while a confirmation dialog is still being dismissed.
const DIALOG_DISMISSAL_MS = 150;

let currentLockState: LockState = 'disabled';

export function setLockState(lockState: LockState): void {
  currentLockState = lockState;
}

function waitUntilActive(): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();

  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/** Resolves once the user is back, with whether the system reported a share. */
export async function openShareSheet(content: ShareOptions): Promise<boolean> {
  await new Promise<void>((resolve) => setTimeout(resolve, DIALOG_DISMISSAL_MS));
  if (currentLockState === 'locked') throw new Error('Cannot open the share sheet while locked.');
  // SceneDelegate reads this, to dismiss the share sheet when the app enters the background.
  if (Platform.OS === 'ios') Settings.set({ isLockEnabled: currentLockState !== 'disabled' });

  const { success } = await Share.open({
    ...content,
    excludedActivityTypes: Platform.OS === 'android' ? [ANDROID_APPLICATION_ID] : [],
    failOnCancel: false,
  });
  // Android can resolve while the target is still in the foreground.
  if (Platform.OS === 'android') await waitUntilActive();
  return success;
}

export function getShareResult(isReportedAsShared: boolean): ShareResult {
  if (Platform.OS === 'android') return 'unknown';
  return isReportedAsShared ? 'shared' : 'cancelled';
}

export async function shareText(message: string): Promise<ShareResult> {
  return getShareResult(await openShareSheet({ message }));
}
