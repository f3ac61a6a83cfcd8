import { Text, type TextProps } from 'react-native';

import { textVariants, useAppTheme, type ColorRole, type TextVariant } from '@/theme';

/** Applies the app's text scale, and leaves the rest of maxScale to the system's text size. */
export function useScaledFont(
  variant: TextVariant,
  maxScale: number = textVariants[variant].maxScale
) {
  const { fontFamily, fontSize, lineHeight } = textVariants[variant];
  const scale = Math.min(useAppTheme().textScale, maxScale);
  return {
    fontStyle: {
      fontFamily,
      fontSize: fontSize * scale,
      lineHeight: Math.round(lineHeight * scale),
    },
    maxFontSizeMultiplier: maxScale / scale,
  };
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
  /** Overrides the variant's limit, for text in a fixed-size area such as the tab bar. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  maxScale,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useAppTheme();
  const { fontStyle, maxFontSizeMultiplier } = useScaledFont(variant, maxScale);
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        fontStyle,
        { color: colors[color], textAlign: isCentered ? 'center' : 'left' },
        style,
      ]}
      {...textProps}
    />
  );
}
