import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from 'react';
import {
  Keyboard,
  ScrollView,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';

import { useAppTheme } from '@/theme';

import { RevealContext } from './Reveal';
import { ScrollHint } from './ScrollHint';

/** Less than this below the viewport is only the content's padding. */
const MIN_HIDDEN_HEIGHT = 40;

/** The visible height of the enclosing scroll view. */
export const ViewportHeightContext = createContext(Infinity);

/** The scroll view that Reveal moves. With large text, it shows when there is more below. */
export function PageScrollView({
  ref,
  onLayout,
  onScroll,
  onContentSizeChange,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> | undefined }) {
  const controller = useContext(RevealContext);
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const { isLargeText } = useAppTheme();
  const metricsRef = useRef({ offset: 0, contentHeight: 0, height: Infinity });
  const [hasContentBelow, setHasContentBelow] = useState(false);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  useEffect(() => {
    if (!controller) return;
    controller.setScrollView(scrollRef.current);
    // iOS reports the final layout when the keyboard starts to rise, and until it has risen limits
    // the offset to what the taller view allows.
    const subscription = Keyboard.addListener('keyboardDidShow', controller.handleResize);
    return () => {
      subscription.remove();
      controller.setScrollView(null);
    };
  }, [controller]);

  // An effect, so that inputs have already taken their size from the new height.
  useEffect(() => controller?.handleResize(), [controller, viewportHeight]);

  function updateMetrics(changes: Partial<typeof metricsRef.current>) {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, contentHeight, height } = metricsRef.current;
    setHasContentBelow(contentHeight - offset - height > MIN_HIDDEN_HEIGHT);
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    updateMetrics({ offset: event.nativeEvent.contentOffset.y });
    onScroll?.(event);
  }

  function handleContentSizeChange(width: number, contentHeight: number) {
    updateMetrics({ contentHeight });
    onContentSizeChange?.(width, contentHeight);
  }

  function handleLayout(event: LayoutChangeEvent) {
    const { height } = event.nativeEvent.layout;
    if (height > 0) setViewportHeight(height);
    updateMetrics({ height });
    onLayout?.(event);
  }

  return (
    <ViewportHeightContext value={viewportHeight}>
      <ScrollView
        ref={scrollRef}
        // Lets a hardware keyboard scroll a page that has no controls.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
        onScroll={handleScroll}
        onContentSizeChange={handleContentSizeChange}
        scrollEventThrottle={16}
        {...scrollProps}
      />
      {isLargeText && hasContentBelow && <ScrollHint />}
    </ViewportHeightContext>
  );
}
