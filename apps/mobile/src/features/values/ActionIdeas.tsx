import { getStep, isBlank } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { ChoiceChip, ChoiceGroup } from '@/components/ui';

interface ActionIdeasProps {
  stepId: string;
  text: string;
  onSelect: (idea: string) => void;
}

/** Hidden once text is the user's own, so that selecting an idea cannot overwrite it. */
export function ActionIdeas({ stepId, text, onSelect }: ActionIdeasProps) {
  const step = getStep(stepId);
  if (step.type !== 'values') return null;
  if (!isBlank(text) && !step.exampleActions.includes(text)) return null;

  return (
    <ChoiceGroup role="radiogroup" label="Or start from an idea">
      {step.exampleActions.map((idea) => (
        <ChoiceChip
          key={idea}
          role="radio"
          label={idea}
          isSelected={idea === text}
          style={styles.idea}
          onPress={() => onSelect(idea)}
        />
      ))}
    </ChoiceGroup>
  );
}

const styles = StyleSheet.create({ idea: { width: '100%', justifyContent: 'flex-start' } });
