import { ChoiceChip, ChoiceGroup } from '@/components/ui';
import { createStyleHook, gaps } from '@/theme';

interface DurationChoicesProps<Minutes> {
  label: string;
  durationsMin: readonly Minutes[];
  value: Minutes;
  onChange: (durationMin: Minutes) => void;
}

export function DurationChoices<Minutes extends number>({
  label,
  durationsMin,
  value,
  onChange,
}: DurationChoicesProps<Minutes>) {
  const styles = useStyles();
  return (
    <ChoiceGroup label={label} role="radiogroup">
      {durationsMin.map((durationMin) => (
        <ChoiceChip
          key={durationMin}
          role="radio"
          label={`${durationMin} minutes`}
          isSelected={durationMin === value}
          onPress={() => onChange(durationMin)}
          style={styles.chip}
        />
      ))}
    </ChoiceGroup>
  );
}

const useStyles = createStyleHook(({ isLargeText }) => ({
  chip: { flexGrow: 1, minWidth: isLargeText ? '100%' : '25%', paddingHorizontal: gaps[4] },
}));
