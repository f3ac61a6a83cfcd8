import { AppState, DeviceEventEmitter, Platform } from 'react-native';

/** How long a system dialog can cover the app before that counts as leaving it. */
const DIALOG_TIMEOUT_MS = 60_000;
/** How long the app can take to become active after the passcode prompt has closed. */
const RETURN_TIMEOUT_MS = 5000;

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

/** An unlock can end in the background, after the events of leaving have passed. */
function subscribeToLateReturn(listener: () => void): () => void {
  if (AppState.currentState !== 'background') return () => {};
  const startMs = Date.now();
  const subscription = AppState.addEventListener('change', () => {
    subscription.remove();
    if (Math.abs(Date.now() - startMs) > RETURN_TIMEOUT_MS) listener();
  });
  return () => subscription.remove();
}

/** Calls listener when the user leaves the app. Returns a function that unsubscribes. */
export function subscribeToAppExit(listener: () => void): () => void {
  const subscribe = Platform.OS === 'android' ? subscribeToActivityStop : subscribeToBackground;
  const unsubscribers = [subscribe(listener), subscribeToLateReturn(listener)];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
