import { createContext, useContext, useRef, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useAccessMode } from '@/hooks';
import { createStyleHook, layoutMetrics } from '@/theme';

import { setLastPressedControl } from './focusHistory';
import { useDoubleTapFilter } from './useDoubleTapFilter';

/** Called after every press of a control inside the provider. */
export const PressListenerContext = createContext(() => {});

interface TouchableProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-selected' | 'aria-expanded' | 'disabled'
> {
  accessibilityLabel: string;
  onPress: () => void;
  /** Answers even the second tap of a double tap. Never set it on a control that changes a record. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a required label, a 48-point target and press feedback. */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  onPress,
  isRepeatable = false,
  style,
  ...pressableProps
}: TouchableProps) {
  const styles = useStyles();
  // A hardware keyboard can still reach a control behind the lock screen.
  const isHidden = useAccessMode() === 'hidden';
  const notifyPress = useContext(PressListenerContext);
  const acceptPress = useDoubleTapFilter(accessibilityLabel, isRepeatable);
  const controlRef = useRef<View>(null);

  function handlePress(event: Partial<GestureResponderEvent> = {}) {
    if (isHidden || !acceptPress(event)) return;
    setLastPressedControl(controlRef);
    onPress();
    notifyPress();
  }

  return (
    <Pressable
      ref={controlRef}
      role={role}
      aria-label={accessibilityLabel}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyleHook(({ reduceMotion }) => ({
  target: { minWidth: layoutMetrics.touchTarget, minHeight: layoutMetrics.touchTarget },
  pressed: { opacity: 0.8, transform: [{ scale: reduceMotion ? 1 : 0.98 }] },
  disabled: { opacity: 0.45 },
}));
