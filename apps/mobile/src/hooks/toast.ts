import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10_000;
const PLAIN_MESSAGE_ID = 'message';

export const SAVE_FAILED_MESSAGE = 'That could not be saved. Please try again.';
export const DELETE_FAILED_MESSAGE = 'That could not be deleted. Please try again.';

interface ToastAction {
  /** A later toast with the same id replaces this one. Defaults to the message. */
  id?: string;
  label: string;
  onPress: () => void;
}

export interface ActiveToast {
  id: string;
  message: string;
  action: ToastAction | undefined;
  timeout: ReturnType<typeof setTimeout>;
}

/** The toasts on screen, oldest first. */
export const useActiveToasts = create<ActiveToast[]>(() => []);

export function dismissToast(id: string): void {
  const toasts = useActiveToasts.getState();
  const dismissedToast = toasts.find((toast) => toast.id === id);
  if (!dismissedToast) return;
  clearTimeout(dismissedToast.timeout);
  const remainingToasts = toasts.filter((toast) => toast !== dismissedToast);
  useActiveToasts.setState(remainingToasts, true);
}

export function dismissAllToasts(): void {
  for (const { id } of useActiveToasts.getState()) dismissToast(id);
}

/** A plain message replaces the previous one. A toast with an action stays for its full duration. */
export function presentToast(message: string, action?: ToastAction): void {
  const id = action ? (action.id ?? message) : PLAIN_MESSAGE_ID;
  dismissToast(id);
  const durationMs = action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
  const timeout = setTimeout(() => dismissToast(id), durationMs);
  useActiveToasts.setState((toasts) => [...toasts, { id, message, action, timeout }], true);
  AccessibilityInfo.announceForAccessibility(message);
}

/** A rejection handler for writes that may overlap, such as toggles. Otherwise use useAsyncAction. */
export function presentSaveFailure(): void {
  presentToast(SAVE_FAILED_MESSAGE);
}

/** A session is saved without a Save button, so its failure carries the retry. */
export function presentSessionRetry(retrySave: () => void): void {
  presentToast('This practice could not be saved.', { label: 'Try again', onPress: retrySave });
}
