import { useRef, type ReactNode, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { useAppTheme } from '@/theme';

/** Visible on the smallest phone. What the children leave of it shows the preceding control. */
const MIN_VIEWPORT_HEIGHT = 340;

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

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const topOffset = Math.max(0, MIN_VIEWPORT_HEIGHT - layout.height);
    scrollRef.current?.scrollTo({ y: Math.max(0, layout.y - topOffset), animated: !reduceMotion });
  }

  return <View onLayout={handleLayout}>{children}</View>;
}
