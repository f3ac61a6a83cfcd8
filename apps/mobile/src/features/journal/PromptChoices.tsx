import type { JournalPromptTheme, TemplateText } from '@linden/shared';
import { useState } from 'react';

import { AppText, ChoiceChip, ChoiceGroup, Column, TouchableSurface } from '@/components/ui';

interface PromptChoicesProps {
  themes: readonly JournalPromptTheme[];
  getLabel: (template: TemplateText) => string;
  onSelect: (template: TemplateText) => void;
}

/** The prompts of one theme, below a choice of theme if there are several. */
export function PromptChoices({ themes, getLabel, onSelect }: PromptChoicesProps) {
  const [selectedTheme, setSelectedTheme] = useState(themes[0]);
  return (
    <>
      {themes.length > 1 && (
        <ChoiceGroup label="Theme" role="radiogroup">
          {themes.map((theme) => (
            <ChoiceChip
              key={theme.title}
              role="radio"
              label={theme.title}
              isSelected={theme === selectedTheme}
              onPress={() => setSelectedTheme(theme)}
            />
          ))}
        </ChoiceGroup>
      )}
      <Column gap={8}>
        {selectedTheme?.prompts.map((template) => (
          <TouchableSurface
            key={template}
            tintName="teal"
            accessibilityLabel={getLabel(template)}
            onPress={() => onSelect(template)}
          >
            <AppText>{getLabel(template)}</AppText>
          </TouchableSurface>
        ))}
      </Column>
    </>
  );
}
