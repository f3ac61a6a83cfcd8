import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook, radii, boxShadows, gaps, useAppTheme, type TintName } from '@/theme';

import { Touchable } from './Touchable';

interface SurfaceProps {
  /** Without a tint the card is white, with a shadow. */
  tintName?: TintName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function useSurfaceStyle(tintName: TintName | undefined) {
  const styles = useStyles();
  const { tints } = useAppTheme();
  return [
    styles.surface,
    tintName ? { backgroundColor: tints[tintName].background } : styles.raised,
  ];
}

export function Surface({ tintName, style, children }: SurfaceProps) {
  return <View style={[useSurfaceStyle(tintName), style]}>{children}</View>;
}

export function TouchableSurface({
  tintName,
  style,
  ...touchableProps
}: SurfaceProps & { accessibilityLabel: string; onPress: () => void }) {
  return <Touchable style={[useSurfaceStyle(tintName), style]} {...touchableProps} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  surface: { gap: gaps[12], padding: gaps[16], borderRadius: radii.card },
  raised: { backgroundColor: colors.card, boxShadow: boxShadows.card },
}));
