import { EMOTION_LABELS, MAX_LENGTH } from '@linden/shared';
import { useState } from 'react';

import { ChoiceChip, ChoiceGroup, Column, TextField } from '@/components/ui';

interface EmotionPickerProps {
  emotion: string;
  onChange: (emotion: string) => void;
}

export function EmotionPicker({ emotion, onChange }: EmotionPickerProps) {
  const [customText, setCustomText] = useState(EMOTION_LABELS.includes(emotion) ? '' : emotion);
  const [isCustom, setIsCustom] = useState(customText !== '');

  function selectLabel(label: string) {
    setIsCustom(false);
    onChange(label);
  }

  function selectCustomText(text: string) {
    setIsCustom(true);
    setCustomText(text);
    onChange(text);
  }

  return (
    <Column>
      <ChoiceGroup label="What feeling is here?" role="radiogroup">
        {EMOTION_LABELS.map((label) => (
          <ChoiceChip
            key={label}
            label={label}
            role="radio"
            isSelected={!isCustom && label === emotion}
            onPress={() => selectLabel(label)}
          />
        ))}
        <ChoiceChip
          label="My own word"
          role="radio"
          isSelected={isCustom}
          onPress={() => selectCustomText(customText)}
        />
      </ChoiceGroup>
      {isCustom && (
        <TextField
          label="Your word for it"
          value={customText}
          onChangeText={selectCustomText}
          maxLength={MAX_LENGTH.label}
          autoFocus={customText === ''}
          returnKeyType="done"
        />
      )}
    </Column>
  );
}
