import { formatCount } from '@linden/shared';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import { createStyleHook } from '@/theme';

import { AppText } from './AppText';
import { BaseTextInput } from './BaseTextInput';
import { FieldError } from './FieldError';
import { Column } from './Stack';

const COUNTER_THRESHOLD = 0.8;

interface TextFieldProps extends Omit<TextInputProps, 'accessibilityLabel' | 'editable'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** A change that would exceed it is refused whole, because the native prop truncates pastes. */
  maxLength: number;
  onLimitExceeded?: (refusedText: string) => void;
  hint?: string;
  error?: string | null;
}

export function TextField({
  label,
  value,
  onChangeText,
  maxLength,
  onLimitExceeded,
  hint,
  error = null,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [valueAtRefusal, setValueAtRefusal] = useState<string | null>(null);
  const limitText = formatCount(maxLength);
  const message =
    valueAtRefusal === value
      ? `That would not fit, so it was not added. There is room for ${limitText} characters.`
      : error;

  function handleChangeText(text: string) {
    if (text.length > maxLength) {
      setValueAtRefusal(value);
      onLimitExceeded?.(text);
    } else {
      setValueAtRefusal(null);
      onChangeText(text);
    }
  }

  return (
    <Column gap={8}>
      <AppText variant="bodyStrong">{label}</AppText>
      {hint !== undefined && (
        <AppText variant="footnote" color="textMuted">
          {hint}
        </AppText>
      )}
      <BaseTextInput
        accessibilityLabel={label}
        value={value}
        onChangeText={handleChangeText}
        style={[message !== null && styles.invalid, style]}
        {...inputProps}
      />
      {value.length >= maxLength * COUNTER_THRESHOLD && (
        <AppText variant="footnote" color="textMuted" style={styles.counter}>
          {`${formatCount(value.length)} of ${limitText} characters`}
        </AppText>
      )}
      <FieldError message={message} />
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  invalid: { borderColor: colors.errorText },
  counter: { textAlign: 'right' },
}));
