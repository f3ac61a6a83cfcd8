import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Glyph, type GlyphName } from '@/components/icons/Glyph';
import { radii, layoutMetrics, gaps, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { BUTTON_COLORS, type ButtonEmphasis } from './buttonColors';
import { Touchable } from './Touchable';

/** With large text a longer label wraps, and would leave its icon alone at the edge. */
const MAX_LABEL_LENGTH_WITH_ICON = 16;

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
  /** Lower it for a minor button that would push the page's content out of view. */
  maxScale?: number;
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
  maxScale = 1.8,
  style,
}: AppButtonProps) {
  const { colors, isLargeText } = useAppTheme();
  const hasSpaceForIcon = !isLargeText || label.length <= MAX_LABEL_LENGTH_WITH_ICON;
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      disabled={disabled}
      isRepeatable={isRepeatable}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {icon && hasSpaceForIcon && <Glyph name={icon} color={colors[foreground]} />}
      <AppText
        variant="subheading"
        color={foreground}
        isCentered
        maxScale={maxScale}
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
