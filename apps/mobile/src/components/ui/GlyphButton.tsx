import { StyleSheet } from 'react-native';

import { Glyph, type GlyphName } from '@/components/icons/Glyph';
import { radii, layoutMetrics, useAppTheme } from '@/theme';

import { BUTTON_COLORS, type ButtonEmphasis } from './buttonColors';
import { Touchable } from './Touchable';

interface GlyphButtonProps {
  icon: GlyphName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: ButtonEmphasis;
  size?: number;
  disabled?: boolean;
  isRepeatable?: boolean;
}

/** A round button with an icon and no visible text. */
export function GlyphButton({
  icon,
  variant = 'plain',
  size = layoutMetrics.touchTarget,
  ...touchableProps
}: GlyphButtonProps) {
  const { colors } = useAppTheme();
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Glyph name={icon} color={colors[foreground]} size={Math.round(size * 0.54)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
