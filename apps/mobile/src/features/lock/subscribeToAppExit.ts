import { AppState, DeviceEventEmitter, Platform } from 'react-native';

/** How long a system dialog can cover the app before that counts as leaving it. */
const DIALOG_TIMEOUT_MS = 60_000;

function subscribeToBackground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') listener();
  });
  return () => subscription.remove();
}

/** Android also reports 'background' under its permission dialog and its share sheet. */
function subscribeToActivityStop(listener: () => void): () => void {
  let pausedAtMs: number | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  const stopSubscription = DeviceEventEmitter.addListener('activityStopped', listener);
  const stateSubscription = AppState.addEventListener('change', (appState) => {
    clearTimeout(timeout);
    if (appState === 'background') {
      pausedAtMs = Date.now();
      timeout = setTimeout(listener, DIALOG_TIMEOUT_MS);
      return;
    }
    // React Native suspends timers while the activity is paused, unless a headless task runs.
    if (pausedAtMs !== null && Date.now() - pausedAtMs >= DIALOG_TIMEOUT_MS) listener();
    pausedAtMs = null;
  });

  return () => {
    clearTimeout(timeout);
    stopSubscription.remove();
    stateSubscription.remove();
  };
}

/** Calls listener when the user leaves the app. Returns a function that unsubscribes. */
export function subscribeToAppExit(listener: () => void): () => void {
  return Platform.OS === 'android'
    ? subscribeToActivityStop(listener)
    : subscribeToBackground(listener);
}
