import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { createStyleHook, radii, gaps, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  accessibilityLabel?: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ChoiceChip({
  label,
  accessibilityLabel = label,
  role,
  isSelected,
  onPress,
  style,
}: ChoiceChipProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {isSelected && <Glyph name="check-bold" color={colors.primaryText} size={CHECK_SIZE} />}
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

interface ChoiceGroupProps {
  label: string;
  role: 'radiogroup' | 'group';
  children: ReactNode;
}

export function ChoiceGroup({ label, role, children }: ChoiceGroupProps) {
  return (
    <Column gap={8}>
      <AppText variant="bodyStrong">{label}</AppText>
      <Row wraps gap={8} role={role} aria-label={label}>
        {children}
      </Row>
    </Column>
  );
}

const CHECK_SIZE = 16;
const CHIP_PADDING = 18;

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps[4],
    paddingHorizontal: CHIP_PADDING,
    paddingVertical: gaps[8],
    borderRadius: radii.hero,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: {
    // The check mark replaces padding, so that selecting a chip never reflows its row.
    paddingHorizontal: CHIP_PADDING - (CHECK_SIZE + gaps[4]) / 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  label: { flexShrink: 1, minWidth: 0 },
}));
