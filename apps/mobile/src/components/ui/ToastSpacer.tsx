import { createContext, useContext, useEffect, type RefObject } from 'react';
import { View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { gaps, layoutMetrics } from '@/theme';

/** The height of all toasts on screen, or 0 when there are none. */
export const useToastHeight = create(() => 0);

export function useToastTop(): number {
  return useSafeAreaInsets().top + layoutMetrics.headerHeight;
}

/** Sets whether the page renders a ToastSpacer. */
export const ToastSpacerContext = createContext<(hasSpacer: boolean) => void>(() => {});

/** Moves the page's content below the toasts, and removes itself when they have gone. */
export function ToastSpacer() {
  const setHasSpacer = useContext(ToastSpacerContext);
  const toastHeight = useToastHeight();

  useEffect(() => {
    if (toastHeight === 0) setHasSpacer(false);
  }, [toastHeight, setHasSpacer]);

  return toastHeight > 0 && <View style={{ height: toastHeight + gaps[8] }} />;
}

/**
 * Requests a spacer while a toast shows and the input is focused, or is a form field beneath the
 * toast. Other pages stay still, because a shift could move a control from under her finger.
 */
export function useToastAvoidance(
  inputRef: RefObject<TextInput | null>,
  { isFocused, isFormField }: { isFocused: boolean; isFormField: boolean }
): void {
  const setHasSpacer = useContext(ToastSpacerContext);
  const toastTop = useToastTop();
  const toastHeight = useToastHeight();

  useEffect(() => {
    if (toastHeight === 0) return;
    if (isFocused) {
      setHasSpacer(true);
    } else if (isFormField) {
      inputRef.current?.measureInWindow((_x, top, _width, height) => {
        if (top < toastTop + toastHeight && top + height > toastTop) setHasSpacer(true);
      });
    }
  }, [inputRef, isFocused, isFormField, toastTop, toastHeight, setHasSpacer]);
}
