import { useRef, type ReactNode, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { useAppTheme } from '@/theme';

/** Keeps the control that precedes the children partly visible. */
const TOP_OFFSET = 180;

export type ScrollRef = RefObject<ScrollView | null>;

/** Scrolls to its children on mount. Must be a direct child of the scroll view's content. */
export function ScrollIntoView({
  scrollRef,
  children,
}: {
  scrollRef: ScrollRef;
  children: ReactNode;
}) {
  const { reduceMotion } = useAppTheme();
  const hasScrolled = useRef(false);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const y = Math.max(0, nativeEvent.layout.y - TOP_OFFSET);
    scrollRef.current?.scrollTo({ y, animated: !reduceMotion });
  }

  return <View onLayout={handleLayout}>{children}</View>;
}
