import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from 'react';
import { Keyboard, ScrollView, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';

import { RevealContext } from './Reveal';

/** The visible height of the enclosing scroll view. */
export const ViewportHeightContext = createContext(Infinity);

/** The scroll view that Reveal moves. */
export function PageScrollView({
  ref,
  onLayout,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> | undefined }) {
  const controller = useContext(RevealContext);
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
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

  function handleLayout(event: LayoutChangeEvent) {
    const { height } = event.nativeEvent.layout;
    if (height > 0) setViewportHeight(height);
    onLayout?.(event);
  }

  return (
    <ViewportHeightContext value={viewportHeight}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
        {...scrollProps}
      />
    </ViewportHeightContext>
  );
}
