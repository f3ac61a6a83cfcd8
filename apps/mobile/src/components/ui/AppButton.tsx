import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Glyph, type GlyphName } from '@/components/icons/Glyph';
import { radii, layoutMetrics, gaps, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { BUTTON_COLORS, type ButtonEmphasis } from './buttonColors';
import { Touchable } from './Touchable';

interface AppButtonProps {
  label: string;
  /** Defaults to label. When set, it must contain label, for voice control. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonEmphasis;
  icon?: GlyphName;
  disabled?: boolean;
  /** Answers even the second tap of a double tap. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isRepeatable = false,
  style,
}: AppButtonProps) {
  const { colors } = useAppTheme();
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      disabled={disabled}
      isRepeatable={isRepeatable}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {icon && <Glyph name={icon} color={colors[foreground]} />}
      <AppText
        variant="subheading"
        color={foreground}
        isCentered
        maxScale={1.8}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layoutMetrics.controlHeight,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps[8],
    paddingHorizontal: gaps[16],
    paddingVertical: gaps[8],
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
