import { JOURNAL_PROMPT_THEMES } from '@linden/shared';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AppButton, ModalSheet } from '@/components/ui';
import { useTemplateRenderer } from '@/hooks';

import { PromptChoices } from './PromptChoices';

interface PromptPickerProps {
  hasPrompt: boolean;
  onSelect: (prompt: string | null) => void;
}

export function PromptPicker({ hasPrompt, onSelect }: PromptPickerProps) {
  const renderText = useTemplateRenderer();
  const [isOpen, setIsOpen] = useState(false);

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
        <PromptChoices
          themes={JOURNAL_PROMPT_THEMES}
          getLabel={renderText}
          onSelect={(template) => selectPrompt(renderText(template))}
        />
      </ModalSheet>
    </>
  );
}
