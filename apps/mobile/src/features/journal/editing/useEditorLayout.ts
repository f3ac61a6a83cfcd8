import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { gaps, useAppTheme } from '@/theme';

import type { EntryForm } from './useEntryForm';

const PREFERRED_FIELD_HEIGHT = 240;
const FIELD_MARGIN = gaps[4];
/** Below these frame heights, a full safety banner would leave under three lines of text. */
const COMPACT_FRAME_HEIGHT = { normalText: 460, largeText: 700 };

/** Keeps the whole field between the header and Save while it is focused or shows an error. */
export function useEditorLayout({ store }: EntryForm) {
  const hasValidationError = useStore(store, (state) => state.showsErrors);
  const { isLargeText } = useAppTheme();
  const scrollRef = useRef<ScrollView>(null);
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [fieldBottom, setFieldBottom] = useState(0);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (!isFocused && !hasValidationError) return;
    const y = Math.max(0, fieldBottom + FIELD_MARGIN - viewportHeight);
    scrollRef.current?.scrollTo({ y, animated: false });
  }, [isFocused, hasValidationError, fieldBottom, viewportHeight]);

  return {
    isCompact: frameHeight < COMPACT_FRAME_HEIGHT[isLargeText ? 'largeText' : 'normalText'],
    pageProps: {
      scrollRef,
      onFrameLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        setFrameHeight(nativeEvent.layout.height),
      onViewportLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        setViewportHeight(nativeEvent.layout.height),
    },
    fieldProps: {
      minHeight: Math.min(PREFERRED_FIELD_HEIGHT, Math.max(0, viewportHeight - 2 * FIELD_MARGIN)),
      onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
        setFieldBottom(layout.y + layout.height),
      onFocusChange: setIsFocused,
    },
  };
}
