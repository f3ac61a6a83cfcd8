import { EMOTION_LABELS, MAX_LENGTH } from '@linden/shared';
import { useState } from 'react';

import { ChoiceChip, ChoiceGroup, Column, TextField } from '@/components/ui';

interface EmotionPickerProps {
  emotion: string;
  onChange: (emotion: string) => void;
}

export function EmotionPicker({ emotion, onChange }: EmotionPickerProps) {
  const hasCustomText = emotion !== '' && !EMOTION_LABELS.includes(emotion);
  const [isCustomChosen, setIsCustomChosen] = useState(hasCustomText);
  // Kept while a label is selected, so that a stray tap does not lose her word.
  const [previousText, setPreviousText] = useState('');
  const isCustom = isCustomChosen || hasCustomText;
  const customText = isCustom ? emotion : previousText;

  function selectLabel(label: string) {
    setPreviousText(customText);
    setIsCustomChosen(false);
    onChange(label);
  }

  function selectCustomText(text: string) {
    setIsCustomChosen(true);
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
