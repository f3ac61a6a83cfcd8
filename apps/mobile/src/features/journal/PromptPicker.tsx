import { JOURNAL_PROMPT_THEMES } from '@linden/shared';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import {
  AppButton,
  AppText,
  ChoiceChip,
  ChoiceGroup,
  Column,
  ModalSheet,
  TouchableSurface,
} from '@/components/ui';
import { useTemplateRenderer } from '@/hooks';

interface PromptPickerProps {
  hasPrompt: boolean;
  onSelect: (prompt: string | null) => void;
}

export function PromptPicker({ hasPrompt, onSelect }: PromptPickerProps) {
  const renderText = useTemplateRenderer();
  const [isOpen, setIsOpen] = useState(false);
  const [selectedTheme, setSelectedTheme] = useState(JOURNAL_PROMPT_THEMES[0]);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectPrompt(prompt: string | null) {
    setIsOpen(false);
    onSelect(prompt);
  }

  return (
    <>
      <AppButton
        label={hasPrompt ? 'Choose another idea' : 'Ideas to write about'}
        icon="lightbulb-outline"
        variant="plain"
        onPress={openSheet}
      />
      <ModalSheet isOpen={isOpen} title="Somewhere to start" onClose={() => setIsOpen(false)}>
        {hasPrompt && (
          <AppButton
            label="Write freely instead"
            variant="secondary"
            onPress={() => selectPrompt(null)}
          />
        )}
        <ChoiceGroup label="Theme" role="radiogroup">
          {JOURNAL_PROMPT_THEMES.map((theme) => (
            <ChoiceChip
              key={theme.title}
              role="radio"
              label={theme.title}
              isSelected={theme === selectedTheme}
              onPress={() => setSelectedTheme(theme)}
            />
          ))}
        </ChoiceGroup>
        <Column gap={8}>
          {selectedTheme?.prompts.map(renderText).map((prompt) => (
            <TouchableSurface
              key={prompt}
              tintName="teal"
              accessibilityLabel={prompt}
              onPress={() => selectPrompt(prompt)}
            >
              <AppText>{prompt}</AppText>
            </TouchableSurface>
          ))}
        </Column>
      </ModalSheet>
    </>
  );
}
