import { useContext, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useAccessMode } from '@/hooks';
import { createStyleHook, radii, layoutMetrics, gaps, useAppTheme } from '@/theme';

import { useScaledFont } from './AppText';
import { ViewportHeightContext } from './reveal/PageScrollView';
import { useRevealTarget } from './reveal/Reveal';
import { useToastAvoidance } from './ToastSpacer';
import { useFieldPhraseCheck } from './useFieldPhraseCheck';

const MULTILINE_MIN_HEIGHT = 124;

/** A multiline input never outgrows the viewport. It scrolls its own text, following the cursor. */
function useMultilineHeight(style: TextInputProps['style']) {
  const viewportHeight = useContext(ViewportHeightContext);
  const { minHeight } = StyleSheet.flatten([style]);
  const preferredHeight = typeof minHeight === 'number' ? minHeight : MULTILINE_MIN_HEIGHT;
  if (viewportHeight === Infinity) return { minHeight: preferredHeight };

  const maxHeight = Math.max(layoutMetrics.controlHeight, viewportHeight - gaps[8]);
  return { minHeight: Math.min(preferredHeight, maxHeight), maxHeight };
}

interface BaseTextInputProps extends Omit<TextInputProps, 'editable'> {
  accessibilityLabel: string;
  value: string;
  onChangeText: (text: string) => void;
}

/**
 * The styled input alone. It runs the phrase check and stays in view while focused. Prefer
 * TextField, which adds a label, a length limit and an error.
 */
export function BaseTextInput({
  accessibilityLabel,
  readOnly = false,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: BaseTextInputProps) {
  const styles = useStyles();
  const isHidden = useAccessMode() === 'hidden';
  const { colors, isDark } = useAppTheme();
  const { fontStyle, maxFontSizeMultiplier } = useScaledFont('prose');
  // iOS misplaces the text of a single-line input that has a lineHeight.
  const { lineHeight, ...singleLineFont } = fontStyle;
  const multilineHeight = useMultilineHeight(style);
  const checkTypedText = useFieldPhraseCheck(inputProps.value);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useRevealTarget(inputRef, 'input', isFocused, inputProps.value);
  useToastAvoidance(inputRef, { isFocused, isFormField: inputProps.enterKeyHint !== 'search' });

  return (
    <TextInput
      ref={inputRef}
      aria-label={accessibilityLabel}
      autoComplete="off"
      // On a phone, readOnly overrides editable, so only one of the two is ever passed.
      readOnly={readOnly || isHidden}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      placeholderTextColor={colors.textMuted}
      onChangeText={(text) => {
        checkTypedText(text);
        onChangeText(text);
      }}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        singleLineFont,
        inputProps.multiline && [styles.multiline, { lineHeight }],
        style,
        inputProps.multiline && multilineHeight,
      ]}
      {...inputProps}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    minHeight: layoutMetrics.controlHeight,
    paddingHorizontal: gaps[16],
    paddingVertical: gaps[12],
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.field,
    color: colors.text,
  },
  multiline: { textAlignVertical: 'top' },
}));
