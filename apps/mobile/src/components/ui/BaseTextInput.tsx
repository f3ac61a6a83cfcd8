import { TextInput, type TextInputProps } from 'react-native';

import { useAccessMode } from '@/hooks';
import { createStyleHook, radii, layoutMetrics, gaps, useAppTheme } from '@/theme';

import { useScaledFont } from './AppText';

interface BaseTextInputProps extends TextInputProps {
  accessibilityLabel: string;
}

/** The styled input alone. Prefer TextField, which adds a label, a length limit and the phrase check. */
export function BaseTextInput({ accessibilityLabel, style, ...inputProps }: BaseTextInputProps) {
  const styles = useStyles();
  const isHidden = useAccessMode() === 'hidden';
  const { colors, isDark } = useAppTheme();
  const { fontStyle, maxFontSizeMultiplier } = useScaledFont('prose');
  // iOS misplaces the text of a single-line input that has a lineHeight.
  const { lineHeight, ...singleLineFont } = fontStyle;
  return (
    <TextInput
      aria-label={accessibilityLabel}
      autoComplete="off"
      editable={!isHidden}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      placeholderTextColor={colors.textMuted}
      style={[
        styles.input,
        singleLineFont,
        inputProps.multiline && [styles.multiline, { lineHeight }],
        style,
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
  multiline: { minHeight: 124, textAlignVertical: 'top' },
}));
