import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { palettes } from '@/theme/palettes';

import type { DateTimePickerProps } from './DateTimePicker';

/** Uses the imperative API: the library's component reopens whenever a callback prop changes. */
function AndroidDialogPicker({ mode, value, onChange, onClose }: DateTimePickerProps) {
  const [initialValue] = useState(value);
  const reportResult = useEffectEvent((selectedValue: Date | null) => {
    if (selectedValue) onChange(selectedValue);
    onClose();
  });

  useEffect(() => {
    let isOpen = true;

    function handleClose(selectedValue: Date | null) {
      if (!isOpen) return;
      isOpen = false;
      reportResult(selectedValue);
    }

    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange: (_event, selectedValue) => handleClose(selectedValue),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });

    return () => {
      if (!isOpen) return;
      isOpen = false;
      // Rejects only when the activity, and with it the dialog, is already gone.
      DateTimePickerAndroid.dismiss(mode).catch(() => false);
    };
  }, [mode, initialValue]);

  return null;
}

function IosInlinePicker({
  mode,
  value,
  accessibilityLabel,
  isDark,
  onChange,
}: DateTimePickerProps) {
  const themeVariant = isDark ? 'dark' : 'light';
  return (
    <SystemDateTimePicker
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      // The library fixes the width to fit its content, which is wider than a small screen.
      style={{ maxWidth: '100%', alignSelf: 'center' }}
      themeVariant={themeVariant}
      accentColor={palettes[themeVariant].colors.primary}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
    />
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDialogPicker {...props} />
  ) : (
    <IosInlinePicker {...props} />
  );
}
