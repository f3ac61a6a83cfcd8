import { Glyph } from '@/components/icons/Glyph';
import { AppText, Column, Touchable } from '@/components/ui';
import { createStyleHook, radii, gaps, useAppTheme } from '@/theme';

import { MOOD_OPTIONS } from './moodOptions';
import { MoodPicture } from './MoodPicture';

interface MoodPickerProps {
  selectedMood: number | null;
  onChange: (mood: number) => void;
}

export function MoodPicker({ selectedMood, onChange }: MoodPickerProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();

  return (
    <Column gap={8} role="radiogroup" aria-label="Mood">
      {MOOD_OPTIONS.map(({ mood, label }) => {
        const isSelected = mood === selectedMood;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => onChange(mood)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <MoodPicture mood={mood} />
            <AppText
              variant="subheading"
              color={isSelected ? 'primaryText' : 'text'}
              style={styles.label}
            >
              {label}
            </AppText>
            <Glyph
              name={isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
              color={isSelected ? colors.primary : colors.outline}
              size={28}
            />
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps[12],
    padding: gaps[4],
    paddingRight: gaps[12],
    borderRadius: radii.control + gaps[4],
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { flex: 1 },
}));
