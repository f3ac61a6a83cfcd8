import type { BreathingPhase } from '@linden/shared';
import { View } from 'react-native';

import { LeafMark } from '@/components/icons/LeafMark';
import { AppText } from '@/components/ui';
import { createStyleHook, radii, gaps } from '@/theme';

/** Replaces the circle under reduce motion. Screen readers are told the phase instead. */
export function PhaseCounter({ phase }: { phase: BreathingPhase }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.disc}>
      {phase.name === 'rest' ? (
        <LeafMark size={112} />
      ) : (
        <>
          <AppText variant="display" color="primaryText" maxScale={1} style={styles.count}>
            {phase.elapsedSec + 1}
          </AppText>
          <AppText variant="heading" color="primaryText" maxScale={1.3}>
            {`of ${phase.durationSec}`}
          </AppText>
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ tints }) => ({
  disc: {
    width: 208,
    height: 208,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: gaps[8],
    borderRadius: radii.pill,
    borderWidth: gaps[8],
    borderColor: tints.teal.muted,
    backgroundColor: tints.teal.background,
  },
  count: { fontSize: 96, lineHeight: 108 },
}));
