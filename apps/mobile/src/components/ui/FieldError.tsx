import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks';
import { gaps } from '@/theme';

import { AppText } from './AppText';
import { useIsPageCramped } from './useIsPageCramped';
import { useRevealTarget } from './reveal/Reveal';

/** Lets a two-sentence error fit above the keyboard of a small phone. */
const CRAMPED_MAX_SCALE = 1.25;

interface FieldErrorProps {
  message: string | null;
  /** A button that resolves the error. It is kept in view with the message. */
  children?: ReactNode;
}

export function FieldError({ message, children }: FieldErrorProps) {
  const viewRef = useRef<View>(null);
  const isCramped = useIsPageCramped();
  useAnnouncement(message);
  useRevealTarget(viewRef, 'error', message !== null, message);
  if (message === null) return null;

  return (
    <View ref={viewRef} collapsable={false} testID="field-error" style={styles.container}>
      <AppText
        variant="bodyStrong"
        color="errorText"
        {...(isCramped && { maxScale: CRAMPED_MAX_SCALE })}
      >
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: gaps[4] } });
