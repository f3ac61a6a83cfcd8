import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAutoLock } from '@/features/lock';
import { AccessModeContext, useIsLocked } from '@/hooks';

import { RestrictedStack } from './RestrictedStack';

/** While locked, hides its children without unmounting them, so that unsaved text survives. */
export function LockGate({ children }: { children: ReactNode }) {
  const isLocked = useIsLocked();
  useAutoLock();

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={isLocked ? styles.hidden : styles.visible}
      >
        <AccessModeContext value={isLocked ? 'hidden' : 'full'}>{children}</AccessModeContext>
      </View>
      {isLocked && <RestrictedStack reason="locked" />}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  // display: 'none' would destroy the native views, and with them the navigation stack on iOS.
  hidden: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
});
