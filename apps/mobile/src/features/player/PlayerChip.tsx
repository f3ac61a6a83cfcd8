import { AppText, Touchable } from '@/components/ui';
import { createStyleHook, gaps, radii } from '@/theme';

/** Keeps each of the player's rows on one line at a width of 320 points. */
export const PLAYER_MAX_SCALE = 1.2;

interface PlayerChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  isRepeatable?: boolean;
}

/** A secondary action beside a line of the player. */
export function PlayerChip({
  label,
  accessibilityLabel = label,
  ...touchableProps
}: PlayerChipProps) {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} {...touchableProps} style={useStyles().chip}>
      <AppText variant="footnoteStrong" color="primaryText" maxScale={PLAYER_MAX_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    justifyContent: 'center',
    paddingHorizontal: gaps[12],
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
