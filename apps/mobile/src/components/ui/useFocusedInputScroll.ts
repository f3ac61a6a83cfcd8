import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

// KeyboardAvoidingView resizes the viewport in response to the same event on Android.
const RESIZE_DELAY_MS = 100;

/** Scrolls the focused input into view when the keyboard opens. Returns the onScroll handler. */
export function useFocusedInputScroll(scrollRef: RefObject<ScrollView | null>) {
  const navigation = useNavigation();
  const scrollOffset = useRef(0);

  useEffect(() => {
    function scrollToFocusedInput() {
      if (!navigation.isFocused()) return;
      const input = TextInput.State.currentlyFocusedInput() as TextInput | null;
      scrollRef.current
        ?.getNativeScrollRef()
        ?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
          input?.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
            const hiddenHeight =
              inputTop + Math.min(inputHeight, viewportHeight) - (viewportTop + viewportHeight);
            if (hiddenHeight > 0)
              scrollRef.current?.scrollTo({
                y: scrollOffset.current + hiddenHeight,
                animated: false,
              });
          });
        });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      setTimeout(scrollToFocusedInput, RESIZE_DELAY_MS);
    });
    return () => subscription.remove();
  }, [navigation, scrollRef]);

  return ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    scrollOffset.current = nativeEvent.contentOffset.y;
  };
}
