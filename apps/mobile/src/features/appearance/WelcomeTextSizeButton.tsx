import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '@linden/shared';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui';
import { useAppTheme } from '@/theme';

const LARGER_TEXT_SCALES = [1.3, MAX_TEXT_SCALE];

/** Sets the text size that applies until Begin stores it in the profile. */
export const WelcomeTextScaleContext = createContext<(textScale: number) => void>(() => {});

/** Steps through the larger text sizes, and then back to the first. */
export function WelcomeTextSizeButton() {
  const { textScale } = useAppTheme();
  const setTextScale = useContext(WelcomeTextScaleContext);
  const largerScale = LARGER_TEXT_SCALES.find((scale) => scale > textScale);
  return (
    <AppButton
      label={largerScale === undefined ? 'Smaller text' : 'Bigger text'}
      variant="secondary"
      isRepeatable
      style={styles.button}
      onPress={() => setTextScale(largerScale ?? MIN_TEXT_SCALE)}
    />
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
