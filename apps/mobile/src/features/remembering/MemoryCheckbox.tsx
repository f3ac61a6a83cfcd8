import { formatLocalDate } from '@linden/shared';

import { Glyph } from '@/components/icons/Glyph';
import { AppText, Column, Touchable } from '@/components/ui';
import type { JournalEntrySummary } from '@/services/repository/Repository';
import { createStyleHook, gaps, radii, useAppTheme } from '@/theme';

interface MemoryCheckboxProps {
  memory: JournalEntrySummary;
  isChecked: boolean;
  onPress: () => void;
}

export function MemoryCheckbox({ memory, isChecked, onPress }: MemoryCheckboxProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const caption = memory.prompt ?? formatLocalDate(memory.localDate);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={`${memory.firstLine}, ${caption}`}
      onPress={onPress}
      style={[styles.row, isChecked && styles.checked]}
    >
      <Glyph
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? colors.primary : colors.outline}
        size={28}
      />
      <Column gap={4} style={styles.text}>
        <AppText numberOfLines={3}>{memory.firstLine}</AppText>
        <AppText variant="footnote" color="textMuted" numberOfLines={2}>
          {caption}
        </AppText>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: gaps[12],
    padding: gaps[16],
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary },
  text: { flex: 1 },
}));
