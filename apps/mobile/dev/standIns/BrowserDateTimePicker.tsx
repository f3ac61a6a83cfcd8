import { parseLocalDate, parseLocalTime, toLocalDate, toLocalTime } from '@linden/shared';

import type { DateTimePickerProps } from '@/services/dateTimePicker/DateTimePicker';

const CODECS = {
  date: { format: toLocalDate, parse: parseLocalDate },
  time: { format: toLocalTime, parse: parseLocalTime },
};

export function BrowserDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  isDark,
  onChange,
}: DateTimePickerProps) {
  const { format, parse } = CODECS[mode];
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={format(value)}
      required
      {...(mode === 'date' && { min: '1900-01-01', max: '2100-12-31' })}
      onChange={({ target }) => target.validity.valid && onChange(parse(target.value))}
      style={{
        minHeight: 52,
        padding: '0 12px',
        fontSize: 18,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
