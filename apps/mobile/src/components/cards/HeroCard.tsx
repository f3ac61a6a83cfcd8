import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Glyph } from '@/components/icons/Glyph';
import { AppText, Row, Touchable } from '@/components/ui';
import { createStyleHook, radii, layoutMetrics, gaps, useAppTheme } from '@/theme';

function HeroBackground() {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 350 140" preserveAspectRatio="xMaxYMid slice">
        <Defs>
          <LinearGradient id="heroGradient" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.heroStart} />
            <Stop offset="1" stopColor={colors.heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={350} height={140} fill="url(#heroGradient)" />
        <Circle cx={330} cy={-10} r={80} fill={colors.onHero} opacity={0.05} />
        <Circle cx={285} cy={140} r={90} fill={colors.onHero} opacity={0.05} />
      </Svg>
    </View>
  );
}

interface HeroCardProps {
  /** Shown above the title. */
  caption: string;
  title: string;
  buttonText: string;
  accessibilityLabel: string;
  onPress: () => void;
  /** Shown beside the button. */
  children: ReactNode;
}

/** The main card of Home. The whole card is the control. */
export function HeroCard({
  caption,
  title,
  buttonText,
  children,
  ...touchableProps
}: HeroCardProps) {
  const styles = useStyles();
  const { colors, isNight } = useAppTheme();
  const buttonTextColor = isNight ? 'primaryText' : 'heroStart';
  return (
    <Touchable {...touchableProps} style={styles.card}>
      <HeroBackground />
      <View>
        <AppText variant="footnoteStrong" color="onHero">
          {caption}
        </AppText>
        <AppText variant="heading" color="onHero" maxScale={1.5}>
          {title}
        </AppText>
      </View>
      <View style={styles.footer}>
        <View style={styles.detail}>{children}</View>
        <Row gap={4} style={styles.button}>
          <AppText variant="subheading" color={buttonTextColor} maxScale={1.6}>
            {buttonText}
          </AppText>
          <Glyph name="arrow-right" color={colors[buttonTextColor]} size={20} />
        </Row>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, isLargeText, isNight }) => ({
  card: {
    gap: gaps[8],
    padding: gaps[16],
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.heroStart,
  },
  footer: isLargeText
    ? { gap: gaps[12] }
    : { flexDirection: 'row', alignItems: 'center', gap: gaps[16] },
  detail: { gap: gaps[4], ...(!isLargeText && { flex: 1 }) },
  button: {
    minHeight: layoutMetrics.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: gaps[16],
    borderRadius: radii.pill,
    backgroundColor: isNight ? colors.page : colors.onHero,
  },
}));
