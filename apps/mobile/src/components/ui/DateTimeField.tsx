import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { useIsScreenVisible } from '@/hooks';
import { useServices } from '@/store';
import { createStyleHook, radii, layoutMetrics, gaps, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { Reveal } from './reveal/Reveal';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface DateTimeFieldProps {
  label: string;
  mode: 'date' | 'time';
  /** Where the picker opens. */
  value: Date;
  /** The formatted value, or an invitation to choose one. */
  valueText: string;
  onChange: (value: Date) => void;
}

export function DateTimeField({ label, mode, value, valueText, onChange }: DateTimeFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useAppTheme();
  const { DateTimePicker } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Column gap={8}>
      <AppText variant="bodyStrong">{label}</AppText>
      <Touchable
        accessibilityLabel={`${label}, ${valueText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={styles.field}
      >
        <Glyph
          name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
          color={colors.primaryText}
        />
        <AppText variant="prose" style={styles.value}>
          {valueText}
        </AppText>
        <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} color={colors.outline} />
      </Touchable>
      {isOpen && isScreenVisible && (
        <Reveal>
          <DateTimePicker
            mode={mode}
            value={value}
            accessibilityLabel={`Choose a ${mode}`}
            isDark={isDark}
            onChange={onChange}
            onClose={() => setIsOpen(false)}
          />
        </Reveal>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    minHeight: layoutMetrics.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps[8],
    padding: gaps[12],
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  value: { flex: 1 },
}));
