import { StyleSheet } from 'react-native';

import { ChoiceChip, ChoiceGroup } from '@/components/ui';

const MODE_OPTIONS = [
  { mode: 'stream', label: 'A stream' },
  { mode: 'card', label: 'A plain card' },
] as const;

export type DisplayMode = (typeof MODE_OPTIONS)[number]['mode'];

interface DisplayModePickerProps {
  mode: DisplayMode;
  onChange: (mode: DisplayMode) => void;
}

export function DisplayModePicker({ mode, onChange }: DisplayModePickerProps) {
  return (
    <ChoiceGroup label="See the thought on" role="radiogroup">
      {MODE_OPTIONS.map((option) => (
        <ChoiceChip
          key={option.mode}
          role="radio"
          label={option.label}
          isSelected={option.mode === mode}
          onPress={() => onChange(option.mode)}
          style={styles.chip}
        />
      ))}
    </ChoiceGroup>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
