import { isBlank, MAX_LENGTH } from '@linden/shared';

import { ChoiceChip, ChoiceGroup } from '@/components/ui';
import { useTemplateRenderer } from '@/hooks';

const LABEL_TEMPLATES = [
  'Our anniversary',
  "{Partner}'s birthday",
  'The day we met',
  'My birthday',
  'The day {partner} died',
];

interface DateLabelSuggestionsProps {
  label: string;
  onSelect: (label: string) => void;
}

/** Hidden once label is the user's own text, so that selecting a suggestion cannot overwrite it. */
export function DateLabelSuggestions({ label, onSelect }: DateLabelSuggestionsProps) {
  const renderText = useTemplateRenderer();
  const suggestions = LABEL_TEMPLATES.map(renderText).filter(
    (text) => text.length <= MAX_LENGTH.label
  );
  if (!isBlank(label) && !suggestions.includes(label)) return null;

  return (
    <ChoiceGroup role="radiogroup" label="Or choose a name">
      {suggestions.map((suggestion) => (
        <ChoiceChip
          key={suggestion}
          role="radio"
          label={suggestion}
          isSelected={suggestion === label}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChoiceGroup>
  );
}
