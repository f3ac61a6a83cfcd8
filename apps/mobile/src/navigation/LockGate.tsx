import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLocked } from '@/features/lock';
import { AccessModeContext } from '@/hooks';

import { RestrictedStack } from './RestrictedStack';

/** While locked, hides its children without unmounting them, so that unsaved text survives. */
export function LockGate({ children }: { children: ReactNode }) {
  const isLocked = useIsLocked();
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

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
