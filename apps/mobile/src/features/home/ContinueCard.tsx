import { getContinueStep, getLesson } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Glyph } from '@/components/icons/Glyph';
import { LeafMark } from '@/components/icons/LeafMark';
import { AppText, Row, Touchable } from '@/components/ui';
import { useRecords } from '@/hooks';
import { createStyleHook, radii, layoutMetrics, gaps, useAppTheme } from '@/theme';

function HeroBackground() {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 350 200" preserveAspectRatio="xMaxYMid slice">
        <Defs>
          <LinearGradient id="heroGradient" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.heroStart} />
            <Stop offset="1" stopColor={colors.heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={350} height={200} fill="url(#heroGradient)" />
        <Circle cx={320} cy={10} r={90} fill={colors.onHero} opacity={0.05} />
        <Circle cx={285} cy={180} r={95} fill={colors.onHero} opacity={0.05} />
      </Svg>
      <View style={styles.leaf}>
        <LeafMark size={104} color={colors.onHero} veinColor={colors.heroEnd} />
      </View>
    </View>
  );
}

export function ContinueCard() {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const step = getContinueStep(useRecords('stepProgress'));

  const position = step
    ? `Lesson ${getLesson(step.lessonId).order}, step ${step.order}`
    : 'Always here for you';
  const title = step?.title ?? 'Revisit any lesson';
  const buttonText = step ? 'Continue' : 'See lessons';

  function openNextStep() {
    // A second tap would push both screens again.
    if (!navigation.isFocused()) return;
    if (!step) {
      navigation.navigate('Tabs', { screen: 'Lessons' });
      return;
    }
    // Mark complete returns to Lesson Detail, so it goes on the stack first.
    navigation.navigate('LessonDetail', { lessonId: step.lessonId });
    navigation.navigate('StepPlayer', { stepId: step.id });
  }

  return (
    <Touchable
      accessibilityLabel={`${position}: ${title}. ${buttonText}`}
      onPress={openNextStep}
      style={styles.card}
    >
      <HeroBackground />
      <View style={styles.pill}>
        <AppText variant="footnoteStrong" color="onHero">
          {position}
        </AppText>
      </View>
      <AppText variant="title" color="onHero">
        {title}
      </AppText>
      <Row gap={8} style={styles.button}>
        <AppText variant="subheading" color="heroStart" maxScale={1.6}>
          {buttonText}
        </AppText>
        <Glyph name="arrow-right" color={colors.heroStart} size={20} />
      </Row>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    alignItems: 'flex-start',
    gap: gaps[12],
    padding: gaps[20],
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.heroStart,
  },
  leaf: { position: 'absolute', right: gaps[12], bottom: gaps[4], opacity: 0.18 },
  pill: {
    paddingHorizontal: gaps[12],
    paddingVertical: gaps[4],
    borderRadius: radii.card,
    backgroundColor: colors.heroEnd,
  },
  button: {
    minHeight: layoutMetrics.touchTarget,
    marginTop: gaps[4],
    paddingHorizontal: gaps[20],
    borderRadius: radii.pill,
    backgroundColor: colors.onHero,
  },
}));
