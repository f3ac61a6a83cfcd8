import type { RefObject } from 'react';
import { AccessibilityInfo, Platform, type View } from 'react-native';

let lastPressedControl: RefObject<View | null> = { current: null };

export function setLastPressedControl(control: RefObject<View | null>): void {
  lastPressedControl = control;
}

export function getLastPressedControl(): RefObject<View | null> {
  return lastPressedControl;
}

/** Moves the VoiceOver cursor. TalkBack follows a modal's own window without help. */
export function moveScreenReaderFocus(target: View | null): void {
  if (Platform.OS === 'ios' && target) AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
}
