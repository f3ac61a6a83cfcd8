import { BREATHING_DURATIONS_MIN, BREATHING_PATTERNS } from '@linden/shared';

import { ChoiceChip, ChoiceGroup, Column } from '@/components/ui';
import { DurationChoices } from '@/features/sessions';
import { createStyleHook, gaps } from '@/theme';

import type { BreathingSettings } from './useBreathingSetup';

const PATTERN_LABELS = { '4-4': '4-4, even', '4-6': '4-6, longer out' };

const CUE_OPTIONS = [
  { key: 'spokenCuesEnabled', label: 'Spoken cues' },
  { key: 'vibrationEnabled', label: 'Vibration' },
] as const;

interface BreathingOptionsProps {
  settings: BreathingSettings;
  onChange: (settings: BreathingSettings) => void;
}

export function BreathingOptions({ settings, onChange }: BreathingOptionsProps) {
  const styles = useStyles();
  return (
    <Column gap={16}>
      <DurationChoices
        label="Breathe gently for"
        durationsMin={BREATHING_DURATIONS_MIN}
        value={settings.breathingDurationMin}
        onChange={(breathingDurationMin) => onChange({ ...settings, breathingDurationMin })}
      />
      <ChoiceGroup label="Seconds in and out" role="radiogroup">
        {BREATHING_PATTERNS.map((pattern) => (
          <ChoiceChip
            key={pattern}
            role="radio"
            label={PATTERN_LABELS[pattern]}
            isSelected={settings.breathingPattern === pattern}
            onPress={() => onChange({ ...settings, breathingPattern: pattern })}
            style={styles.pairedChip}
          />
        ))}
      </ChoiceGroup>
      <ChoiceGroup label="To follow without looking" role="group">
        {CUE_OPTIONS.map(({ key, label }) => (
          <ChoiceChip
            key={key}
            role="checkbox"
            label={label}
            isSelected={settings[key]}
            onPress={() => onChange({ ...settings, [key]: !settings[key] })}
            style={styles.pairedChip}
          />
        ))}
      </ChoiceGroup>
    </Column>
  );
}

const useStyles = createStyleHook(({ isLargeText }) => ({
  pairedChip: {
    flexGrow: 1,
    minWidth: isLargeText ? '100%' : '48%',
    paddingHorizontal: gaps[4],
  },
}));
