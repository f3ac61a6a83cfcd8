import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10_000;

export const SAVE_FAILED_MESSAGE = 'That could not be saved. Please try again.';
export const DELETE_FAILED_MESSAGE = 'That could not be deleted. Please try again.';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function presentToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'info',
    text1: message,
    props: { action },
    visibilityTime: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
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
