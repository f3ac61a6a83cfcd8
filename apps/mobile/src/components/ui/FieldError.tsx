import { useRef } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks';

import { AppText } from './AppText';
import { useIsPageCramped } from './useIsPageCramped';
import { useRevealTarget } from './reveal/Reveal';

/** Lets a two-sentence error fit above the keyboard of a small phone. */
const CRAMPED_MAX_SCALE = 1.25;

export function FieldError({ message }: { message: string | null }) {
  const viewRef = useRef<View>(null);
  const isCramped = useIsPageCramped();
  useAnnouncement(message);
  useRevealTarget(viewRef, 'error', message !== null, message);
  if (message === null) return null;

  return (
    <View ref={viewRef} collapsable={false} testID="field-error">
      <AppText
        variant="bodyStrong"
        color="errorText"
        {...(isCramped && { maxScale: CRAMPED_MAX_SCALE })}
      >
        {message}
      </AppText>
    </View>
  );
}
