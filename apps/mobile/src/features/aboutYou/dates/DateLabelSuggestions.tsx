import { isBlank, listSuggestedDateLabels } from '@linden/shared';

import { ChoiceChip, ChoiceGroup } from '@/components/ui';
import { useSettings } from '@/hooks';

interface DateLabelSuggestionsProps {
  label: string;
  onSelect: (label: string) => void;
}

/** Hidden once label is the user's own text, so that selecting a suggestion cannot overwrite it. */
export function DateLabelSuggestions({ label, onSelect }: DateLabelSuggestionsProps) {
  const [{ partnerName }] = useSettings('lossDetails');
  const suggestions = listSuggestedDateLabels(partnerName);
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
