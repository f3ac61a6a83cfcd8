import { Glyph } from '@/components/icons/Glyph';
import { createStyleHook, gaps, layoutMetrics, radii, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { selected: 'check-circle', unselected: 'checkbox-blank-circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface OptionRowProps {
  label: string;
  role: keyof typeof ICONS;
  isSelected: boolean;
  onPress: () => void;
}

/** A full-width choice, for options that are too long for a ChoiceChip. */
export function OptionRow({ label, role, isSelected, onPress }: OptionRowProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Glyph
        name={ICONS[role][isSelected ? 'selected' : 'unselected']}
        color={isSelected ? colors.primaryText : colors.outline}
      />
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'primaryText' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, isLargeText }) => ({
  row: {
    minHeight: layoutMetrics.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: isLargeText ? gaps[8] : gaps[12],
    paddingHorizontal: isLargeText ? gaps[12] : gaps[16],
    paddingVertical: isLargeText ? gaps[4] : gaps[12],
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { flex: 1 },
}));
