import { ChoiceChip, ChoiceGroup } from '@/components/ui';

export type DisplayMode = 'stream' | 'card';

interface DisplayModePickerProps {
  mode: DisplayMode;
  onChange: (mode: DisplayMode) => void;
}

export function DisplayModePicker({ mode, onChange }: DisplayModePickerProps) {
  return (
    <ChoiceGroup label="See the thought on" role="radiogroup">
      <ChoiceChip
        role="radio"
        label="A stream"
        isSelected={mode === 'stream'}
        onPress={() => onChange('stream')}
      />
      <ChoiceChip
        role="radio"
        label="A plain card"
        isSelected={mode === 'card'}
        onPress={() => onChange('card')}
      />
    </ChoiceGroup>
  );
}
