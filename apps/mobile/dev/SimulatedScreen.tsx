import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { deviceState } from './deviceState';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const INSETS_ABOVE_KEYBOARD = { ...INSETS, bottom: 0 };

/** Gives the app the area that a phone's status bar, home bar and keyboard leave. */
export function SimulatedScreen({ children }: { children: ReactNode }) {
  const isKeyboardOpen = useStore(deviceState, (state) => state.isKeyboardOpen);
  return (
    <SafeAreaInsetsContext value={isKeyboardOpen ? INSETS_ABOVE_KEYBOARD : INSETS}>
      {children}
      <div id="status-bar" style={{ height: INSETS.top }} />
      {isKeyboardOpen ? (
        <div id="keyboard" />
      ) : (
        <div id="home-bar" style={{ height: INSETS.bottom }} />
      )}
    </SafeAreaInsetsContext>
  );
}
