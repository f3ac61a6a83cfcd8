import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { getLastPressedControl, moveScreenReaderFocus } from './focusHistory';

// VoiceOver drops a focus request made while a modal is being presented or dismissed.
const FOCUS_DELAY_MS = 350;

/** Takes the screen reader's focus on mount, and returns it to the opening control on unmount. */
export function ModalTitle({ title }: { title: string }) {
  const titleRef = useRef<View>(null);

  useEffect(() => {
    const openingControl = getLastPressedControl();
    const timeout = setTimeout(() => moveScreenReaderFocus(titleRef.current), FOCUS_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      setTimeout(() => moveScreenReaderFocus(openingControl.current), FOCUS_DELAY_MS);
    };
  }, []);

  return (
    <View ref={titleRef} accessible role="heading" style={styles.title}>
      <AppText variant="heading">{title}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
